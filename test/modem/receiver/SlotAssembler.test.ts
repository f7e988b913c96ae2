import { SlotAssembler, type SlotAudio } from '@modem/receiver/streaming/SlotAssembler';

const SLOT_MS = 7500;
const CHUNK = new Float32Array(1200).fill(1);

function assembleSlots(startTimesMs: readonly number[], chunk = CHUNK) {
  const slots: SlotAudio[] = [];
  const assembler = new SlotAssembler(SLOT_MS, slot => slots.push(slot));
  startTimesMs.forEach(startMs => assembler.pushAudio(chunk, startMs));
  return slots;
}

test('splits a chunk at the slot boundary and closes the earlier slot', () => {
  const slots = assembleSlots([SLOT_MS - 25]);

  expect(slots).toMatchObject([
    { slotStartMs: 0, endIndex: 90000, isClosed: true },
    { slotStartMs: SLOT_MS, endIndex: 900, isClosed: false },
  ]);
});

test('keeps samples contiguous when their timestamps jitter', () => {
  const [slot] = assembleSlots([0, 104, 197, 305]);

  expect(slot.endIndex).toBe(4800);
  expect(slot.samples.indexOf(0)).toBe(4800);
});

test('fills a jump of 20 ms with silence, so that later samples keep their time', () => {
  const [slot] = assembleSlots([0, 120]);

  expect(slot.samples.indexOf(0)).toBe(1200);
  expect(slot.samples.indexOf(1, 1200)).toBe(1440);
});

test('follows a sample clock that is 500 ppm slow without a gap inside any slot', () => {
  const startTimesMs = Array.from({ length: 760 }, (_, index) => index * 100.05);

  const slots = assembleSlots(startTimesMs);

  const lastSlot = slots[slots.length - 1];
  const endMs = lastSlot.slotStartMs + lastSlot.endIndex / 12;
  expect(Math.abs(endMs - 760 * 100.05)).toBeLessThan(3);
  expect(slots.slice(0, -1).some(({ samples }) => samples.subarray(0, 80000).includes(0))).toBe(
    false,
  );
});

test('does not reopen a slot after a backward step across its end', () => {
  const slots = assembleSlots([SLOT_MS - 100, SLOT_MS, SLOT_MS - 100, SLOT_MS]);

  expect(slots.map(({ slotStartMs }) => slotStartMs)).toEqual([0, SLOT_MS]);
});

test('stores NaN and infinite samples as 0', () => {
  const [slot] = assembleSlots([0], Float32Array.of(NaN, Infinity, 0.5));

  expect([...slot.samples.subarray(0, 3)]).toEqual([0, 0, 0.5]);
});

test('rejects a timestamp that is not finite', () => {
  expect(() => assembleSlots([NaN])).toThrow('startMs must be finite, received NaN');
});
