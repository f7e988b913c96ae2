import fc from 'fast-check';

import { AdifParser } from '@core/adif/AdifParser';
import { convertRecord } from '@core/adif/convertRecord';
import { formatAdifHeader, formatAdifRecord } from '@core/adif/formatAdif';
import {
  awkwardText,
  createFields,
  NOW_MS,
  PROPERTY_OPTIONS,
  splitText,
} from '@test/support/logFixtures';

function parseText(text, chunkLength = text.length + 1) {
  const parser = new AdifParser();
  const records = splitText(text, chunkLength).flatMap(chunk => parser.parseChunk(chunk, false));
  return [...records, ...parser.parseChunk('', true)];
}

function parseFields(text) {
  return parseText(text).map(record => record.fields);
}

test.each([
  ['no header', '<CALL:5>K1ABC<BAND:3>20m<EOR>'],
  ['lower-case tags', '<call:5>K1ABC<band:3>20m<eor>'],
  ['a title line', 'My log <me@example.org>\n<PROGRAMID>\n<eoh><CALL:5>K1ABC<BAND:3>20m<EOR>'],
  ['a header that starts with a tag', '<ADIF_VER:5>3.1.6<EOH><CALL:5>K1ABC<BAND:3>20m<EOR>'],
  ['one field per line', '<CALL:5>K1ABC\r\n<BAND:3>20m\r\n<EOR>\r\n\r\n'],
  ['spaces inside tags', '< CALL : 5 >K1ABC < BAND:3>20m < EOR >'],
  ['type indicators', '<CALL:5:S>K1ABC<BAND:3:E>20m<EOR>'],
  ['comments and a trailer', '<CALL:5>K1ABC // USA\n<BAND:3>20m<EOR><APP_LoTW_EOF>'],
  ['empty and padded values', '<CALL:7> K1ABC <GRIDSQUARE:0><BAND:3>20m<EOR>'],
  ['a length that runs into the next tag', '<CALL:7>K1ABC<BAND:3>20m<EOR>'],
])('reads a file with %s', (_, text) => {
  expect(parseFields(text)).toEqual([{ CALL: 'K1ABC', BAND: '20m' }]);
});

test.each([
  ['bytes', '<QTH:9>Montréal', 'Montréal'],
  ['characters', '<QTH:8>Montréal', 'Montréal'],
  ['UTF-16 code units', '<QTH:4>📻 a', '📻 a'],
  ['code points', '<QTH:3>📻 a', '📻 a'],
  ['bytes of a single-byte encoding', '<QTH:8>Montr\ufffdal', 'Montr\ufffdal'],
  ['CR LF that later became LF', '<QTH:7>a\nb\nc', 'a\r\nb\r\nc'],
  ['LF that later became CR LF', '<QTH:5>a\r\nb\r\nc', 'a\r\nb\r\nc'],
])('reads a length that counts %s', (_, field, expected) => {
  expect(parseFields(`${field}<CALL:5>K1ABC<EOR>`)).toEqual([{ QTH: expected, CALL: 'K1ABC' }]);
});

test('keeps tags that are inside a value', () => {
  expect(parseFields('<COMMENT:9>a <EOR> b<EOR>')).toEqual([{ COMMENT: 'a <EOR> b' }]);
});

test.each([
  ['has no end', '<CALL:5>K1ABC<BAND:3>20m'],
  ['ends inside a value', '<CALL:5>K1A'],
  ['ends inside a tag', '<CALL:5>K1ABC<BAND:'],
  ['has two callsigns', '<CALL:5>K1ABC<CALL:5>G4ABC<EOR>'],
])('marks a record that %s as damaged', (_, text) => {
  expect(parseText(text).map(record => record.isDamaged)).toEqual([true]);
});

test.each([900, 99_999_999])('reads the records after a false length of %i', length => {
  const records = parseText(`<COMMENT:${length}>a<EOR><CALL:5>G4ABC<EOR>`);

  expect(records).toEqual([
    { fields: {}, isDamaged: true },
    { fields: { CALL: 'G4ABC' }, isDamaged: false },
  ]);
});

test('terminates on arbitrary text, with the same result for any chunk length', () => {
  const piece = fc.oneof(
    fc.constantFrom('<', '>', ':', '<CALL:', '<EOR>', '<EOH>', '<A:3>', '<B:40>', '-1', '\n', 'é'),
    fc.constantFrom('<CALL:5>K1ABC', '<QSO_DATE:8>', ' '.repeat(130)),
    fc.string({ unit: 'binary', maxLength: 5 }),
  );
  fc.assert(
    fc.property(
      fc.array(piece, { maxLength: 80, size: 'max' }),
      fc.integer({ min: 1, max: 50 }),
      (pieces, chunkLength) => {
        const text = pieces.join('');

        expect(parseText(text, chunkLength)).toEqual(parseText(text));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('reads back every entry that it writes', () => {
  const overrides = fc.record({
    mode: fc.constantFrom('FT8', 'FT4', 'JS8', 'SSB', 'CW'),
    freqMHz: fc.option(fc.integer({ min: 14_000_000, max: 14_350_000 }).map(hz => hz / 1e6)),
    qsoDateMs: fc.integer({ min: -1_000_000_000, max: 2_000_000_000 }).map(sec => sec * 1000),
    comment: fc.option(awkwardText),
    extraFields: fc.dictionary(fc.constantFrom('NAME', 'NOTES', 'APP_X_Y'), awkwardText),
  });
  fc.assert(
    fc.property(fc.array(overrides), fc.integer({ min: 1, max: 500 }), (list, chunkLength) => {
      const entries = list.map(createFields);
      const records = entries.map(entry => formatAdifRecord(entry, ''));

      const actual = parseText(formatAdifHeader(NOW_MS, '1') + records.join(''), chunkLength);

      expect(actual.map(convertRecord)).toEqual(
        entries.map(entry => ({ ...entry, qrzUploaded: false, qrzLogId: null })),
      );
    }),
    PROPERTY_OPTIONS,
  );
});
