import { act, fireEvent, screen } from '@testing-library/react-native';

import { USB_DEVICE } from '@dev/fakes/FakeAudioDevices';
import { createTestPlatform } from '@test/support/createTestPlatform';

import { openSettings } from './openSettings';

const USB_SELECTION = { id: USB_DEVICE.id, name: USB_DEVICE.name };

function openAudio(options = {}) {
  return openSettings(/^Input/, options);
}

test('offers a USB interface as soon as it is connected, and stores the choice', async () => {
  const { user, platform, getProfile } = await openAudio();
  platform.audioDevices.reportsDefaults = false;
  await act(async () => platform.audioDevices.connect());

  const [inputOption] = screen.getAllByRole('radio', { name: /^USB Audio CODEC/ });
  await user.press(inputOption);

  expect(getProfile()).toMatchObject({ inputDevice: USB_SELECTION, outputDevice: null });
  expect(inputOption).toBeChecked();
});

test('shows the route instead of a choice where the system chooses the output', async () => {
  const platform = createTestPlatform();
  platform.audioDevices.canSelectOutput = false;

  await openAudio({ platform });

  expect(screen.getByText(/The system chooses the output/)).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: /Speaker/ })).toBeNull();
});

test('keeps a disconnected device in the list and says what happens without it', async () => {
  await openAudio({ profile: { inputDevice: USB_SELECTION, outputDevice: USB_SELECTION } });

  expect(screen.getByText(/Using the microphone until it returns/)).toBeOnTheScreen();
  expect(screen.getByText(/choose another output to transmit/)).toBeOnTheScreen();
});

test.each([
  ['Level is good', { rmsDbfs: -35 }],
  ['Too quiet', { rmsDbfs: -120 }],
  ['Too loud', { rmsDbfs: -3, isClipping: true }],
])('advises "%s" for %j', async (expectedAdvice, row) => {
  const { platform, advance } = await openAudio();

  for (let rowIndex = 0; rowIndex < 30; rowIndex++) {
    act(() => platform.decoderHost.emitSpectrum(row));
    await advance(160);
  }

  expect(screen.getByText(expectedAdvice)).toBeOnTheScreen();
});

test('links to the system settings when the microphone is denied', async () => {
  const platform = createTestPlatform();
  platform.microphonePermission.promptResult = 'denied';
  const { pressButton } = await openAudio({ platform });

  await pressButton('Open settings');

  expect(platform.microphonePermission.settingsOpenCount).toBe(1);
});

test('sends no test tone while TX is off', async () => {
  const { platform, pressButton, advance } = await openAudio();

  await pressButton('Send test tone');
  await advance(500);

  expect(screen.getByRole('alert', { name: /Allow transmitting/ })).toBeOnTheScreen();
  expect(platform.audioOutput.isPlaying()).toBe(false);
});

test.each(['Stop test tone', 'Halt TX'])('%s silences the test tone', async stopButton => {
  const { platform, pressButton, advance } = await openAudio();
  fireEvent(screen.getByRole('switch', { name: 'Allow transmitting' }), 'valueChange', true);
  await pressButton('Send test tone');
  await advance(500);
  expect(platform.audioOutput.isPlaying()).toBe(true);

  await pressButton(stopButton);

  expect(platform.audioOutput.isPlaying()).toBe(false);
});

test('stores the TX level and the VOX lead tone', async () => {
  const { pressButton, getProfile } = await openAudio();

  await pressButton('Decrease TX level');
  await pressButton('Increase VOX lead tone');

  expect(getProfile()).toMatchObject({ txLevelPercent: 45, voxLeadMs: 50 });
});
