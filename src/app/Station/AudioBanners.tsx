import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@components/Banner';
import { useServices } from '@hooks/useServices';

import { useOpenSettings } from './useOpenSettings';

export function DeviceBanner(): ReactElement | null {
  const { audioRoutes } = useServices();
  const missingInputName = useStore(audioRoutes.store, state => state.missingInputName);
  const missingOutputName = useStore(audioRoutes.store, state => state.missingOutputName);
  const openSettings = useOpenSettings();

  if (missingOutputName) {
    const fallback = missingInputName ? ' The microphone is the input for now.' : '';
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
        message="The microphone is the input until it is back."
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
