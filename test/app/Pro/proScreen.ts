import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, renderApp } from '@test/support/renderApp';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function turnOnSwitch(name) {
  await act(async () => fireEvent(screen.getByRole('switch', { name }), 'valueChange', true));
}

/** Renders the app with Pro, on the Settings list. */
export async function renderProSettings(options = {}) {
  const app = await renderApp(options);
  await act(() => app.services.purchase.buyPro());
  await openTab(app.user, 'Settings');
  return app;
}
