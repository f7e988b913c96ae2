import type { Qso, QsoState } from '@appTypes/Qso';
import { isInProgress } from '@core/qso/contact';

/** A step reads "Sending" until it has been on the air. */
const STATE_LABELS: Record<QsoState, { queued: string; sent?: string }> = {
  Idle: { queued: 'Idle' },
  CallingCQ: { queued: 'Calling CQ' },
  Replying: { queued: 'Replying' },
  SentReport: { queued: 'Sending report', sent: 'Sent report' },
  SentRReport: { queued: 'Sending R-report', sent: 'Sent R-report' },
  SentRR73: { queued: 'Sending RR73', sent: 'Sent RR73' },
  Sent73: { queued: 'Sending 73', sent: 'Sent 73' },
  Complete: { queued: 'Complete' },
  Abandoned: { queued: 'Abandoned' },
};

export function formatContactState(qso: Qso | null, maxTxCycles: number): string {
  const { queued, sent = queued } = STATE_LABELS[qso?.state ?? 'Idle'];
  if (!qso || !isInProgress(qso) || qso.retries === 0) {
    return queued;
  }
  return `${sent} · ${qso.retries} of ${maxTxCycles}`;
}
