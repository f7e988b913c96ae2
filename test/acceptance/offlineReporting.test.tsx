import { act, screen } from '@testing-library/react-native';

import {
  createCqMessages,
  createPlatformWithAccount,
  TEST_CREDENTIALS,
} from '@test/support/community';
import { openTab, renderApp } from '@test/support/renderApp';
import { createStationDriver } from '@test/support/stationDriver';

test('sends 10 spots that were decoded offline in one batch after reconnecting', async () => {
  const platform = createPlatformWithAccount();
  const { services, user, advance } = await renderApp({
    platform,
    profile: { pskReportingOn: true },
  });
  const station = createStationDriver(platform, { act });
  await act(() => services.account.signIn(TEST_CREDENTIALS));
  act(() => platform.network.setOnline(false));
  await openTab(user, 'Settings');
  await station.receiveSlot({ messages: createCqMessages(6) });
  await station.receiveSlot({ messages: createCqMessages(4, 6) });
  await advance(30_000);
  expect(screen.getByText('10 spots queued')).toBeOnTheScreen();
  expect(platform.server.getRequests('POST /spots')).toEqual([]);

  act(() => platform.network.setOnline(true));
  await advance(0);

  expect(platform.server.batches.map(batch => batch.spots.length)).toEqual([10]);
  expect(screen.getByText('0 spots queued')).toBeOnTheScreen();
  expect(screen.getByText('Last sent 10 Jan 12:00 UTC: 10 spots')).toBeOnTheScreen();
});
