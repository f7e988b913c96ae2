import {
  convertFieldsToForm,
  convertFormToFields,
  createEntryFormSchema,
  getFrequencyForBand,
} from '@core/log/entryForm';
import { createFields, NOW_MS } from '@test/support/logFixtures';

const VALUES = convertFieldsToForm(createFields());

function listInvalidFields(values, storedValues = null) {
  const result = createEntryFormSchema(storedValues, () => NOW_MS).safeParse(values);
  return result.error?.issues.map(issue => issue.path[0]) ?? [];
}

function editFields(original, changes) {
  return convertFormToFields({ ...convertFieldsToForm(original), ...changes }, original);
}

test.each([
  ['call', ''],
  ['call', 'K1 ABC'],
  ['grid', 'ZZ99'],
  ['date', '2027-02-30'],
  ['date', '2030-01-01'],
  ['time', '25:00'],
  ['freqMHz', '7.074'],
  ['freqMHz', '14074'],
  ['mode', ''],
  ['parkReference', 'US1'],
])('rejects %s "%s"', (name, value) => {
  expect(listInvalidFields({ ...VALUES, [name]: value })).toEqual([name]);
});

test('accepts lower case, a decimal comma and empty optional fields', () => {
  const changes = { call: 'pj4/k1abc ', grid: '', freqMHz: '14,074', time: '9:05', rstSent: '' };

  expect(listInvalidFields({ ...VALUES, ...changes })).toEqual([]);
});

test('accepts an unusual stored value that was not changed', () => {
  const stored = { ...VALUES, grid: 'FN42hk12', myCall: '', freqMHz: '27.555' };

  expect(listInvalidFields({ ...stored, comment: 'Edited' }, stored)).toEqual([]);
});

test('changes only the edited field', () => {
  const original = createFields({
    qsoDateMs: NOW_MS + 7500,
    mode: 'SSB',
    extraFields: { NAME: 'Ann', SUBMODE: 'USB', MY_SIG: 'WWFF', MY_SIG_INFO: 'KFF-0001' },
  });

  expect(editFields(original, { comment: 'Edited' })).toEqual({ ...original, comment: 'Edited' });
});

test('drops the submode when the mode changes', () => {
  const original = createFields({ mode: 'SSB', extraFields: { NAME: 'Ann', SUBMODE: 'USB' } });

  expect(editFields(original, { mode: 'cw' }).extraFields).toEqual({ NAME: 'Ann' });
});

test('drops the entity fields when the callsign moves to another DXCC entity', () => {
  const extraFields = { NAME: 'Ann', DXCC: '291', COUNTRY: 'United States', CQZ: '5' };
  const original = createFields({ call: 'K1ABC', extraFields });

  expect(editFields(original, { call: 'G1ABC' }).extraFields).toEqual({ NAME: 'Ann' });
});

test('keeps the entity fields when the callsign stays in its DXCC entity', () => {
  const original = createFields({ call: 'K1ABC', extraFields: { DXCC: '291' } });

  expect(editFields(original, { call: 'K1ABD' }).extraFields).toEqual({ DXCC: '291' });
});

test.each([
  [{ date: '2026-06-28' }, { TIME_OFF: '120100' }],
  [{ time: '14:00' }, {}],
])('drops the end fields that the change %j contradicts', (changes, expected) => {
  const original = createFields({
    qsoDateMs: Date.UTC(2026, 5, 27, 12),
    extraFields: { QSO_DATE_OFF: '20260627', TIME_OFF: '120100' },
  });

  expect(editFields(original, changes).extraFields).toEqual(expected);
});

test('stores a park as MY_SIG and MY_SIG_INFO', () => {
  expect(editFields(createFields(), { parkReference: 'us-0001' }).extraFields).toEqual({
    MY_SIG: 'POTA',
    MY_SIG_INFO: 'US-0001',
  });
});

test.each([
  ['FT8', '20m', '14.0755'],
  ['FT8', '40m', '7.074'],
  ['SSB', '40m', ''],
])('gives %s on %s the frequency "%s"', (mode, band, expected) => {
  expect(getFrequencyForBand({ ...VALUES, mode }, band)).toBe(expected);
});
