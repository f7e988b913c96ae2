import { screen } from '@testing-library/react-native';

import { createTestPlatform } from '@test/support/createTestPlatform';
import { renderStation } from '@test/support/renderStation';

async function enterCustomDial(user, text) {
  await user.press(screen.getByRole('button', { name: /^Band:/ }));
  await user.paste(screen.getByLabelText('Another frequency, in MHz'), text);
  await user.press(screen.getByRole('button', { name: 'Use' }));
}

test('the band picker sets the dial frequency', async () => {
  const { user } = await renderStation();

  await user.press(screen.getByRole('button', { name: /^Band:/ }));
  await user.press(screen.getByRole('radio', { name: /^40 m/ }));

  expect(screen.getByRole('button', { name: 'Band: 40 m, 7.074 MHz' })).toBeVisible();
});

test('accepts a custom frequency with a decimal comma', async () => {
  const { user } = await renderStation();

  await enterCustomDial(user, '14,09');

  expect(await screen.findByRole('button', { name: 'Band: 20 m, 14.090 MHz' })).toBeVisible();
});

test('rejects a custom frequency outside the amateur bands', async () => {
  const { user } = await renderStation();

  await enterCustomDial(user, '15.5');

  expect(await screen.findByText('Use a frequency inside an amateur band.')).toBeVisible();
});

test('asks the operator to retune after a switch to FT4', async () => {
  const { user } = await renderStation();

  await user.press(screen.getByRole('radio', { name: 'FT4' }));

  expect(screen.getByText('Tune your radio to 14.080 MHz')).toBeVisible();
});

test('shows the parity and the time left in the slot', async () => {
  const { station } = await renderStation();

  await station.advanceToSlot(1, 8000);

  expect(screen.getByText('Receiving · Odd')).toBeVisible();
  expect(screen.getByText('7 s')).toBeVisible();
});

test('warns about a clock that is 1.8 s fast', async () => {
  const platform = createTestPlatform();
  platform.udpClient.offsetMs = -1800;

  await renderStation({ platform });

  expect(await screen.findByText('Your clock is 1.8 s fast')).toBeVisible();
});
