import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { App } from '@app/index';
import { createTestPlatform } from '@test/support/createTestPlatform';
import { enableTransmit, renderStation } from '@test/support/renderStation';
import { storeProfile } from '@test/support/startServices';

test('a touch anywhere restarts the watchdog', async () => {
  const { station } = await renderStation({ profile: { watchdogMin: 1 } });
  await enableTransmit();
  await station.advance(45_000);

  fireEvent(screen.getByRole('tab', { name: 'Map' }), 'touchStart');
  await station.advance(45_000);

  expect(screen.getByText('Watchdog in 0:15')).toBeOnTheScreen();
});

test('a press without a touch, as from a screen reader, restarts the watchdog', async () => {
  const { station } = await renderStation({ profile: { watchdogMin: 1 } });
  await enableTransmit();
  await station.advance(45_000);

  fireEvent.press(screen.getByRole('radio', { name: 'To me' }));
  await station.advance(45_000);

  expect(screen.getByText('Watchdog in 0:15')).toBeOnTheScreen();
});

test('VoiceOver is told when the watchdog stops TX', async () => {
  const { station, user } = await renderStation({ profile: { watchdogMin: 1 } });
  await enableTransmit();
  await user.press(screen.getByRole('button', { name: 'CQ' }));

  await station.advance(61_000);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'The watchdog stopped TX',
  );
});

describe('after a rendering error during TX', () => {
  async function failWhileTransmitting() {
    let isFailing = false;
    const platform = createTestPlatform({
      IconGlyph: ({ symbolName }) => {
        if (isFailing && symbolName === 'stop.fill') {
          throw new Error('The glyph failed to render');
        }
        return null;
      },
    });
    await storeProfile(platform);
    render(<App platform={platform} />);
    const user = userEvent.setup();
    await user.press(await screen.findByRole('button', { name: 'CQ' }));
    await enableTransmit();
    await act(() => platform.clock.advance(2000));
    expect(platform.audioOutput.isPlaying()).toBe(true);

    isFailing = true;
    await act(() => platform.clock.advance(1000));
    isFailing = false;
    return { platform, user };
  }

  // React logs every error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => {}));
  afterEach(() => jest.restoreAllMocks());

  test('the audio stops', async () => {
    const { platform } = await failWhileTransmitting();

    expect(platform.audioOutput.isPlaying()).toBe(false);
  });

  test('Restart returns to a receiving station with TX off', async () => {
    const { platform, user } = await failWhileTransmitting();

    await user.press(screen.getByRole('button', { name: 'Restart' }));

    expect(await screen.findByRole('switch', { name: 'TX Enable' })).not.toBeChecked();
    expect(platform.audioInput.isCapturing).toBe(true);
  });
});
