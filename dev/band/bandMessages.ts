/**
 * Message grammar of the simulated stations. It is separate from the app's on purpose: a shared
 * parser would agree with the app's mistakes.
 */
import { formatReport, isStandardCallsign, parseReport } from '@modem/message';

export interface BandMessage {
  /** null for a CQ. */
  readonly toCall: string | null;
  readonly fromCall: string;
  /** The text after the callsigns; may be empty. */
  readonly exchange: string;
}

const CALLSIGN = '<?((?=[A-Z/]*\\d)(?=[0-9/]*[A-Z])[A-Z0-9/]{3,11})>?';
const MESSAGE_PATTERN = new RegExp(
  `^(?:CQ(?: [A-Z]{1,4}| \\d{3})?|${CALLSIGN}) ${CALLSIGN}(?: (.+))?$`,
);
const MIN_REPORT_DB = -24;

/** Returns null for free text and for a message with an unresolved hash. */
export function parseBandMessage(text: string): BandMessage | null {
  const match = MESSAGE_PATTERN.exec(text);
  return match && { toCall: match[1] ?? null, fromCall: match[2], exchange: match[3] ?? '' };
}

/** `fromCall` must be a standard callsign. */
export function formatBandMessage({ toCall, fromCall, exchange }: BandMessage): string {
  if (toCall === null || isStandardCallsign(toCall.replace(/\/[PR]$/, ''))) {
    return `${toCall ?? 'CQ'} ${fromCall} ${exchange}`;
  }
  return isSignOff(exchange)
    ? `${toCall} <${fromCall}> ${exchange}`
    : `<${toCall}> ${fromCall} ${exchange}`;
}

export function isSignOff(exchange: string): boolean {
  return ['RRR', 'RR73', '73'].includes(exchange);
}

/** Returns the exchange that answers `received`, which was heard at `snrDb`, or null after a 73. */
export function getNextExchange(received: string, snrDb: number): string | null {
  const report = formatReport(Math.max(MIN_REPORT_DB, Math.round(snrDb)));
  if (received === '73') {
    return null;
  }
  if (isSignOff(received)) {
    return '73';
  }
  if (/^R[+\- ]/.test(received)) {
    return 'RR73';
  }
  return parseReport(received) === null ? report : `R${report}`;
}
