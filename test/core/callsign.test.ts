import { isValidCallsign } from '@core/callsign';
import { findCountry } from '@core/country';

test.each(['K1ABC', '9A1A', '3DA0XYZ', 'PJ4/K1ABC', 'G4ABC/P', 'YW18FIFA'])(
  'accepts the callsign %s',
  callsign => expect(isValidCallsign(callsign)).toBe(true),
);

test.each(['', 'HELLO', 'FN42', 'RR73', 'K1 ABC', 'K1ABC/', 'PJ4/K1ABC/QRP'])(
  'rejects the callsign "%s"',
  callsign => expect(isValidCallsign(callsign)).toBe(false),
);

test('a compound callsign counts for the entity of its prefix', () => {
  expect(findCountry('PJ4/K1ABC')).toEqual({ dxccCode: 520, name: 'Bonaire' });
});

test('a maritime mobile station counts for no entity', () => {
  expect(findCountry('K1ABC/MM')).toBeNull();
});
