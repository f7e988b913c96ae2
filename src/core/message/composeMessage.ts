import {
  checkMessage,
  formatReport,
  isStandardCallsign,
  type MessageRefusal,
} from '@modem/message';

import { getGridSquare } from '../grid';

export type DirectedStep = 'reply' | 'report' | 'rReport' | 'rr73' | '73';

export type MessageDraft =
  | { readonly step: 'cq' }
  | { readonly step: 'freeText'; readonly text: string }
  | { readonly step: DirectedStep; readonly partnerCall: string; readonly reportDb: number };

export interface Sender {
  readonly callsign: string;
  readonly grid: string;
  readonly cqModifier: string;
}

export interface ComposedMessage {
  readonly text: string;
  /** Why `text` cannot be sent unchanged; null if it can. */
  readonly refusal: MessageRefusal | null;
}

export const MIN_REPORT_DB = -24;
export const MAX_REPORT_DB = 50;

export function clampReport(snrDb: number): number {
  return Math.min(Math.max(Math.round(snrDb), MIN_REPORT_DB), MAX_REPORT_DB);
}

/** Writes the text of `draft`, and checks that it survives packing and unpacking. */
export function composeMessage(draft: MessageDraft, sender: Sender): ComposedMessage {
  const asFreeText = draft.step === 'freeText';
  const text = formatMessage(draft, sender);
  const check = checkMessage(text, { asFreeText });
  if (!check.isValid) {
    return { text, refusal: check };
  }
  // A short structured message that no type fits is packed as free text, which nobody answers.
  const isUnstructured = !asFreeText && check.type === '0.0';
  return { text: check.text, refusal: isUnstructured ? { reason: 'unsupportedFormat' } : null };
}

function formatMessage(draft: MessageDraft, sender: Sender): string {
  if (draft.step === 'freeText') {
    return draft.text;
  }
  const grid = fitsStandardField(sender.callsign) ? getGridSquare(sender.grid) : '';
  if (draft.step === 'cq') {
    return joinWords(['CQ', sender.cqModifier, sender.callsign, grid]);
  }
  const report = formatReport(draft.reportDb);
  const exchanges = { reply: grid, report, rReport: `R${report}`, rr73: 'RR73', 73: '73' };
  const callsigns = formatCallsigns(draft.step, draft.partnerCall, sender.callsign);
  return joinWords([...callsigns, exchanges[draft.step]]);
}

/**
 * A compound callsign fits beside a grid or report only as a hash, written in angle brackets. It
 * is sent in full in the messages that have no such field, and the other callsign is hashed then.
 */
function formatCallsigns(step: DirectedStep, partnerCall: string, myCall: string): string[] {
  const isMineStandard = fitsStandardField(myCall);
  const isPartnerStandard =
    fitsStandardField(partnerCall) && !haveMixedSuffixes(partnerCall, myCall);
  if (isMineStandard && isPartnerStandard) {
    return [partnerCall, myCall];
  }
  if (step === 'report' || step === 'rReport') {
    return [
      isPartnerStandard ? partnerCall : `<${partnerCall}>`,
      isMineStandard ? myCall : `<${myCall}>`,
    ];
  }
  if (isMineStandard && step !== 'reply') {
    return [partnerCall, `<${myCall}>`];
  }
  return [`<${partnerCall}>`, myCall];
}

function fitsStandardField(callsign: string): boolean {
  return isStandardCallsign(callsign.replace(/\/[PR]$/, ''));
}

/** One standard message can carry `/P` or `/R`, but not both. */
function haveMixedSuffixes(firstCall: string, secondCall: string): boolean {
  const suffixes = [firstCall.slice(-2), secondCall.slice(-2)];
  return suffixes.includes('/P') && suffixes.includes('/R');
}

function joinWords(words: readonly string[]): string {
  return words.filter(word => word !== '').join(' ');
}
