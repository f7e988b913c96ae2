import { composeMessage } from '@core/message/composeMessage';
import type { SequencerContext, SequencerState } from '@core/qso/sequencerState';
import { getNextMessage } from '@core/qso/transmission';

import type { QsoNotice } from './qsoTypes';

/** Returns a notice if the next message of `state` cannot be sent unchanged. */
export function findRefusalNotice(
  state: SequencerState,
  context: SequencerContext,
): QsoNotice | null {
  const message = getNextMessage(state, context);
  const composed = message && composeMessage(message.draft, context.profile);
  return composed?.refusal
    ? { kind: 'messageRefused', text: composed.text, refusal: composed.refusal }
    : null;
}

/** Returns a notice if `expireSlot` ended the previous state's contact or CQ. */
export function findExpiryNotice(state: SequencerState, { qso }: SequencerState): QsoNotice | null {
  if (!qso || state.qso === qso) {
    return null;
  }
  const { partnerCall } = qso;
  return partnerCall ? { kind: 'noAnswer', partnerCall } : { kind: 'cqUnanswered' };
}

/** Returns a notice if the end of a transmission closed the contact without a log entry. */
export function findNotLoggedNotice(
  state: SequencerState,
  { qso }: SequencerState,
): QsoNotice | null {
  const isAbandoned = state.qso !== qso && state.qso?.state === 'Abandoned';
  return isAbandoned && qso?.partnerCall
    ? { kind: 'notLogged', partnerCall: qso.partnerCall }
    : null;
}
