import { screen } from '@testing-library/react-native';

import { renderLog, selectMenuItem } from '@test/support/logScreen';

test('offers only "All" for an export in the free tier', async () => {
  const { user } = await renderLog();

  await selectMenuItem(user, 'Export ADIF');

  expect(await screen.findByRole('radio', { name: 'All' })).toBeChecked();
  expect(screen.getAllByRole('radio')).toHaveLength(1);
});

test('shows the upgrade screen for a QRZ upload in the free tier', async () => {
  const { user } = await renderLog();

  await selectMenuItem(user, 'Upload to QRZ');

  expect(await screen.findByRole('button', { name: 'Buy for €19.99' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Faintwave Pro' })).toBeOnTheScreen();
});
