import type { QrzRefusal } from '@core/qrz/types';
import type { QrzFailure } from '@services/pro/QrzKeyService';

export interface Explanation {
  readonly title: string;
  readonly message: string;
}

export const FAILURE_TEXTS: Record<QrzFailure, Explanation> = {
  invalidKey: {
    title: 'QRZ did not accept the key',
    message: 'Copy it again from your logbook’s settings on qrz.com.',
  },
  noSubscription: {
    title: 'QRZ needs a subscription',
    message: 'Uploading takes QRZ’s XML level or higher. A new subscription works after 5 minutes.',
  },
  unavailable: {
    title: 'QRZ could not be reached',
    message: 'Check your connection, or try again later.',
  },
  storage: {
    title: 'This device’s storage failed',
    message: 'Check that it has free space, then try again.',
  },
};

export function explainRefusal({ reason, detail }: QrzRefusal): Explanation {
  switch (reason) {
    case 'wrongCallsign':
      return {
        title: 'Made under another callsign',
        message:
          'A QRZ logbook serves one callsign, and /P counts as another. Use the key of that callsign’s logbook.',
      };
    case 'outsideDateRange':
      return {
        title: 'Outside the logbook’s dates',
        message: 'Correct the date, or widen the logbook’s date range on qrz.com.',
      };
    case 'unknownEntity':
      return { title: 'Country not recognised', message: 'Check the callsign of each contact.' };
    case 'missingBand':
      return { title: 'No band', message: 'Edit each contact and choose its band.' };
    case 'missingMode':
      return { title: 'No mode', message: 'Edit each contact and enter its mode.' };
    case 'other':
      return { title: 'Refused by QRZ', message: detail || 'QRZ gave no reason.' };
  }
}
