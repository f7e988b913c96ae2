import { screen } from '@testing-library/react-native';

import { openTab, renderApp } from '@test/support/renderApp';

/** Renders the app on the Settings list, or on the page that the row named `rowName` opens. */
export async function openSettings(rowName = null, options = {}) {
  const app = await renderApp(options);
  const pressButton = name => app.user.press(screen.getByRole('button', { name }));
  await openTab(app.user, 'Settings');
  if (rowName) {
    await pressButton(rowName);
  }
  return { ...app, pressButton, getProfile: () => app.services.profile.getProfile() };
}
