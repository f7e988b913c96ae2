import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner, type BannerProps } from '@components/Banner';
import { useServices } from '@hooks/useServices';
import type { TransmitNotice } from '@services/station/transmitTypes';

const NOTICES: Record<TransmitNotice['kind'], Pick<BannerProps, 'kind' | 'title' | 'message'>> = {
  watchdog: {
    kind: 'warning',
    title: 'The watchdog stopped TX',
    message: 'Nobody touched the app for a while. Turn on TX Enable to go on.',
  },
  deviceLost: {
    kind: 'error',
    title: 'TX stopped: the audio device changed',
    message: 'Check the cable to your radio, then turn on TX Enable.',
  },
  interrupted: {
    kind: 'warning',
    title: 'TX stopped: another app took the audio',
    message: 'Use Do Not Disturb, because VOX transmits any sound.',
  },
  tuningChanged: {
    kind: 'info',
    title: 'TX stopped',
    message: 'The band, mode or callsign changed.',
  },
  synthesisFailed: {
    kind: 'error',
    title: 'TX stopped: the signal could not be made',
    message: 'Turn on TX Enable to try again.',
  },
  outputFailed: {
    kind: 'error',
    title: 'TX stopped: the audio output failed',
    message: 'Check the output in Settings, then turn on TX Enable.',
  },
  keyingFailed: {
    kind: 'error',
    title: 'TX stopped: the radio did not key',
    message: 'Check the radio’s connection, then turn on TX Enable.',
  },
};

/** Says why the app turned TX Enable off. */
export function TransmitNoticeBanner({ style }: Pick<BannerProps, 'style'>): ReactElement | null {
  const { transmit } = useServices();
  const notice = useStore(transmit.store, state => state.notice);
  if (!notice) {
    return null;
  }
  return (
    <Banner {...NOTICES[notice.kind]} onDismiss={() => transmit.dismissNotice()} style={style} />
  );
}
