import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getOffsetFromCenter, MAX_ZOOM, OVERSCAN } from '@core/map/camera';
import { MARKER_SIZE } from '@platform/MapView';
import { createPlatformWithAccount, TEST_CREDENTIALS } from '@test/support/community';
import { openTab, renderApp } from '@test/support/renderApp';
import { createStationDriver } from '@test/support/stationDriver';

const REPORT = {
  receiverCall: 'K5ABC',
  receiverGrid: 'EM10',
  snrDb: -17,
  time: '2027-01-10T12:00:00Z',
};

async function renderMap({ messages = [], profile = {}, MapView = null } = {}) {
  const platform = { ...createPlatformWithAccount(), MapView };
  platform.server.heardReports = [REPORT];
  const app = await renderApp({ platform, profile });
  const station = createStationDriver(platform, { act });
  await station.receiveSlot({ slot: 0, messages });
  await openTab(app.user, 'Map');
  return { ...app, station };
}

async function renderMapWithPresence(messages = []) {
  const app = await renderMap({ messages, profile: { presenceOn: true } });
  await act(() => app.services.account.signIn(TEST_CREDENTIALS));
  await app.advance(0);
  return app;
}

const getPin = name => screen.getByRole('button', { name });

test('shows the callsign, grid, distance, SNR and time of a pin', async () => {
  const { user } = await renderMap({ messages: [{ message: 'CQ K1ABC FN42', snrDb: -8 }] });

  await user.press(getPin('K1ABC, FN42, decoded'));

  expect(screen.getByRole('heading', { name: 'K1ABC' })).toBeOnTheScreen();
  for (const label of ['Grid FN42', /^Distance 1,8\d\d km$/, 'SNR −8 dB', 'UTC 12:00:00']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('answers a current CQ from its pin', async () => {
  const { services, user } = await renderMap({ messages: ['CQ K1ABC FN42'] });
  await user.press(getPin(/^K1ABC/));

  await user.press(screen.getByRole('button', { name: 'Answer CQ' }));

  expect(services.qso.store.getState().qso).toMatchObject({
    partnerCall: 'K1ABC',
    state: 'Replying',
  });
  expect(screen.getByRole('tab', { name: 'Station' })).toBeSelected();
});

test('stops offering a CQ that was not repeated', async () => {
  const { user, advance } = await renderMap({ messages: ['CQ K1ABC FN42'] });
  await user.press(getPin(/^K1ABC/));

  await advance(90_000);

  expect(screen.queryByRole('button', { name: 'Answer CQ' })).toBeNull();
});

test('lists the stations of a cluster in one grid', async () => {
  const { user } = await renderMap({ messages: ['CQ K1ABC FN42', 'CQ W1AW FN42'] });

  await user.press(getPin('2 stations near FN42, decoded'));
  await user.press(screen.getByRole('button', { name: /^W1AW/ }));

  expect(screen.getByRole('heading', { name: 'W1AW' })).toBeOnTheScreen();
});

test('brings distant stations into view by dragging', async () => {
  await renderMap({ messages: ['CQ JA1XYZ PM95'] });
  expect(screen.queryByRole('button', { name: /^JA1XYZ/ })).toBeNull();

  act(() =>
    fireGestureHandler(getByGestureTestId('map-pan'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX: 450 },
      { state: State.END, translationX: 450 },
    ]),
  );

  expect(getPin(/^JA1XYZ/)).toBeOnTheScreen();
});

test('separates a cluster by pinching', async () => {
  await renderMap({ messages: ['CQ K1ABC FN42', 'CQ K2ABC FN31'] });
  const { left, top } = StyleSheet.flatten(getPin(/^2 stations near/).props.style);
  const offset = MARKER_SIZE / 2 - OVERSCAN;
  const focus = { focalX: left + offset, focalY: top + offset };

  act(() =>
    fireGestureHandler(getByGestureTestId('map-pinch'), [
      { state: State.BEGAN, scale: 1, ...focus },
      { state: State.ACTIVE, scale: 1, ...focus },
      { state: State.ACTIVE, scale: 8, ...focus },
      { state: State.END, scale: 8, ...focus },
    ]),
  );

  expect(getPin(/^K1ABC/)).toBeOnTheScreen();
  expect(getPin(/^K2ABC/)).toBeOnTheScreen();
});

test('keeps a pin in our own grid clear of our ring', async () => {
  const MapView = jest.fn(() => null);

  await renderMap({ messages: ['CQ K9AAA EN37', 'CQ K9BBB EN37'], MapView });

  const { camera, markers } = MapView.mock.lastCall[0];
  const [home, pin] = markers.map(marker => getOffsetFromCenter(camera, marker.position));
  expect(Math.hypot(pin.x - home.x, pin.y - home.y)).toBeGreaterThan(20);
});

test('takes the selected station out of its cluster', async () => {
  const { user } = await renderMap({ messages: ['CQ K1ABC FN42', 'CQ W1AW FN42'] });
  await user.press(getPin(/^2 stations near/));

  await user.press(screen.getByRole('button', { name: /^W1AW/ }));

  expect(screen.queryByRole('button', { name: /^2 stations near/ })).toBeNull();
  expect(getPin('K1ABC, FN42, decoded')).toBeOnTheScreen();
});

test('does not zoom out on Zoom in after the system map exceeded MAX_ZOOM', async () => {
  const MapView = jest.fn(() => null);
  const { user } = await renderMap({ MapView });
  const camera = { center: { latitude: 40, longitude: 0 }, zoom: MAX_ZOOM + 3 };
  act(() => MapView.mock.lastCall[0].onCameraChange(camera));

  await user.press(screen.getByRole('button', { name: 'Zoom in' }));

  expect(MapView.mock.lastCall[0].camera.zoom).toBe(camera.zoom);
});

test('hides a layer from its chip', async () => {
  const { user } = await renderMap({ messages: ['CQ K1ABC FN42'] });

  await user.press(screen.getByRole('checkbox', { name: 'Decoded 1' }));

  expect(screen.queryByRole('button', { name: /^K1ABC/ })).toBeNull();
});

test('shows a notice offline and asks the system map for its bundled tiles', async () => {
  const MapView = jest.fn(() => null);
  const { platform } = await renderMap({ MapView });

  act(() => platform.network.setOnline(false));

  expect(screen.getByText('Offline. Showing the built-in map.')).toBeOnTheScreen();
  expect(MapView.mock.lastCall[0].isOffline).toBe(true);
});

test('shows who heard us while presence is on', async () => {
  const { user } = await renderMapWithPresence();

  await user.press(getPin('K5ABC, EM10, heard me'));

  expect(screen.getByRole('checkbox', { name: 'Heard me 1' })).toBeChecked();
  expect(screen.getByText('Heard you at −17 dB, 12:00:00 UTC')).toBeOnTheScreen();
});

test('explains a list that has more stations than the summary counts', async () => {
  const { user } = await renderMapWithPresence(['CQ K1ABC FN42']);

  await user.press(screen.getByRole('button', { name: /^1 station in 1 grid/ }));

  expect(screen.getByRole('heading', { name: '2 stations' })).toBeOnTheScreen();
  expect(screen.getByText('1 decoded, plus 1 that heard you or is online')).toBeOnTheScreen();
});

test('keeps the presence pins with a notice when the server fails', async () => {
  const { platform, advance } = await renderMapWithPresence();

  platform.server.mode = 'refuse';
  await advance(60_000);

  expect(screen.getByText('Reconnecting to Faintwave')).toBeOnTheScreen();
  expect(getPin(/^K5ABC/)).toBeOnTheScreen();
});

test('stays online without live updates while another tab is open', async () => {
  const { platform, user, advance } = await renderMapWithPresence();

  await openTab(user, 'Log');
  await advance(60_000);

  expect(platform.server.sockets.map(socket => socket.isClosed)).toEqual([true]);
  expect(platform.server.getRequests('POST /presence')).toHaveLength(2);
});
