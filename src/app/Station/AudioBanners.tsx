import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@components/Banner';
import { useServices } from '@hooks/useServices';

import { useOpenSettings } from './useOpenSettings';

export function CaptureBanner(): ReactElement | null {
  const { audio, audioRoutes } = useServices();
  const { permission, status } = useStore(audio.store);
  const openSettings = useOpenSettings();

  if (permission === 'denied') {
    return (
      <Banner
        kind="error"
        icon="microphoneOff"
        title="Microphone access is off"
        message="Faintwave needs it to hear your radio."
        action={{ label: 'Open settings', onPress: () => void audio.openSystemSettings() }}
      />
    );
  }
  if (permission === 'undetermined') {
    return (
      <Banner
        kind="warning"
        icon="microphone"
        title="Allow the microphone to receive"
        message="Audio stays on this device."
        action={{ label: 'Allow', onPress: () => void audio.requestPermission() }}
      />
    );
  }
  switch (status) {
    case 'stalled':
      return <Banner kind="warning" title="No audio is arriving" message="Restarting the input…" />;
    case 'failed':
      return (
        <Banner
          kind="error"
          title="The audio input could not be opened"
          message="Close other apps that record. Faintwave keeps trying."
          action={{ label: 'Audio', onPress: () => openSettings('Audio') }}
        />
      );
    case 'interrupted':
      return (
        <Banner
          kind="warning"
          title="Audio is interrupted"
          message="A call or another app is using it."
          action={{ label: 'Listen', onPress: () => audioRoutes.clearInterruption() }}
        />
      );
    default:
      return null;
  }
}

export function DeviceBanner(): ReactElement | null {
  const { audioRoutes } = useServices();
  const missingInputName = useStore(audioRoutes.store, state => state.missingInputName);
  const missingOutputName = useStore(audioRoutes.store, state => state.missingOutputName);
  const openSettings = useOpenSettings();

  if (missingOutputName) {
    const fallback = missingInputName ? ' Listening on the microphone.' : '';
    return (
      <Banner
        kind="warning"
        icon="connect"
        title={`${missingOutputName} is not connected`}
        message={`Nothing is sent until it is back.${fallback}`}
        action={{ label: 'Audio', onPress: () => openSettings('Audio') }}
      />
    );
  }
  if (missingInputName) {
    return (
      <Banner
        kind="warning"
        icon="connect"
        title={`${missingInputName} is not connected`}
        message="Listening on the microphone until it is back."
        onDismiss={() => audioRoutes.dismissMissingInput()}
      />
    );
  }
  return null;
}

export function DecoderBanner(): ReactElement | null {
  const { status, hasJit } = useStore(useServices().decoder.store);
  const [isSpeedNoticeDismissed, setIsSpeedNoticeDismissed] = useState(false);

  if (status === 'failed') {
    return (
      <Banner
        kind="error"
        title="The decoder does not start"
        message="Faintwave keeps trying. If this lasts, close other apps and reopen it."
      />
    );
  }
  if (hasJit === false && !isSpeedNoticeDismissed) {
    return (
      <Banner
        kind="warning"
        title="Decoding is slow on this device"
        message="Weak signals will be missed. If you use Lockdown Mode or block JIT, exclude Faintwave."
        onDismiss={() => setIsSpeedNoticeDismissed(true)}
      />
    );
  }
  return null;
}
