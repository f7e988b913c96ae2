import { act, screen } from '@testing-library/react-native';

import { openTab, renderApp } from '@test/support/renderApp';
import { createStationDriver } from '@test/support/stationDriver';

async function renderFreshInstall() {
  const app = await renderApp({ isOnboarded: false });
  await app.user.type(screen.getByLabelText('Callsign'), 'W9XYZ');
  await app.user.type(screen.getByLabelText('Grid'), 'EN37');
  await app.user.press(screen.getByRole('button', { name: 'Continue' }));
  await screen.findByRole('tab', { name: 'Map' });
  return app;
}

test('has no presence layers and the presence toggle off after a fresh install', async () => {
  const { user } = await renderFreshInstall();

  await openTab(user, 'Map');

  expect(screen.getByRole('checkbox', { name: 'Decoded 0' })).toBeOnTheScreen();
  expect(screen.queryByRole('checkbox', { name: /Heard me|Online/ })).toBeNull();
  await openTab(user, 'Settings');
  expect(screen.getByRole('switch', { name: 'Presence' })).not.toBeChecked();
  expect(screen.getByRole('switch', { name: 'PSK Reporter' })).not.toBeChecked();
});

test('makes no request to the server with default settings', async () => {
  const { platform, services, user, advance } = await renderFreshInstall();
  const station = createStationDriver(platform, { act });

  await act(async () => services.tuning.confirmDial());
  await station.receiveSlot({ slot: 2, messages: ['CQ K1ABC FN42'] });
  for (const tab of ['Waterfall', 'Log', 'Map', 'Settings']) {
    await openTab(user, tab);
  }
  act(() => platform.network.setOnline(false));
  act(() => platform.network.setOnline(true));
  await advance(6 * 60_000);

  expect(platform.server.requests).toEqual([]);
});
