import { act, fireEvent, screen } from '@testing-library/react-native';

import { createTestPlatform } from '@test/support/createTestPlatform';
import { createStationDriver } from '@test/support/stationDriver';

import { openSettings } from './openSettings';

function openClock(timeServerOptions = {}, profile = {}) {
  const platform = createTestPlatform();
  Object.assign(platform.udpClient, timeServerOptions);
  return openSettings(/^Clock/, { platform, profile });
}

test.each([
  [-1800, 'Your clock is 1.8 s fast'],
  [800, 'Your clock is 0.8 s slow'],
  [0, 'Your clock is on time'],
])('describes a network offset of %i ms', async (offsetMs, expected) => {
  await openClock({ offsetMs });

  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.getByText('Slots follow network time')).toBeOnTheScreen();
});

test('shows the clock as unchecked until a check succeeds', async () => {
  const { platform, pressButton, advance } = await openClock({ isReachable: false });
  expect(screen.getByText('Your clock is unchecked')).toBeOnTheScreen();
  platform.udpClient.isReachable = true;

  await pressButton('Check now');
  await advance(15_000);

  expect(screen.getByText('Your clock is on time')).toBeOnTheScreen();
});

test('corrects the clock from the median time offset of five stations', async () => {
  const { platform, pressButton, getProfile } = await openClock({ isReachable: false });
  const messages = [...'ABCDE'].map(letter => ({ message: `CQ K1AB${letter} FN42`, dtSec: 1.4 }));
  await createStationDriver(platform, { act }).receiveSlot({ messages });

  await pressButton('Correct from decodes');

  expect(getProfile().manualClockOffsetMs).toBe(-1400);
});

test('starts the manual correction from the offset in use', async () => {
  const { pressButton, getProfile } = await openClock({ offsetMs: 800 });

  await act(async () =>
    fireEvent(screen.getByRole('switch', { name: 'Manual correction' }), 'valueChange', true),
  );
  await pressButton('Adjust by −0.1 s');

  expect(getProfile().manualClockOffsetMs).toBe(700);
});

test('offers network time when the manual correction is far from it', async () => {
  const { pressButton, getProfile } = await openClock({}, { manualClockOffsetMs: 15_000 });
  expect(screen.getByRole('button', { name: 'Adjust by +1.0 s' })).toBeDisabled();

  await pressButton('Use network');

  expect(getProfile().manualClockOffsetMs).toBeNull();
});

test('checks the time with a newly saved time server', async () => {
  const { user, platform, pressButton, advance } = await openClock();
  await pressButton(/^Time server/);

  await user.type(screen.getByLabelText('NTP server'), 'GPS.test');
  await pressButton('Save');
  await advance(15_000);

  expect(platform.udpClient.requestedHosts.at(-1)).toBe('gps.test');
});
