import type { Decode } from '@appTypes/Decode';
import type { Qso } from '@appTypes/Qso';

import { type Exchange, findExchange } from '../message/parseMessage';
import { getOppositeParity, getSlotDurationMs } from '../slot';
import { startContact } from './commands';
import {
  applyPartnerDecode,
  endQso,
  isInProgress,
  isOpeningExchange,
  isWorkingPartner,
} from './contact';
import { findRecentQso, type SequencerContext, type SequencerState } from './sequencerState';

type ExchangeKind = Exchange['kind'];

/** The messages that a partner repeats until our closing message arrives. */
const REPEATED_KINDS: Record<'rr73' | '73', readonly ExchangeKind[]> = {
  rr73: ['rReport', 'rGrid'],
  73: ['rrr', 'rr73'],
};
const MAX_73_COUNT = 2;

export function receiveDecode(
  state: SequencerState,
  decode: Decode,
  context: SequencerContext,
): SequencerState {
  const { qso } = state;
  const myCall = context.profile.callsign;
  if (decode.fromCall === null) {
    return state;
  }
  const kind = findExchange(decode.message, myCall)?.kind;
  if (qso && isWorkingPartner(qso) && qso.partnerCall === decode.fromCall) {
    const heardQso = applyPartnerDecode(qso, decode, myCall);
    const isRr73Lost = hasSentRr73(heardQso) && kind && REPEATED_KINDS.rr73.includes(kind);
    if (!isRr73Lost) {
      return { ...state, qso: heardQso };
    }
    return receiveDecode({ ...state, qso: endQso(heardQso) }, decode, context);
  }
  if (kind === undefined) {
    return state;
  }
  const recentQso = findRecentQso(state, decode.fromCall, context.nowMs);
  if (recentQso?.isConfirmed && !isOpeningExchange(kind)) {
    const parity = getOppositeParity(decode.parity);
    const resend = { qsoId: recentQso.id, parity, repeatSlotMs: decode.slotStartMs };
    return shouldResend(state, recentQso, kind, context) ? { ...state, resend } : state;
  }
  const isCaller = isOpeningExchange(kind) || (kind === 'rReport' && recentQso !== null);
  if (!isCaller) {
    return state;
  }
  const otherCallers = state.callers.filter(
    caller => caller.slotStartMs === decode.slotStartMs && caller.fromCall !== decode.fromCall,
  );
  return { ...state, callers: [...otherCallers, decode] };
}

/**
 * Runs once the on-time signals of a slot are decoded, and again after each later decode: completes
 * a contact that has had its slot for a 73, and selects one of the slot's callers.
 */
export function chooseReply(
  state: SequencerState,
  slotStartMs: number,
  context: SequencerContext,
): SequencerState {
  const { qso } = state;
  const isFinished = qso && hasSentRr73(qso) && isAfterTransmission(state, slotStartMs, context);
  const settled = isFinished ? { ...state, qso: endQso(qso) } : state;
  const callers = state.callers.filter(caller => caller.slotStartMs === slotStartMs);
  if (callers.length === 0) {
    return settled;
  }
  const acceptsCaller = !isWorkingPartner(settled.qso) && (state.isCqRun || context.isAutoReplyOn);
  if (!acceptsCaller) {
    return { ...settled, callers: [] };
  }
  return startContact(settled, selectRandomCaller(callers, context.getRandom), context);
}

/** Runs once a slot yields no more decodes: applies the retry limit and drops a stale resend. */
export function expireSlot(
  state: SequencerState,
  slotStartMs: number,
  context: SequencerContext,
): SequencerState {
  const { qso, resend } = state;
  const slotMs = getSlotDurationMs(context.profile.defaultMode);
  const isResendStale = resend && slotStartMs >= resend.repeatSlotMs + 2 * slotMs;
  const current = isResendStale ? { ...state, resend: null } : state;
  const isUnanswered =
    qso &&
    isInProgress(qso) &&
    qso.retries >= context.profile.maxTxCycles &&
    isAfterTransmission(state, slotStartMs, context);
  return isUnanswered ? { ...current, qso: endQso(qso), isCqRun: false } : current;
}

function selectRandomCaller(callers: readonly Decode[], getRandom: () => number): Decode {
  return callers[Math.floor(getRandom() * callers.length)];
}

function hasSentRr73(qso: Qso): boolean {
  return qso.state === 'SentRR73' && qso.retries > 0;
}

function isAfterTransmission(
  state: SequencerState,
  slotStartMs: number,
  context: SequencerContext,
): boolean {
  // A last transmission in the future means that the clock has been set back since.
  return slotStartMs > state.lastTxSlotMs || state.lastTxSlotMs > context.nowMs;
}

function shouldResend(
  state: SequencerState,
  completedQso: Qso,
  kind: ExchangeKind,
  context: SequencerContext,
): boolean {
  const { closingStep, retries } = completedQso;
  if (closingStep === null || !REPEATED_KINDS[closingStep].includes(kind)) {
    return false;
  }
  if (closingStep === '73') {
    return retries < MAX_73_COUNT && !isWorkingPartner(state.qso);
  }
  return retries < context.profile.maxTxCycles;
}
