import { screen } from '@testing-library/react-native';

import { openTab, renderApp } from '@test/support/renderApp';

test('onboarding leads to Station and an empty log', async () => {
  const { user } = await renderApp({ isOnboarded: false });

  await user.type(screen.getByLabelText('Callsign'), 'PA0ABC');
  await user.type(screen.getByLabelText('Grid'), 'JO22');
  await user.press(screen.getByRole('button', { name: 'Continue' }));

  expect(await screen.findByText('Listening — decodes appear after the slot ends.')).toBeVisible();
  await openTab(user, 'Log');
  expect(await screen.findByText('No contacts yet.')).toBeVisible();
});
