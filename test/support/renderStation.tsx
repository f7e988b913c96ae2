import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from './renderApp';
import { createStationDriver } from './stationDriver';

/** Renders the app on Station, with a driver that plays the band. */
export async function renderStation(options = {}) {
  const app = await renderApp(options);
  return { ...app, station: createStationDriver(app.platform, { act }) };
}

export async function enableTransmit() {
  const toggle = screen.getByRole('switch', { name: 'TX Enable' });
  await act(async () => fireEvent(toggle, 'valueChange', true));
}

export function getDecodeRow(message) {
  return screen.getByRole('button', { name: new RegExp(`^${message},`) });
}
