import './support/mockNativeLibraries';

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { render, screen } from '@testing-library/react-native';
import { processColor } from 'react-native';

import { migrations, schema } from '@database/schema';
import { MaterialGlyph } from '@platform/MaterialGlyph';
import { createNativePlatform } from '@platform/native/createNativePlatform';
import { SymbolGlyph } from '@platform/native/SymbolGlyph';

import { setDevice } from './support/setDevice';

const SETTINGS = { serverUrl: '', hasSystemMap: true };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'time.apple.com', SymbolGlyph],
  ['android', 'time.android.com', MaterialGlyph],
] as const)("on %s, uses the vendor's time server and icons", (os, defaultNtpHost, IconGlyph) => {
  setDevice(os);

  expect(createNativePlatform(SETTINGS)).toMatchObject({
    deviceKind: os,
    defaultNtpHost,
    IconGlyph,
  });
});

test.each([
  ['', null],
  ['https://api.example.org', 'https://api.example.org'],
  ['https://api.example.org/ ', 'https://api.example.org'],
])('reads the server setting "%s" as %s', (serverUrl, expected) => {
  expect(createNativePlatform({ ...SETTINGS, serverUrl }).server.baseUrl).toBe(expected);
});

test('offers no system map in a build without a Maps key', () => {
  expect(createNativePlatform({ ...SETTINGS, hasSystemMap: false }).MapView).toBeNull();
});

test('opens a replacement database under its own name', () => {
  const { databaseDriver } = createNativePlatform(SETTINGS);

  databaseDriver.createAdapter({ nameSuffix: '-1', schema, migrations, onSetUpError: jest.fn() });

  expect(SQLiteAdapter).toHaveBeenLastCalledWith(
    expect.objectContaining({ dbName: 'faintwave-1' }),
  );
});

test('gives an SF Symbol its name, colour and layout size', () => {
  render(<SymbolGlyph symbolName="mic" materialName="microphone" size={20} color="#007053" />);

  expect(screen.toJSON()).toMatchObject({
    props: {
      systemName: 'mic',
      iconColor: processColor('#007053'),
      style: { width: 20, height: 20 },
    },
  });
});
