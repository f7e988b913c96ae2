import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@hooks/useServices';

import { Banner, type BannerProps } from './Banner';

/** Returns why no audio is captured and what to do about it, or null. */
export function useCaptureProblem(): BannerProps | null {
  const { audio, audioRoutes } = useServices();
  const { permission, status } = useStore(audio.store);

  if (permission === 'denied') {
    return {
      kind: 'error',
      icon: 'microphoneOff',
      title: 'Microphone access is off',
      message: 'Every input needs it, USB too.',
      action: { label: 'Open settings', onPress: () => void audio.openSystemSettings() },
    };
  }
  if (permission === 'undetermined') {
    return {
      kind: 'warning',
      icon: 'microphone',
      title: 'Allow the microphone to receive',
      message: 'Audio stays on this device.',
      action: { label: 'Allow', onPress: () => void audio.requestPermission() },
    };
  }
  if (status === 'interrupted') {
    return {
      kind: 'warning',
      title: 'Another app is using the audio',
      action: { label: 'Listen', onPress: () => audioRoutes.clearInterruption() },
    };
  }
  if (status === 'stalled' || status === 'failed') {
    return {
      kind: 'error',
      title: 'No audio from the input',
      message: 'Check the cable, and close other apps that record.',
      action: { label: 'Try again', onPress: () => audio.restartCapture() },
    };
  }
  return null;
}

export function CaptureBanner(): ReactElement | null {
  const problem = useCaptureProblem();
  return problem && <Banner {...problem} />;
}
