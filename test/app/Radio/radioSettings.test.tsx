import { act, fireEvent, screen } from '@testing-library/react-native';

import { PRO_ENTITLEMENT } from '../../support/proEntitlement';
import { createDesktopTestPlatform, EXCHANGE_MS } from '../../support/radio';
import { openTab, renderApp } from '../../support/renderApp';

const FEATURE_TITLES = ['Icom radio control', 'Band hopping', 'System audio'];

async function openSettings({ isPro = true } = {}) {
  const desktop = createDesktopTestPlatform();
  const app = await renderApp({ platform: desktop.platform });
  if (isPro) {
    await act(() => app.services.entitlement.applyEntitlement(PRO_ENTITLEMENT));
  }
  await openTab(app.user, 'Settings');
  const pressButton = name => app.user.press(screen.getByRole('button', { name }));
  return { ...desktop, ...app, pressButton };
}

async function connectRadio({ advance, pressButton, user }, durationMs = EXCHANGE_MS) {
  await pressButton(/Icom radio control/);
  await pressButton('Test connection');
  await user.press(await screen.findByRole('radio', { name: /ttyUSB0/ }));
  await advance(durationMs);
}

test('a phone shows no desktop feature', async () => {
  const { user } = await renderApp();

  await openTab(user, 'Settings');

  FEATURE_TITLES.forEach(title => expect(screen.queryByText(title)).toBeNull());
});

test('a locked row opens the upgrade screen, which lists the desktop features', async () => {
  const { advance, pressButton } = await openSettings({ isPro: false });

  await pressButton(/Band hopping/);
  await advance(1000);

  expect(screen.getByRole('button', { name: /^Buy for/ })).toBeOnTheScreen();
  FEATURE_TITLES.forEach(title => expect(screen.getByText(title)).toBeOnTheScreen());
});

test('the connection test shows the frequency and mode', async () => {
  await connectRadio(await openSettings());

  expect(screen.getByText('14.074 MHz · USB-D')).toBeOnTheScreen();
});

test('a silent radio is reported, and connects once its address is saved', async () => {
  const app = await openSettings();
  app.icom.address = 0xa4;
  await connectRadio(app, 2000);
  expect(screen.getByText('The radio does not answer')).toBeOnTheScreen();

  await app.user.paste(screen.getByLabelText('CI-V address'), 'a4h');
  await app.pressButton('Save address');
  await app.advance(EXCHANGE_MS);

  expect(screen.getByText('Connected to the IC-7300')).toBeOnTheScreen();
});

test('an invalid address is refused beside its field', async () => {
  const { pressButton, services, user } = await openSettings();
  await pressButton(/Icom radio control/);

  await user.paste(screen.getByLabelText('CI-V address'), 'FE');
  await pressButton('Save address');

  expect(screen.getByText(/from 01 to DF/)).toBeOnTheScreen();
  expect(services.radioSettings.getSettings().address).toBe(0x94);
});

test('a radio in plain USB is put into USB-D on request', async () => {
  const app = await openSettings();
  app.icom.isDataMode = false;
  await connectRadio(app);

  await app.pressButton('Set USB-D');
  await app.advance(EXCHANGE_MS);

  expect(app.icom.isDataMode).toBe(true);
});

test('the system audio switch selects the loopback', async () => {
  const { advance, loopbackInput } = await openSettings();

  fireEvent(screen.getByRole('switch', { name: 'System audio' }), 'valueChange', true);
  await advance(0);

  expect(loopbackInput.isCapturing).toBe(true);
});

test('a cable pulled on air is reported on the open tab', async () => {
  const app = await openSettings();
  await connectRadio(app);
  await openTab(app.user, 'Log');
  await act(async () => {
    app.services.transmit.setEnabled(true);
    app.services.transmit.startTestTone();
  });
  await app.advance(1000);

  app.serial.setPluggedIn(false);
  await app.advance(EXCHANGE_MS);

  expect(screen.getByText('Your radio may still be transmitting')).toBeOnTheScreen();
});
