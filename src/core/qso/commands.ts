import type { Decode } from '@appTypes/Decode';
import type { Qso, QsoState } from '@appTypes/Qso';

import { findExchange } from '../message/parseMessage';
import { getOppositeParity, getSlotParity, type Parity } from '../slot';
import {
  applyPartnerDecode,
  createQso,
  endQso,
  enterState,
  isInProgress,
  isOpeningExchange,
  isWorkingPartner,
} from './contact';
import {
  findRecentQso,
  IDLE_SEQUENCER,
  isRecent,
  type SequencerContext,
  type SequencerState,
  setCurrentQso,
} from './sequencerState';

export type ComposerStep = 'reply' | 'report' | 'rr73' | '73';

/** Starts a CQ, and a run of contacts that each end in another CQ. */
export function callCq(state: SequencerState, context: SequencerContext): SequencerState {
  const qso = createQso({
    id: context.createId(),
    role: 'caller',
    state: 'CallingCQ',
    myParity: context.profile.cqParity,
    txFreqHz: context.profile.txFreqHz,
    startedAtMs: context.nowMs,
  });
  return { ...setCurrentQso(state, qso), isCqRun: true };
}

/** Works the sender of a tapped decode, from the step that the decode calls for. */
export function answerDecode(
  state: SequencerState,
  decode: Decode,
  context: SequencerContext,
): SequencerState {
  const { qso } = state;
  const myCall = context.profile.callsign;
  if (qso && isWorkingPartner(qso) && qso.partnerCall === decode.fromCall) {
    const isNewer = decode.slotStartMs > (qso.lastHeardSlotMs ?? 0);
    const heardQso = isNewer ? applyPartnerDecode(qso, decode, myCall) : qso;
    return { ...state, qso: { ...heardQso, retries: 0 } };
  }
  const recentQso = findRecentQso(state, decode.fromCall, context.nowMs);
  if (recentQso?.isConfirmed && belongsToQso(decode, recentQso, myCall)) {
    const closingState = recentQso.closingStep === 'rr73' ? 'SentRR73' : 'Sent73';
    const lastHeardSlotMs = Math.max(decode.slotStartMs, recentQso.lastHeardSlotMs ?? 0);
    const myParity = getOppositeParity(getSlotParity(lastHeardSlotMs, decode.mode));
    const heardQso = { ...recentQso, lastHeardSlotMs, myParity };
    return setCurrentQso(state, enterState(heardQso, closingState));
  }
  const started = startContact(state, decode, context);
  // Picking one of our own callers continues a CQ run; calling another station ends it.
  return { ...started, isCqRun: state.isCqRun && started.qso?.role === 'caller', resend: null };
}

/** Starts a contact with the sender of `decode`, or continues a recently abandoned one. */
export function startContact(
  state: SequencerState,
  decode: Decode,
  context: SequencerContext,
): SequencerState {
  const { profile } = context;
  const isToUs = findExchange(decode.message, profile.callsign) !== null;
  const recentQso = findRecentQso(state, decode.fromCall, context.nowMs);
  // The partner may hold the report of the abandoned attempt, so that report must not change.
  const qso =
    isToUs && recentQso?.state === 'Abandoned'
      ? enterState(recentQso, getResumedState(recentQso))
      : createQso({
          id: context.createId(),
          role: isToUs ? 'caller' : 'answerer',
          state: 'Replying',
          partnerCall: decode.fromCall,
          partnerGrid: context.findGrid(decode.fromCall ?? ''),
          myParity: getOppositeParity(decode.parity),
          txFreqHz: profile.txFreqHz,
          startedAtMs: context.nowMs,
        });
  const heardQso = applyPartnerDecode({ ...qso, lastHeardSlotMs: null }, decode, profile.callsign);
  return { ...setCurrentQso(state, heardQso), callers: [] };
}

/** False without a partner, and for a partner that was heard on another band or mode. */
export function canSelectStep(qso: Qso | null): boolean {
  return qso !== null && qso.lastHeardSlotMs !== null;
}

/** Jumps to a step with the current or last partner. Report sends an R-report after a report. */
export function selectStep(state: SequencerState, step: ComposerStep): SequencerState {
  const { qso } = state;
  if (!qso || !canSelectStep(qso)) {
    return state;
  }
  const states: Record<ComposerStep, QsoState> = {
    reply: 'Replying',
    report: qso.rcvdReport === null ? 'SentReport' : 'SentRReport',
    rr73: 'SentRR73',
    73: 'Sent73',
  };
  return { ...state, qso: enterState(qso, states[step]), resend: null, freeText: null };
}

/** Queues `text` once, in the parity of the current or a recent contact, else in that of a CQ. */
export function queueFreeText(
  state: SequencerState,
  text: string,
  context: SequencerContext,
): SequencerState {
  const { qso } = state;
  const parity = qso && isRecent(qso, context.nowMs) ? qso.myParity : context.profile.cqParity;
  return { ...state, freeText: { text, parity } };
}

/** Ends the contact and the CQ run, and drops whatever is queued. */
export function cancelAll(state: SequencerState): SequencerState {
  const { qso } = state;
  const endedQso = qso && isInProgress(qso) ? endQso(qso) : qso;
  return {
    ...dropOneTimeMessages(state),
    qso: endedQso?.partnerCall ? endedQso : null,
    isCqRun: false,
  };
}

/** Cancels, and makes sure that no contact continues on another band, mode or callsign. */
export function clearContacts(state: SequencerState): SequencerState {
  const { qso } = cancelAll(state);
  return { ...IDLE_SEQUENCER, qso: qso && { ...qso, lastHeardSlotMs: null } };
}

export function followCqParity(state: SequencerState, cqParity: Parity): SequencerState {
  const { qso } = state;
  return qso?.state === 'CallingCQ' && qso.myParity !== cqParity
    ? { ...state, qso: { ...qso, myParity: cqParity } }
    : state;
}

export function dropOneTimeMessages(state: SequencerState): SequencerState {
  return { ...state, callers: [], resend: null, freeText: null };
}

/** True unless `decode` opens a new contact with the partner of the completed `qso`. */
function belongsToQso(decode: Decode, qso: Qso, myCall: string): boolean {
  const kind = findExchange(decode.message, myCall)?.kind;
  if (kind === undefined) {
    return false;
  }
  return !isOpeningExchange(kind) || decode.slotStartMs <= (qso.lastHeardSlotMs ?? 0);
}

function getResumedState(qso: Qso): QsoState {
  if (qso.rcvdReport !== null) {
    return 'SentRReport';
  }
  return qso.isReportSent ? 'SentReport' : 'Replying';
}
