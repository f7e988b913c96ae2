import { Database } from '@nozbe/watermelondb';
import fc from 'fast-check';

import { ALL_TIME } from '@core/log/filter';
import { convertEntryToRow, LogEntryModel } from '@database/logRow';
import { LokiQueryEngine } from '@database/LokiQueryEngine';
import { LOG_TABLE, migrations, schema } from '@database/schema';
import { SqliteQueryEngine } from '@database/SqliteQueryEngine';
import { FakeDatabaseDriver } from '@dev/fakes/FakeDatabaseDriver';
import { createEntry, PROPERTY_OPTIONS } from '@test/support/logFixtures';

const STEP_MS = 2 ** 33;

const rowFields = fc.record({
  generation: fc.nat(1),
  call: fc.constantFrom('K1ABC', 'PJ4/K1ABC', 'G4ABC'),
  band: fc.constantFrom('20m', '2m'),
  qsoDateMs: fc.integer({ min: -5, max: 10 }).map(step => step * STEP_MS),
  qrzUploaded: fc.boolean(),
  deleted: fc.boolean(),
});

const selection = fc.record(
  {
    generation: fc.nat(1),
    timeRanges: fc
      .subarray([-6, -2, 2, 6])
      .map(steps => steps.map(step => ({ fromMs: step * STEP_MS, toMs: (step + 3) * STEP_MS }))),
    terms: fc.subarray(['K1', '/', 'FN', '%'], { maxLength: 2 }),
    band: fc.constant('2m'),
    qrzUploaded: fc.boolean(),
    includeDeleted: fc.boolean(),
  },
  { requiredKeys: ['generation', 'timeRanges'] },
);

async function createDatabase(list) {
  const adapter = new FakeDatabaseDriver().createAdapter({ schema, migrations });
  const database = new Database({ adapter, modelClasses: [LogEntryModel] });
  const rows = list.map((fields, index) =>
    convertEntryToRow({ ...createEntry(String(index)), ...fields }, fields.generation),
  );
  await database.adapter.batch(rows.map(row => ['create', LOG_TABLE, row]));
  return database;
}

// The SQLite engine's selections are ordinary WatermelonDB queries, which LokiJS can also run.
test('both engines select the same rows in the same order of time', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(rowFields, { minLength: 30, maxLength: 60 }),
      selection,
      fc.constantFrom('asc', 'desc'),
      fc.integer({ min: 1, max: 8 }),
      async (list, rowSelection, order, limit) => {
        const database = await createDatabase(list);
        const engines = [new SqliteQueryEngine(database), await LokiQueryEngine.create(database)];

        const [sqliteResult, lokiResult] = await Promise.all(
          engines.map(async engine => {
            const rows = await engine.fetchRows(rowSelection, order, limit);
            return {
              ids: rows.map(row => row.id).sort(),
              times: rows.map(row => row.qso_date_ms),
              count: await engine.countRows(rowSelection),
            };
          }),
        );

        expect(sqliteResult).toEqual(lokiResult);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each(['asc', 'desc'])(
  'LokiJS finds the first rows of a table with several blocks, %s',
  async order => {
    const timesMs = fc.sample(fc.integer({ min: 0, max: 500 }), { seed: 73, numRuns: 900 });
    const database = await createDatabase(timesMs.map(qsoDateMs => ({ generation: 0, qsoDateMs })));
    const engine = await LokiQueryEngine.create(database);

    const rows = await engine.fetchRows({ generation: 0, timeRanges: [ALL_TIME] }, order, 30);

    const sortedMs = timesMs.sort((left, right) => (order === 'asc' ? left - right : right - left));
    const expected = sortedMs.slice(0, sortedMs.lastIndexOf(sortedMs[29]) + 1);
    expect(rows.map(row => row.qso_date_ms)).toEqual(expected);
  },
);

test.each([
  ['SQLite', async database => new SqliteQueryEngine(database)],
  ['LokiJS', database => LokiQueryEngine.create(database)],
])('the %s engine deletes only the rows of other generations', async (_, createEngine) => {
  const database = await createDatabase([0, 1, 2].map(generation => ({ generation })));
  const engine = await createEngine(database);

  const counts = [await engine.deleteInactiveBatch(1), await engine.deleteInactiveBatch(1)];

  expect(counts).toEqual([2, 0]);
  expect(await database.get(LOG_TABLE).query().fetchIds()).toEqual(['1-1']);
});
