import { act, screen } from '@testing-library/react-native';

import { createFields } from './logFixtures';
import { openTab, renderApp } from './renderApp';

/** Renders the app on the Log tab, with one entry for each set of field overrides. */
export async function renderLog(entries = [], options = {}) {
  const app = await renderApp(options);
  for (const [index, overrides] of entries.entries()) {
    await act(() => app.services.logbook.addContact(`id${index}`, createFields(overrides)));
  }
  await openTab(app.user, 'Log');
  await screen.findByLabelText('Search the log');
  return app;
}

export async function selectMenuItem(user, title) {
  await user.press(screen.getByRole('button', { name: 'Log menu' }));
  await user.press(screen.getByRole('button', { name: new RegExp(`^${title}`) }));
}

export function findEntryRow(call) {
  return screen.findByRole('button', { name: new RegExp(`^${call},`) });
}
