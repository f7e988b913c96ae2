import { act, screen } from '@testing-library/react-native';

import { enableTransmit, renderStation } from '@test/support/renderStation';

test('the background turns the microphone off and stops TX', async () => {
  const { platform, station, user } = await renderStation();
  await enableTransmit();
  await user.press(screen.getByRole('button', { name: 'CQ' }));
  await station.advanceToSlot(0, 5000);
  expect(platform.audioOutput.isPlaying()).toBe(true);
  expect(screen.getByLabelText('Microphone on')).toBeVisible();

  await act(async () => platform.lifecycle.setState('background'));

  expect(platform.audioOutput.isPlaying()).toBe(false);
  expect(platform.audioInput.isCapturing).toBe(false);
  expect(screen.getByLabelText('Microphone off')).toBeVisible();
});
