import { composeMessage } from '@core/message/composeMessage';
import type { StationProfile } from '@core/profile';
import type { OutgoingMessage } from '@core/qso/transmission';
import { getSlotParity } from '@core/slot';

import type { AutomaticText } from './qsoTypes';
import type { TransmitRequest } from './transmitTypes';

export interface KeyedRequest extends TransmitRequest {
  /** Equal for requests that ask for the same transmissions. */
  readonly key: string;
}

export function createMessageRequest(
  { draft, parity, qsoId }: OutgoingMessage,
  profile: StationProfile,
): KeyedRequest {
  const { text } = composeMessage(draft, profile);
  const isFreeText = draft.step === 'freeText';
  // These messages are not repeated, so they always run to their end.
  const isSentOnce = isFreeText || draft.step === 'rr73' || draft.step === '73';
  const key = [draft.step, text, parity, qsoId].join();
  return { key, text, parity, isFreeText, isReplaceable: !isSentOnce };
}

export function createAutomaticRequest(
  { text, slotStartMs }: AutomaticText,
  profile: StationProfile,
): KeyedRequest {
  const parity = getSlotParity(slotStartMs, profile.defaultMode);
  const key = [text, slotStartMs].join();
  return { key, text, parity, slotStartMs, isFreeText: true, isReplaceable: true };
}
