import fc from 'fast-check';

import {
  findHeaderProblem,
  formatSyncLine,
  getLineEntryId,
  parseSyncLine,
} from '@core/sync/syncFile';
import { awkwardText, createEntry, PROPERTY_OPTIONS } from '@test/support/logFixtures';

test('reads and writes format version 1', () => {
  const header = '{"format":"faintwave-sync","version":1}\n';
  const line =
    '["id0",1799582400000,false,"K1ABC","FN42","20m",14.0755,"FT8",1799409630000,"-12","-08","W9XYZ","EN37",null,false,null,{}]';

  expect(findHeaderProblem(header)).toBeNull();
  expect(parseSyncLine(line)).toEqual(createEntry('id0'));
  expect(formatSyncLine(createEntry('id0'))).toBe(line);
});

test('writes any entry as one line that reads back equal', () => {
  fc.assert(
    fc.property(awkwardText, awkwardText, (comment, name) => {
      const entry = createEntry('a.b:c-1', { comment, extraFields: { NAME: name } });

      const line = formatSyncLine(entry);

      expect(line).not.toContain('\n');
      expect(getLineEntryId(line)).toBe(entry.id);
      expect(parseSyncLine(line)).toEqual(entry);
    }),
    PROPERTY_OPTIONS,
  );
});
