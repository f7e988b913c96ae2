import type { BannerProps } from '@components/Banner';
import type { RadioModelName } from '@core/radio/models';
import { getRequiredMode, type RadioBlocker, type RadioStatus } from '@core/radio/status';
import type { PttFault, RadioErrorCode } from '@platform/RadioControl';
import type { HopBlocker } from '@services/radio/BandHopService';
import type { RadioLink, RadioNotice } from '@services/radio/RadioService';
import { formatMHz } from '@utils/format';

type BannerText = Pick<BannerProps, 'title' | 'message'>;

export const LINK_LABELS: Record<RadioLink['state'], string> = {
  off: 'Off',
  connecting: 'Connecting…',
  connected: 'Connected',
  failed: 'Not connected',
};

const UNPLUGGED: BannerText = {
  title: 'The radio was unplugged',
  message: 'Plug it in again. Faintwave reconnects by itself.',
};

export const LINK_FAILURES: Record<RadioErrorCode, BannerText> = {
  portUnavailable: {
    title: 'The radio’s port cannot be opened',
    message: 'Check the USB cable, and close other programs that control the radio.',
  },
  portClosed: UNPLUGGED,
  cancelled: UNPLUGGED,
  timeout: {
    title: 'The radio does not answer',
    message: 'Turn it on, and check that the baud rate and CI-V address match its menu.',
  },
  collision: {
    title: 'The CI-V line is busy',
    message: 'Another device keeps talking on it. Disconnect that device.',
  },
  refused: {
    title: 'The radio refused a command',
    message: 'Check the model, and put the radio in VFO mode.',
  },
  transmitting: {
    title: 'The radio is transmitting',
    message: 'Release its PTT, and check that DTR and RTS do not key it.',
  },
};

const PTT_FAULTS: Record<PttFault, BannerText> = {
  stalled: {
    title: 'TX stopped: the app was not responding',
    message: 'PTT was released. Turn on TX Enable to go on.',
  },
  timeLimit: {
    title: 'TX stopped: PTT was on for too long',
    message: 'PTT was released. Turn on TX Enable to go on.',
  },
  suspended: {
    title: 'TX stopped: the computer went to sleep',
    message: 'Turn on TX Enable to go on.',
  },
  unconfirmed: {
    title: 'Your radio may still be transmitting',
    message: 'It did not confirm PTT off. Check it now, and switch it off if it is on air.',
  },
};

export function describeNotice(notice: RadioNotice): BannerText {
  if (notice.kind !== 'tuningFailed') {
    return PTT_FAULTS[notice.kind];
  }
  return {
    title: `The radio did not tune to ${formatMHz(notice.freqHz)}\u00A0MHz`,
    message: 'Check that it covers this band, is in VFO mode and is not transmitting.',
  };
}

export function describeBlocker(
  blocker: RadioBlocker,
  status: RadioStatus,
  model: RadioModelName,
): BannerText & { readonly actionLabel: string } {
  switch (blocker) {
    case 'outOfBand':
      return {
        title: `The radio is on ${formatMHz(status.freqHz)}\u00A0MHz`,
        message: 'That is outside the amateur bands, so decoding and TX are paused.',
        actionLabel: 'Tune back',
      };
    case 'wrongMode':
      return {
        title: `The radio is in ${status.mode}`,
        message: `Faintwave transmits only in ${getRequiredMode(model)}.`,
        actionLabel: `Set ${getRequiredMode(model)}`,
      };
    case 'split':
      return {
        title: 'The radio is in split',
        message: 'Faintwave transmits only on the frequency that it receives.',
        actionLabel: 'Turn off',
      };
  }
}

export const HOP_BLOCKERS: Record<HopBlocker, { summary: string; advice: string }> = {
  locked: { summary: 'Needs Pro', advice: 'Band hopping is part of Faintwave Pro.' },
  radioOffline: {
    summary: 'Waiting for the radio',
    advice: 'Band hopping needs a connected radio.',
  },
  tooFewBands: { summary: 'Too few bands', advice: 'Choose at least two bands.' },
  operating: {
    summary: 'Paused while you operate',
    advice: 'Band hopping waits until your contact or transmission has ended.',
  },
};
