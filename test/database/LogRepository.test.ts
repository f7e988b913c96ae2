import fc from 'fast-check';

import { LogRepository } from '@database/LogRepository';
import { FakeDatabaseDriver } from '@dev/fakes/FakeDatabaseDriver';
import { createEntry, NOW_MS, PROPERTY_OPTIONS } from '@test/support/logFixtures';

function openRepository() {
  return LogRepository.open(new FakeDatabaseDriver(), '');
}

async function fetchAllPages(repository, filter, limit) {
  let page = await repository.fetchPage(filter, limit);
  const entries = [...page.entries];
  while (page.nextMaxDateMs !== null) {
    page = await repository.fetchPage(filter, limit, page.nextMaxDateMs);
    entries.push(...page.entries);
  }
  return entries;
}

test('pages return each match once, newest first, after any sequence of writes', async () => {
  const offset = fc.integer({ min: -2, max: 12 });
  const write = fc.record({
    id: fc.nat(25).map(String),
    qsoDateMs: fc.nat(10).map(value => NOW_MS + value),
    band: fc.constantFrom('20m', '2m'),
    deleted: fc.nat(4).map(value => value === 0),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(write, { maxLength: 40, size: 'max' }),
      fc.integer({ min: 1, max: 6 }),
      fc.tuple(offset, offset),
      async (writes, limit, offsets) => {
        const repository = await openRepository();
        const entries = writes.map(fields => ({ ...createEntry(fields.id), ...fields }));
        for (const entry of entries) {
          await repository.upsertEntries([entry]);
        }
        const [fromMs, toMs] = [NOW_MS + Math.min(...offsets), NOW_MS + Math.max(...offsets)];
        const filter = { band: '20m', timeRanges: [{ fromMs, toMs }] };
        const expected = [...new Map(entries.map(entry => [entry.id, entry])).values()]
          .filter(entry => !entry.deleted && entry.band === '20m')
          .filter(entry => entry.qsoDateMs >= fromMs && entry.qsoDateMs <= toMs)
          .sort((left, right) => right.qsoDateMs - left.qsoDateMs);

        const actual = await fetchAllPages(repository, filter, limit);

        expect(actual.map(entry => entry.qsoDateMs)).toEqual(
          expected.map(entry => entry.qsoDateMs),
        );
        expect(new Set(actual)).toEqual(new Set(expected));
        expect(await repository.countEntries(filter)).toBe(expected.length);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['/', ['PJ4/K1ABC']],
  ['4/K', ['PJ4/K1ABC']],
  ['%', []],
  ['K_ABC', []],
  ["'", []],
  ['.', []],
  ['IO91WM', ['G4AKA']],
])('matches the term %s literally', async (term, expected) => {
  const repository = await openRepository();
  await repository.insertEntries([
    createEntry('a', { call: 'PJ4/K1ABC' }),
    createEntry('b', { call: 'G4AKA', grid: 'IO91wm' }),
  ]);

  const { entries } = await repository.fetchPage({ terms: [term] }, 10);

  expect(entries.map(entry => entry.call)).toEqual(expected);
});

test('counts the entries that are not yet uploaded', async () => {
  const repository = await openRepository();
  await repository.insertEntries([createEntry('a'), { ...createEntry('b'), qrzUploaded: true }]);

  expect(await repository.countEntries({ qrzUploaded: false })).toBe(1);
});

test('pages and scans a log of 12,000 entries in order of time', async () => {
  const repository = await openRepository();
  const times = Array.from({ length: 12_000 }, (_, index) => NOW_MS + ((index * 7919) % 5000));
  await repository.insertEntries(
    times.map((qsoDateMs, index) => createEntry(`${index}`, { qsoDateMs })),
  );
  const expected = [...times].sort((left, right) => left - right);

  const paged = await fetchAllPages(repository, {}, 500);
  const scanned = [];
  await repository.scanEntries({}, entries => void scanned.push(...entries));

  expect(paged.map(entry => entry.qsoDateMs).reverse()).toEqual(expected);
  expect(scanned.map(entry => entry.qsoDateMs)).toEqual(expected);
});

test('a search finds an entry by its new callsign after an edit', async () => {
  const repository = await openRepository();
  await repository.insertEntries(
    Array.from({ length: 600 }, (_, index) => createEntry(`${index}`)),
  );
  await repository.fetchPage({}, 10);

  await repository.upsertEntries([createEntry('300', { call: 'G4NEW' })]);

  const { entries } = await repository.fetchPage({ terms: ['G4NEW'] }, 10);
  expect(entries).toMatchObject([{ id: '300' }]);
});
