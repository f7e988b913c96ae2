import { getSlotDurationMs, getSlotParity } from '@core/slot';

import { TEST_START_MS } from './createTestPlatform';

/** The share of a slot after which its decodes are delivered: 13.5 s in FT8. */
const DECODE_TIME_FRACTION = 0.9;

/**
 * Plays the band for services or a rendered app on a test platform. Slot 0 starts at TEST_START_MS.
 * Screen tests pass Testing Library's `act`.
 */
export function createStationDriver(platform, { act = callback => callback(), mode } = {}) {
  const { audioOutput, clock, decoderHost } = platform;
  const getMode = () => mode ?? decoderHost.mode;
  const getSlotMs = () => getSlotDurationMs(getMode());
  const getSlotStartMs = slot => TEST_START_MS + slot * getSlotMs();
  const getSlotAt = timeMs => Math.floor((timeMs - TEST_START_MS) / getSlotMs());

  async function advance(durationMs) {
    await act(async () => clock.advance(durationMs));
  }

  async function advanceToSlot(slot, offsetMs = 0) {
    await act(async () => clock.advanceTo(getSlotStartMs(slot) + offsetMs));
  }

  /** Returns the first slot of `parity`, or of any parity, whose decode time is still to come. */
  function findNextSlot(parity) {
    const slot = getSlotAt(clock.getWallTimeMs() + (1 - DECODE_TIME_FRACTION) * getSlotMs() + 1);
    return !parity || getSlotParity(getSlotStartMs(slot), getMode()) === parity ? slot : slot + 1;
  }

  /** Delivers decodes of `slot` now. A message is its text, or an object with more fields. */
  async function deliverDecodes(slot, messages) {
    const slotStartMs = getSlotStartMs(slot);
    const decodes = messages.map((message, index) => ({
      slotStartMs,
      snrDb: -12,
      dtSec: 0.1,
      freqHz: 400 + ((index * 60) % 2400),
      isAssisted: false,
      ...(typeof message === 'string' ? { message } : message),
    }));
    await act(async () => {
      decoderHost.emitDecodes(decodes);
      decoderHost.emitSlotDecoded(slotStartMs, 'onTime');
      decoderHost.emitSlotDecoded(slotStartMs, 'final');
      await clock.advance(0);
    });
  }

  /** Advances to the decode time of `slot`, or of the next slot of `parity`, and delivers. */
  async function receiveSlot({ parity, slot = findNextSlot(parity), messages = [] }) {
    await advanceToSlot(slot, DECODE_TIME_FRACTION * getSlotMs());
    await deliverDecodes(slot, messages);
    return slot;
  }

  /** Returns the messages that have become audible. */
  function getTransmissions() {
    return audioOutput.playbacks.flatMap(({ samples, audibleStartMs, wallStartMs }) => {
      const { content } = decoderHost.findSynthesisRequest(samples);
      const isSent = content.kind === 'message' && audibleStartMs <= clock.getMonotonicTimeMs();
      return isSent ? [{ slot: getSlotAt(wallStartMs), text: content.text }] : [];
    });
  }

  return {
    advance,
    advanceToSlot,
    deliverDecodes,
    getSlotStartMs,
    getTransmissions,
    getTransmittedMessages: () => getTransmissions().map(({ text }) => text),
    receiveSlot,
  };
}
