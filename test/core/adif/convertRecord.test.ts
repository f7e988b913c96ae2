import { convertRecord } from '@core/adif/convertRecord';
import { formatAdifRecord } from '@core/adif/formatAdif';
import { createFields } from '@test/support/logFixtures';

function convertFields(overrides) {
  const fields = { CALL: 'K1ABC', QSO_DATE: '20270108', TIME_ON: '1200', ...overrides };
  const definedFields = Object.entries(fields).filter(([, value]) => value !== null);
  return convertRecord({ fields: Object.fromEntries(definedFields), isDamaged: false });
}

const NOON_MS = Date.UTC(2027, 0, 8, 12);

test.each([
  [{ MODE: 'FT4' }, { mode: 'FT4', extraFields: {} }],
  [
    { MODE: 'mfsk', SUBMODE: 'ft4' },
    { mode: 'FT4', extraFields: {} },
  ],
  [{ SUBMODE: 'FT4' }, { mode: 'FT4' }],
  [{ MODE: 'USB' }, { mode: 'SSB', extraFields: { SUBMODE: 'USB' } }],
  [{ MODE: 'CW', SUBMODE: 'FT4' }, { mode: 'CW' }],
  [{ FREQ: '7.0755' }, { band: '40m', freqMHz: 7.0755 }],
  [{ FREQ: '7,0755' }, { band: '40m', freqMHz: 7.0755 }],
  [{ FREQ: '144' }, { band: '2m', freqMHz: 144 }],
  [{ FREQ: '14074.5', BAND: '20m' }, { freqMHz: 14.0745 }],
  [{ FREQ: 'unknown' }, { freqMHz: null, extraFields: { FREQ: 'unknown' } }],
  [{ BAND: '20M' }, { band: '20m', freqMHz: null }],
  [{ TX_PWR: '0,5' }, { extraFields: { TX_PWR: '0.5' } }],
  [{}, { qsoDateMs: NOON_MS, band: '', mode: '' }],
  [{ TIME_ON: null, TIME_OFF: '120015' }, { qsoDateMs: NOON_MS + 15_000 }],
  [{ QSO_DATE: '2027-01-08', TIME_ON: '12:00' }, { qsoDateMs: NOON_MS }],
  [
    { CALL: 'k1abc', GRIDSQUARE: 'fn42HK12' },
    { call: 'K1ABC', grid: 'FN42hk12' },
  ],
  [{ OPERATOR: 'w9xyz' }, { myCall: 'W9XYZ' }],
  [{ APP_QRZLOG_LOGID: '42' }, { qrzUploaded: true, qrzLogId: '42' }],
])('converts %j to %j', (fields, expected) => {
  expect(convertFields(fields)).toMatchObject(expected);
});

test.each([
  [{ CALL: null }, 'noCallsign'],
  [{ QSO_DATE: null }, 'invalidDate'],
  [{ QSO_DATE: '20270230' }, 'invalidDate'],
  [{ QSO_DATE: '19291231' }, 'invalidDate'],
  [{ QSO_DATE: '01/02/2027' }, 'invalidDate'],
  [{ TIME_ON: '2460' }, 'invalidTime'],
  [{ TIME_ON: null }, 'invalidTime'],
])('rejects %j as %s', (fields, expected) => {
  expect(convertFields(fields)).toBe(expected);
});

test('exports FT4 as MFSK with a submode', () => {
  const text = formatAdifRecord(createFields({ mode: 'FT4' }), '');

  expect(text).toContain('<MODE:4>MFSK <SUBMODE:3>FT4 ');
});

test('exports the fallback callsign for an entry that names no station', () => {
  const text = formatAdifRecord(createFields({ myCall: '' }), 'PA0ABC');

  expect(text).toContain('<STATION_CALLSIGN:6>PA0ABC ');
});
