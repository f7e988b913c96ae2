import { act, screen } from '@testing-library/react-native';

import { renderLog, selectMenuItem } from '@test/support/logScreen';
import { QRZ_API_KEY } from '@test/support/pro';

import { pressButton } from './proScreen';

const CONTACTS = [
  { call: 'K1ABC', band: '20m', qsoDateMs: Date.UTC(2026, 5, 27, 23, 59, 59) },
  { call: 'G4ABC', band: '40m', qsoDateMs: Date.UTC(2026, 5, 28), qrzUploaded: true },
  { call: 'JA1XYZ', band: '20m', qsoDateMs: Date.UTC(2027, 0, 10, 11) },
];

async function openMenuItem(title) {
  const app = await renderLog(CONTACTS);
  await act(async () => {
    await app.services.purchase.buyPro();
    await app.services.qrzKey.saveKey(QRZ_API_KEY);
  });
  await selectMenuItem(app.user, title);
  return app;
}

describe('export scopes', () => {
  async function selectOption(user, name) {
    await user.press(await screen.findByRole('radio', { name }));
  }

  async function exportCalls({ user, platform }) {
    await pressButton(user, 'Export');
    await screen.findByText('Export finished');
    return platform.fileStore.sharedFiles[0].text.match(/(?<=<CALL:\d+>)\S+/g);
  }

  test('exports a date range to the end of its last day', async () => {
    const app = await openMenuItem('Export ADIF');
    await selectOption(app.user, /^Date range/);

    await app.user.paste(screen.getByLabelText('First day (UTC)'), '2026-01-01');
    await app.user.paste(screen.getByLabelText('Last day (UTC)'), '2026-06-27');

    expect(await exportCalls(app)).toEqual(['K1ABC']);
  });

  test('blocks the export while the days are in the wrong order', async () => {
    const { user } = await openMenuItem('Export ADIF');
    await selectOption(user, /^Date range/);

    await user.paste(screen.getByLabelText('First day (UTC)'), '2027-02-01');

    expect(await screen.findByText('This is before the first day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Export' })).toBeDisabled();
  });

  test('counts and exports the selected band', async () => {
    const app = await openMenuItem('Export ADIF');
    await selectOption(app.user, 'Band');

    await selectOption(app.user, '40 m');

    expect(
      await screen.findByRole('radio', { name: '1 contact', checked: true }),
    ).toHaveTextContent(/^Band/);
    expect(await exportCalls(app)).toEqual(['G4ABC']);
  });

  test('follows the log in the count of entries not yet uploaded', async () => {
    const app = await openMenuItem('Export ADIF');
    await selectOption(app.user, 'Not yet uploaded');

    await act(() => app.services.logbook.updateEntry('id0', { qrzUploaded: true }));

    expect(
      await screen.findByRole('radio', { name: '1 contact', checked: true }),
    ).toHaveTextContent(/^Not yet uploaded/);
    expect(await exportCalls(app)).toEqual(['JA1XYZ']);
  });
});

describe('QRZ upload', () => {
  test('shows progress, and resumes after Cancel', async () => {
    const { user, platform, advance } = await openMenuItem('Upload to QRZ');
    platform.qrzClient.delayMs = 1000;
    await pressButton(user, 'Upload');
    await screen.findByText('0 of 2');
    await advance(1000);
    await screen.findByText('1 of 2');

    await pressButton(user, 'Cancel');
    platform.qrzClient.delayMs = 0;
    await pressButton(user, 'Resume');

    expect(await screen.findByText('Upload finished')).toBeOnTheScreen();
    expect(platform.qrzClient.records).toHaveLength(2);
  });

  test('explains a refused entry', async () => {
    const { user, platform } = await openMenuItem('Upload to QRZ');
    platform.qrzClient.findRefusal = call =>
      call === 'K1ABC' ? { reason: 'outsideDateRange', detail: '' } : null;

    await pressButton(user, 'Upload');

    expect(await screen.findByText('Outside the logbook’s dates')).toBeOnTheScreen();
    expect(screen.getByText('2026-06-27 23:59 · 20 m · FT8 · as W9XYZ')).toBeOnTheScreen();
  });
});
