export interface QrzLogbook {
  readonly callsign: string;
  readonly contactCount: number;
  /** `YYYY-MM-DD`, or null if the reply has none. */
  readonly startDate: string | null;
  readonly endDate: string | null;
}

export type QrzRefusalReason =
  'wrongCallsign' | 'outsideDateRange' | 'unknownEntity' | 'missingBand' | 'missingMode' | 'other';

export interface QrzRefusal {
  readonly reason: QrzRefusalReason;
  /** QRZ's own text, without the API key. */
  readonly detail: string;
}

export type QrzInsertResult =
  | { readonly status: 'added'; readonly logId: string | null }
  | { readonly status: 'duplicate' }
  | { readonly status: 'refused'; readonly refusal: QrzRefusal };

/** `unavailable` covers no connection, a timeout and a body that is not an API reply. */
export type QrzErrorCode = 'invalidKey' | 'noSubscription' | 'unavailable';

/** A failure that applies to every record. `message` never contains the API key. */
export class QrzError extends Error {
  override readonly name = 'QrzError';

  constructor(
    readonly code: QrzErrorCode,
    message: string,
  ) {
    super(message);
  }
}
