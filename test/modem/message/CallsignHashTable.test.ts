import { CallsignHashTable, hashCallsign } from '@modem/message';

/** Shared by K1ABC and Q1NQG. */
const COLLIDING_HASH_12 = 2851;

function createTable(callsigns: string[], capacity?: number) {
  const table = new CallsignHashTable(capacity);
  callsigns.forEach(callsign => table.addCallsign(callsign));
  return table;
}

test.each([
  [10, 346],
  [12, 1387],
  [22, 1420834],
] as const)('resolves the %d-bit hash %d to PJ4/K1ABC', (bitCount, hash) => {
  expect(hashCallsign('PJ4/K1ABC', bitCount)).toBe(hash);
  expect(createTable(['PJ4/K1ABC']).findCallsign(hash, bitCount)).toBe('PJ4/K1ABC');
});

test('resolves a collision to the most recent callsign', () => {
  expect(createTable(['K1ABC', 'Q1NQG']).findCallsign(COLLIDING_HASH_12, 12)).toBe('Q1NQG');
});

test('resolves a collision to a preferred callsign before a more recent one', () => {
  const table = createTable(['K1ABC', 'Q1NQG']);

  table.setPreferredCallsigns(['W9XYZ', 'K1ABC']);

  expect(table.findCallsign(COLLIDING_HASH_12, 12)).toBe('K1ABC');
});

test('evicts the least recently added callsign at capacity', () => {
  expect(createTable(['K1A', 'K1B', 'K1A', 'K1C'], 2).getCallsigns()).toEqual(['K1A', 'K1C']);
});

test('ignores text that is not an encodable callsign', () => {
  expect(createTable(['<...>', '', 'VP2E/KA1ABC/P']).getCallsigns()).toEqual([]);
});
