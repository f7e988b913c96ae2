import type { Parity } from '@core/slot';

/** A `Sent` state begins when its message is queued; `retries` tells whether it has been sent. */
export type QsoState =
  | 'Idle'
  | 'CallingCQ'
  | 'Replying'
  | 'SentReport'
  | 'SentRReport'
  | 'SentRR73'
  | 'Sent73'
  | 'Complete'
  | 'Abandoned';

/** One contact. Times are Unix milliseconds on the corrected clock. */
export interface Qso {
  readonly id: string;
  /** null until a station answers our CQ. */
  readonly partnerCall: string | null;
  readonly partnerGrid: string | null;
  readonly partnerFreqHz: number;
  /** The third station that the partner last addressed, if its last message was not for us. */
  readonly partnerWorkingCall: string | null;
  readonly role: 'caller' | 'answerer';
  readonly state: QsoState;
  readonly myParity: Parity;
  readonly txFreqHz: number;
  /** Follows the partner's SNR until `isReportSent`, and is fixed from then on. */
  readonly sentReport: number;
  readonly isReportSent: boolean;
  readonly rcvdReport: number | null;
  /** True if the partner confirmed with `R` and a grid, which replaces both reports. */
  readonly isGridExchange: boolean;
  /** Completed transmissions of the current step, or of `closingStep` once the contact has ended. */
  readonly retries: number;
  readonly closingStep: 'rr73' | '73' | null;
  /** True once the contact belongs in the log. It never becomes false again. */
  readonly isConfirmed: boolean;
  readonly startedAtMs: number;
  /** Slot of the partner's first message to us. */
  readonly firstAnswerSlotMs: number | null;
  /** Slot of the partner's latest message to any station. */
  readonly lastHeardSlotMs: number | null;
}
