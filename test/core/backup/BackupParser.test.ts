import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { BACKUP_FOOTER, formatBackupEntry, formatBackupHeader } from '@core/backup/backupFormat';
import { BackupParser } from '@core/backup/BackupParser';
import { InvalidFileError } from '@core/log/InvalidFileError';
import { DEFAULT_PROFILE } from '@core/profile';
import {
  awkwardText,
  createEntry,
  NOW_MS,
  PROPERTY_OPTIONS,
  splitText,
} from '@test/support/logFixtures';

const PROFILE = { ...DEFAULT_PROFILE, callsign: 'W9XYZ', grid: 'EN37' };

function formatBackup(entries) {
  return (
    formatBackupHeader(PROFILE, NOW_MS) + entries.map(formatBackupEntry).join('') + BACKUP_FOOTER
  );
}

function parseBackup(text, chunkLength = text.length + 1) {
  const parser = new BackupParser();
  const entries = splitText(text, chunkLength).flatMap(chunk => parser.parseChunk(chunk));
  return { entries, ...parser.finish() };
}

const ENTRIES = [createEntry('a'), createEntry('b', { comment: 'x"}]' })];
const BACKUP = formatBackup(ENTRIES);

function changeBackup(changes) {
  return JSON.stringify({ ...JSON.parse(BACKUP), ...changes });
}

test('reads back every entry that it writes, in chunks of any length', () => {
  const overrides = fc.record({
    comment: fc.option(awkwardText),
    extraFields: fc.dictionary(fc.constantFrom('NAME', 'NOTES'), awkwardText),
  });
  fc.assert(
    fc.property(fc.array(overrides), fc.integer({ min: 1, max: 500 }), (list, chunkLength) => {
      const expected = list.map((fields, index) => createEntry(`id${index}`, fields));

      expect(parseBackup(formatBackup(expected), chunkLength).entries).toEqual(expected);
    }),
    PROPERTY_OPTIONS,
  );
});

test('reads a backup that an editor has indented and reordered', () => {
  const { entries, ...rest } = JSON.parse(BACKUP);
  const text = `\r\n${JSON.stringify({ entries, ...rest }, null, '\t')}`.replace(/\n/g, '\r\n');

  expect(parseBackup(text)).toEqual(parseBackup(BACKUP));
});

test.each([
  ['ADIF', '<CALL:5>K1ABC<EOR>', /not a Faintwave backup/],
  ['other JSON', '{"items":[{"a":1}]}', /not a Faintwave backup/],
  ['a truncated file', BACKUP.slice(0, -40), /damaged/],
  ['a missing comma', BACKUP.replace('},\n{', '}\n{'), /damaged/],
  ['an entry that is not an object', changeBackup({ entries: [null] }), /damaged/],
  ['deep nesting', `{"a":${'['.repeat(100_000)}`, /not a Faintwave backup/],
  ['a newer version', changeBackup({ version: 2, entries: [{ other: 1 }] }), /newer Faintwave/],
  ['an invalid setting', changeBackup({ profile: { ...PROFILE, grid: 'ZZ99' } }), /profile\.grid/],
  [
    'an invalid entry',
    formatBackup([ENTRIES[0], createEntry('b', { call: '' })]),
    /Contact 2 .*call/,
  ],
  ['a repeated id', formatBackup([ENTRIES[0], ENTRIES[0]]), /Contact 2 .*id/],
])('rejects %s with its cause', (_, text, expected) => {
  expect(() => parseBackup(text)).toThrow(expected);
});

test('either rejects a mutated backup or agrees with JSON.parse', () => {
  const insertion = fc.constantFrom('', '"', '\\', '{', '}', '[', ']', ',', '1', ' ');
  fc.assert(
    fc.property(fc.nat(BACKUP.length), fc.nat(3), insertion, (index, deletedCount, inserted) => {
      const text = BACKUP.slice(0, index) + inserted + BACKUP.slice(index + deletedCount);
      let entries;
      try {
        ({ entries } = parseBackup(text, 64));
      } catch (error) {
        return error instanceof InvalidFileError;
      }
      return isDeepStrictEqual(entries, JSON.parse(text).entries);
    }),
    { ...PROPERTY_OPTIONS, numRuns: 2000 },
  );
});
