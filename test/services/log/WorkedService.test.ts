import { createFields, startLog } from '@test/support/logFixtures';

test.each([
  ['K1ABC', 'EM10', 'worked'],
  ['JA1XYZ', 'PM95', 'newCountry'],
  ['W5XYZ', 'EM10', 'newGrid'],
  ['W1XYZ', 'FN42', null],
  ['W1XYZ', null, null],
])('marks %s in %s as %s after a relaunch', async (call, grid, expected) => {
  const { logbook, platform } = await startLog();
  await logbook.addContact('a', createFields({ call: 'K1ABC', grid: 'FN42hk' }));

  const { worked } = await startLog(platform);

  expect(worked.getMark(call, grid)).toBe(expected);
});

test('follows edits and deletions', async () => {
  const { logbook, worked } = await startLog();
  await logbook.addContact('a', createFields());
  await logbook.addContact('b', createFields({ call: 'G4ABC', grid: 'IO91' }));

  await logbook.saveEntry('a', createFields({ call: 'JA1XYZ', band: '40m' }));
  await logbook.deleteEntry('b');

  expect(worked.getMark('K1ABC', null)).toBe('newCountry');
  expect(worked.store.getState().statistics).toEqual({
    contactCount: 1,
    countryCount: 1,
    gridCount: 1,
    bandCounts: [{ category: '40m', count: 1 }],
    modeCounts: [{ category: 'FT8', count: 1 }],
    monthCounts: new Map([[2027 * 12, 1]]),
  });
});
