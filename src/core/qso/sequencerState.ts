/**
 * The sequencer decides what the station sends next. Its transitions are pure functions from one
 * SequencerState to the next: `commands.ts` for the operator, `reception.ts` for decodes and
 * `transmission.ts` for our own messages.
 */
import type { Decode } from '@appTypes/Decode';
import type { Qso } from '@appTypes/Qso';

import type { StationProfile } from '../profile';
import type { Parity } from '../slot';
import { endQso, isInProgress } from './contact';

export interface SequencerState {
  /** The current contact, or the last one until another begins. */
  readonly qso: Qso | null;
  /** Earlier contacts, newest first, whose partners may still send to us. */
  readonly earlierQsos: readonly Qso[];
  /** True if a completed contact is followed by another CQ. */
  readonly isCqRun: boolean;
  /** Messages to us from stations other than the partner, until one is selected. */
  readonly callers: readonly Decode[];
  /** A closing message to send again, because the partner of a completed contact missed it. */
  readonly resend: {
    readonly qsoId: string;
    readonly parity: Parity;
    readonly repeatSlotMs: number;
  } | null;
  readonly freeText: { readonly text: string; readonly parity: Parity } | null;
  /** Slot of the last completed transmission of the current contact. */
  readonly lastTxSlotMs: number;
}

export interface SequencerContext {
  readonly profile: StationProfile;
  readonly nowMs: number;
  /** True if a caller may be answered although no CQ is running. */
  readonly isAutoReplyOn: boolean;
  createId(): string;
  /** Uniform in [0, 1). */
  getRandom(): number;
  findGrid(callsign: string): string | null;
}

export const IDLE_SEQUENCER: SequencerState = {
  qso: null,
  earlierQsos: [],
  isCqRun: false,
  callers: [],
  resend: null,
  freeText: null,
  lastTxSlotMs: 0,
};

/** For this long after its partner was last heard, a message still belongs to an ended contact. */
const RECENT_QSO_TIMEOUT_MS = 10 * 60_000;
const MAX_EARLIER_QSO_COUNT = 20;

/** Returns the current and the earlier contacts, newest first. */
export function listQsos(state: SequencerState): readonly Qso[] {
  return state.qso ? [state.qso, ...state.earlierQsos] : state.earlierQsos;
}

export function isRecent(qso: Qso, nowMs: number): boolean {
  return qso.lastHeardSlotMs !== null && nowMs - qso.lastHeardSlotMs < RECENT_QSO_TIMEOUT_MS;
}

export function findRecentQso(
  state: SequencerState,
  partnerCall: string | null,
  nowMs: number,
): Qso | null {
  const qso = listQsos(state).find(candidate => candidate.partnerCall === partnerCall);
  return qso && isRecent(qso, nowMs) ? qso : null;
}

/** Makes `qso` the current contact, and ends the one that it replaces. */
export function setCurrentQso(state: SequencerState, qso: Qso): SequencerState {
  const earlierQsos = listQsos(state)
    .filter(earlier => earlier.id !== qso.id && earlier.partnerCall !== null)
    .map(earlier => (isInProgress(earlier) ? endQso(earlier) : earlier))
    .slice(0, MAX_EARLIER_QSO_COUNT);
  return { ...state, qso, earlierQsos };
}

/** Replaces the current or earlier contact that has the id of `qso`. */
export function replaceQso(state: SequencerState, qso: Qso): SequencerState {
  if (state.qso?.id === qso.id) {
    return { ...state, qso };
  }
  const earlierQsos = state.earlierQsos.map(earlier => (earlier.id === qso.id ? qso : earlier));
  return { ...state, earlierQsos };
}

/** True if the sequencer will transmit again without a further command. */
export function isActive(state: SequencerState): boolean {
  return isInProgress(state.qso) || state.isCqRun;
}

/** Returns the contacts that became due for the log in the transition from `previous`. */
export function findNewlyConfirmedQsos(state: SequencerState, previous: SequencerState): Qso[] {
  const loggedIds = listQsos(previous).flatMap(qso => (qso.isConfirmed ? [qso.id] : []));
  return listQsos(state).filter(qso => qso.isConfirmed && !loggedIds.includes(qso.id));
}
