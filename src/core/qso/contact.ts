/** The transitions of one contact. `sequencerState.ts` decides which contact is current. */
import type { Decode } from '@appTypes/Decode';
import type { Qso, QsoState } from '@appTypes/Qso';

import { clampReport, type DirectedStep } from '../message/composeMessage';
import { type Exchange, findExchange } from '../message/parseMessage';
import { getOppositeParity } from '../slot';

export type NewQsoFields = Pick<
  Qso,
  'id' | 'role' | 'state' | 'myParity' | 'txFreqHz' | 'startedAtMs'
> &
  Partial<Pick<Qso, 'partnerCall' | 'partnerGrid'>>;

const STEP_BY_STATE: Partial<Record<QsoState, DirectedStep>> = {
  Replying: 'reply',
  SentReport: 'report',
  SentRReport: 'rReport',
  SentRR73: 'rr73',
  Sent73: '73',
};

export function createQso(fields: NewQsoFields): Qso {
  return {
    partnerCall: null,
    partnerGrid: null,
    partnerFreqHz: 0,
    partnerWorkingCall: null,
    sentReport: 0,
    isReportSent: false,
    rcvdReport: null,
    isGridExchange: false,
    retries: 0,
    closingStep: null,
    isConfirmed: false,
    firstAnswerSlotMs: null,
    lastHeardSlotMs: null,
    ...fields,
  };
}

/** Returns the message to the partner that the state calls for, or null if it has none. */
export function getDirectedStep(qso: Qso): DirectedStep | null {
  return STEP_BY_STATE[qso.state] ?? null;
}

/** True while calling CQ or working a partner. */
export function isInProgress(qso: Qso | null): boolean {
  return qso?.state === 'CallingCQ' || isWorkingPartner(qso);
}

export function isWorkingPartner(qso: Qso | null): boolean {
  return qso !== null && getDirectedStep(qso) !== null;
}

/** True for the messages with which a station begins a contact. */
export function isOpeningExchange(kind: Exchange['kind']): boolean {
  return kind === 'callsignsOnly' || kind === 'grid' || kind === 'report';
}

export function enterState(qso: Qso, state: QsoState): Qso {
  return { ...qso, state, retries: 0 };
}

/** Ends the contact: Complete if it belongs in the log, otherwise Abandoned. */
export function endQso(qso: Qso): Qso {
  return { ...qso, state: qso.isConfirmed ? 'Complete' : 'Abandoned' };
}

/** Applies any message from the partner. Only one addressed to `myCall` changes the state. */
export function applyPartnerDecode(qso: Qso, decode: Decode, myCall: string): Qso {
  const exchange = findExchange(decode.message, myCall);
  // A partner with several streams can address us and another station in one slot.
  const isParallelStream = decode.slotStartMs === qso.lastHeardSlotMs && exchange === null;
  if (isParallelStream) {
    return qso;
  }
  const heardQso: Qso = {
    ...qso,
    myParity: getOppositeParity(decode.parity),
    partnerGrid: decode.grid ?? qso.partnerGrid,
    partnerFreqHz: decode.freqHz,
    partnerWorkingCall: exchange === null ? decode.toCall : null,
    sentReport: qso.isReportSent ? qso.sentReport : clampReport(decode.snrDb),
    lastHeardSlotMs: decode.slotStartMs,
  };
  if (exchange === null) {
    return heardQso;
  }
  const firstAnswerSlotMs = qso.firstAnswerSlotMs ?? decode.slotStartMs;
  return applyExchange({ ...heardQso, firstAnswerSlotMs }, exchange);
}

/** Records that `step` has gone on air. Even a part of a transmission may be decoded. */
export function applyTransmissionStart(qso: Qso, step: DirectedStep, txFreqHz: number): Qso {
  if (step === 'rr73' || step === '73') {
    // The partner logs the contact on this message, so it is logged here without further wait.
    const isConfirmed = qso.isConfirmed || isExchangeComplete(qso);
    return { ...qso, txFreqHz, closingStep: step, isConfirmed };
  }
  return { ...qso, txFreqHz, isReportSent: qso.isReportSent || step !== 'reply' };
}

function isExchangeComplete(qso: Qso): boolean {
  return qso.isGridExchange || (qso.isReportSent && qso.rcvdReport !== null);
}

function applyExchange(qso: Qso, exchange: Exchange): Qso {
  switch (exchange.kind) {
    case 'callsignsOnly':
    case 'grid':
      return qso.state === 'Replying' ? enterState(qso, 'SentReport') : qso;
    case 'report':
    case 'rReport':
      return applyReport(qso, exchange.reportDb, exchange.kind === 'rReport');
    case 'rGrid':
      return isClosing(qso) ? qso : enterState({ ...qso, isGridExchange: true }, 'SentRR73');
    case 'rrr':
    case 'rr73':
    case '73':
      return applyAcknowledgement(qso);
    case 'other':
      return qso;
  }
}

function applyReport(qso: Qso, reportDb: number, hasRoger: boolean): Qso {
  const reportedQso = qso.isConfirmed ? qso : { ...qso, rcvdReport: reportDb };
  if (isClosing(qso)) {
    return reportedQso;
  }
  // An R confirms nothing while the partner cannot have a report from us.
  const nextState = hasRoger && qso.isReportSent ? 'SentRR73' : 'SentRReport';
  return nextState === qso.state ? reportedQso : enterState(reportedQso, nextState);
}

function applyAcknowledgement(qso: Qso): Qso {
  if (!isExchangeComplete(qso) || qso.state === 'Sent73') {
    return qso;
  }
  const confirmedQso = { ...qso, isConfirmed: true };
  return qso.state === 'SentRR73' ? endQso(confirmedQso) : enterState(confirmedQso, 'Sent73');
}

function isClosing(qso: Qso): boolean {
  return qso.state === 'SentRR73' || qso.state === 'Sent73';
}
