import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openTab, renderApp } from '@test/support/renderApp';
import { createStationDriver } from '@test/support/stationDriver';

/** One point is 10 Hz. */
const LAYOUT = { x: 0, y: 0, width: 300, height: 500 };

async function openWaterfall(options = {}) {
  const app = await renderApp(options);
  await openTab(app.user, 'Waterfall');
  fireEvent(screen.getByTestId('waterfall'), 'layout', { nativeEvent: { layout: LAYOUT } });
  return app;
}

async function fireGesture(testId, x) {
  const events = [State.BEGAN, State.ACTIVE, State.END].map(state => ({ state, x }));
  await act(async () => fireGestureHandler(getByGestureTestId(testId), events));
}

test.each([
  [120, 1200],
  [5, 200],
  [299, 2900],
])('a tap at x = %i sets the transmit frequency to %i Hz', async (x, expectedHz) => {
  await openWaterfall();

  await fireGesture('waterfall-tap', x);

  expect(
    screen.getByRole('img', { name: `Waterfall. Receive 1500 Hz, transmit ${expectedHz} Hz` }),
  ).toBeOnTheScreen();
});

test('a long press sets the receive frequency', async () => {
  const { services } = await openWaterfall();

  await fireGesture('waterfall-long-press', 10);

  expect(services.profile.getProfile()).toMatchObject({ rxFreqHz: 100, txFreqHz: 1500 });
});

test('the step button stops at the end of the transmit range', async () => {
  const { user } = await openWaterfall({ profile: { txFreqHz: 2895 } });

  await user.press(screen.getByRole('button', { name: 'Increase transmit frequency' }));

  expect(screen.getByText('2900 Hz')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Increase transmit frequency' })).toBeDisabled();
});

test('stores a change of contrast', async () => {
  const { user, services } = await openWaterfall();

  await user.press(screen.getByRole('button', { name: 'Contrast and receive frequency' }));
  await user.press(screen.getByRole('button', { name: 'Increase contrast' }));

  expect(services.profile.getProfile().waterfallContrast).toBe(6);
});

test('Find clear asks for a slot of listening when it has none', async () => {
  const { user } = await openWaterfall();

  await user.press(screen.getByRole('button', { name: 'Find clear' }));

  expect(screen.getByText('Listen to one whole even slot, then try again.')).toBeOnTheScreen();
});

test('removes the result of Find clear when the transmit frequency changes', async () => {
  const { user } = await openWaterfall();
  await user.press(screen.getByRole('button', { name: 'Find clear' }));

  await fireGesture('waterfall-tap', 120);

  expect(screen.getByText(/^Tap to set transmit/)).toBeOnTheScreen();
});

test('labels a slot with its time and a decoded station with its callsign', async () => {
  const { platform } = await openWaterfall();
  act(() => Array.from({ length: 80 }).forEach(() => platform.decoderHost.emitSpectrum()));

  await createStationDriver(platform, { act }).deliverDecodes(0, ['CQ K1ABC FN42']);

  expect(screen.getByTestId('waterfall')).toHaveTextContent(/12:00:00.*CQ K1ABC/);
  expect(screen.queryByText('Waiting for audio')).toBeNull();
});

test('explains an interruption and offers to listen again', async () => {
  const { user, platform } = await openWaterfall();

  await act(async () => platform.audioDevices.emit('interruptionBegan'));
  await user.press(screen.getByRole('button', { name: 'Listen' }));

  expect(screen.queryByText('Another app is using the audio')).toBeNull();
});
