import type { Qso } from '@appTypes/Qso';

import type { DirectedStep, MessageDraft } from '../message/composeMessage';
import type { Parity } from '../slot';
import { callCq } from './commands';
import {
  applyTransmissionStart,
  endQso,
  getDirectedStep,
  isInProgress,
  isWorkingPartner,
} from './contact';
import { listQsos, replaceQso, type SequencerContext, type SequencerState } from './sequencerState';

export interface OutgoingMessage {
  readonly draft: MessageDraft;
  readonly parity: Parity;
  /** The contact of a directed message. */
  readonly qsoId: string | null;
}

/** Returns the message for our next slot: free text, then a resend, then the contact, then a CQ. */
export function getNextMessage(
  state: SequencerState,
  context: SequencerContext,
): OutgoingMessage | null {
  const { qso, freeText, resend } = state;
  const partnerQso = isWorkingPartner(qso) ? qso : null;
  if (freeText) {
    const parity = partnerQso?.myParity ?? freeText.parity;
    return { draft: { step: 'freeText', text: freeText.text }, parity, qsoId: null };
  }
  const resentQso = listQsos(state).find(candidate => candidate.id === resend?.qsoId);
  // A resend never takes the slot in which the current partner transmits.
  if (resend && resentQso && (!partnerQso || partnerQso.myParity === resend.parity)) {
    return createDirectedMessage(resentQso, resentQso.closingStep, resend.parity);
  }
  if (qso && isInProgress(qso) && qso.retries >= getTransmissionLimit(qso, context)) {
    return null;
  }
  if (partnerQso) {
    return createDirectedMessage(partnerQso, getDirectedStep(partnerQso), partnerQso.myParity);
  }
  return state.isCqRun
    ? { draft: { step: 'cq' }, parity: context.profile.cqParity, qsoId: null }
    : null;
}

export function startTransmission(
  state: SequencerState,
  { draft, parity, qsoId }: OutgoingMessage,
  context: SequencerContext,
): SequencerState {
  const { txFreqHz } = context.profile;
  if (draft.step === 'freeText') {
    return state;
  }
  if (draft.step === 'cq') {
    return state.qso?.state === 'CallingCQ'
      ? { ...state, qso: { ...state.qso, myParity: parity, txFreqHz } }
      : callCq(state, context);
  }
  const qso = listQsos(state).find(candidate => candidate.id === qsoId);
  return qso ? replaceQso(state, applyTransmissionStart(qso, draft.step, txFreqHz)) : state;
}

/** Counts a transmission that ran to its end. An interrupted step is sent again instead. */
export function completeTransmission(
  state: SequencerState,
  message: OutgoingMessage,
  slotStartMs: number,
): SequencerState {
  const { draft, qsoId } = message;
  if (draft.step === 'freeText') {
    return dropSentText(state, message);
  }
  const qso = draft.step === 'cq' ? state.qso : listQsos(state).find(({ id }) => id === qsoId);
  if (!qso) {
    return state;
  }
  const countedQso = { ...qso, retries: qso.retries + 1 };
  if (state.resend?.qsoId === qso.id) {
    return { ...replaceQso(state, countedQso), resend: null };
  }
  const currentStep = qso.state === 'CallingCQ' ? 'cq' : getDirectedStep(qso);
  if (draft.step !== currentStep) {
    return state;
  }
  const nextQso = draft.step === '73' ? endQso(countedQso) : countedQso;
  return { ...state, qso: nextQso, lastTxSlotMs: slotStartMs };
}

/** True if `message`, which is on air, is not due again after it has ended. */
export function isLastRepetition(
  state: SequencerState,
  message: OutgoingMessage,
  context: SequencerContext,
): boolean {
  const nextMessage = getNextMessage(completeTransmission(state, message, context.nowMs), context);
  return nextMessage?.draft.step !== message.draft.step || nextMessage.qsoId !== message.qsoId;
}

/** Free text is sent once, even if its transmission is cut short. */
export function dropSentText(state: SequencerState, { draft }: OutgoingMessage): SequencerState {
  const isSent = draft.step === 'freeText' && draft.text === state.freeText?.text;
  return isSent ? { ...state, freeText: null } : state;
}

function getTransmissionLimit(qso: Qso, context: SequencerContext): number {
  return qso.state === 'SentRR73' ? 1 : context.profile.maxTxCycles;
}

function createDirectedMessage(
  qso: Qso,
  step: DirectedStep | null,
  parity: Parity,
): OutgoingMessage | null {
  if (step === null || qso.partnerCall === null) {
    return null;
  }
  const draft = { step, partnerCall: qso.partnerCall, reportDb: qso.sentReport };
  return { draft, parity, qsoId: qso.id };
}
