import '../platform/native/support/mockNativeLibraries';

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { activateKeepAwake } from '@sayem314/react-native-keep-awake';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry, AppState, type AppStateStatus } from 'react-native';
import { WebView } from 'react-native-webview';

import type { BuildSettings } from '@platform/native/BuildSettings';

import { audioSystem } from '../platform/native/support/audioApiMock';
import { setDevice } from '../platform/native/support/setDevice';

const isRecording = () => audioSystem.recorders.some(recorder => recorder.isRecording);

/** Starts index.ts. It registers once per module registry, so each system needs its own file. */
export function describeEntryPoint(os: 'ios' | 'android') {
  const appStateListeners = new Set<(status: AppStateStatus) => void>();
  let Root: ComponentType<BuildSettings>;

  beforeAll(() => {
    jest.useFakeTimers();
    setDevice(os);
    // react-native-udp logs every socket operation in development builds.
    jest.spyOn(console, 'log').mockImplementation();
    jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return { remove: () => appStateListeners.delete(listener) };
    });
    const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../index');
    const [, getRoot] = registerComponent.mock.calls.find(([name]) => name === 'Faintwave')!;
    Root = getRoot();
  });

  beforeEach(async () => {
    AppState.currentState = 'active';
    await createAsyncStorage('faintwave').clear();
  });

  const launchApp = () => render(<Root serverUrl="" hasSystemMap={os === 'ios'} />);

  async function launchAndOnboard() {
    const user = userEvent.setup();
    launchApp();
    await user.type(await screen.findByLabelText('Callsign'), 'W9XYZ');
    await user.type(screen.getByLabelText('Grid'), 'EN37');
    await user.press(screen.getByRole('button', { name: 'Continue' }));
    await screen.findByRole('tab', { name: 'Station' });
    await waitFor(() => expect(isRecording()).toBe(true));
    return user;
  }

  test('listens after onboarding, with the decoder mounted and the screen awake', async () => {
    await launchAndOnboard();

    expect(screen.UNSAFE_getAllByType(WebView)).toHaveLength(1);
    expect(activateKeepAwake).toHaveBeenCalled();
  });

  test('opens the log in SQLite', async () => {
    const user = await launchAndOnboard();

    await user.press(screen.getByRole('tab', { name: 'Log' }));

    expect(await screen.findByText(/No contacts yet/)).toBeOnTheScreen();
    expect(SQLiteAdapter).toHaveBeenCalledWith(
      expect.objectContaining({ dbName: 'faintwave', jsi: false }),
    );
  });

  test('skips onboarding on the next launch', async () => {
    await launchAndOnboard();
    screen.unmount();

    launchApp();

    expect(await screen.findByRole('tab', { name: 'Station' })).toBeOnTheScreen();
  });

  test('releases the microphone in the background', async () => {
    await launchAndOnboard();

    AppState.currentState = 'background';
    await act(async () => [...appStateListeners].forEach(listener => listener('background')));

    await waitFor(() => expect(audioSystem.isSessionActive).toBe(false));
    expect(isRecording()).toBe(false);
  });
}
