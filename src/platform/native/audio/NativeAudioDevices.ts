import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { AudioDeviceEvent, AudioDevices, AudioRoutes } from '@platform/Audio';
import type { CancelTimer, Clock } from '@platform/Clock';

import { readRoutes } from './deviceList';

export const ROUTE_POLL_INTERVAL_MS = 1000;

export class NativeAudioDevices implements AudioDevices {
  constructor(private readonly clock: Clock) {}

  getRoutes(): Promise<AudioRoutes> {
    return readRoutes();
  }

  subscribe(listener: (event: AudioDeviceEvent) => void): Unsubscribe {
    const interruptions = AudioManager.addSystemEventListener('interruption', ({ type }) =>
      listener(type === 'began' ? 'interruptionBegan' : 'interruptionEnded'),
    );
    const stopWatching = this.watchDeviceList(() => listener('routesChanged'));
    return () => {
      interruptions.remove();
      stopWatching();
    };
  }

  /**
   * Compares the lists, because iOS also reports the app's own session changes, and a listener
   * that restarts audio on those would loop.
   */
  private watchDeviceList(onChange: () => void): Unsubscribe {
    let isWatching = true;
    let previousList: string | null = null;
    const compareLists = async (): Promise<void> => {
      // The system's ids reveal a device that was reconnected between two polls.
      const list = JSON.stringify(await AudioManager.getDevicesInfo());
      const hasChanged = previousList !== null && list !== previousList;
      previousList = list;
      if (hasChanged && isWatching) {
        onChange();
      }
    };
    const check = (): void => void compareLists();

    check();
    const stopChecking = Platform.OS === 'ios' ? subscribeToRouteChanges(check) : this.poll(check);
    return () => {
      isWatching = false;
      stopChecking();
    };
  }

  /** The library emits no route events on Android. */
  private poll(callback: () => void): CancelTimer {
    const runAndReschedule = (): void => {
      cancelTimer = this.clock.startTimer(runAndReschedule, ROUTE_POLL_INTERVAL_MS);
      callback();
    };
    let cancelTimer = this.clock.startTimer(runAndReschedule, ROUTE_POLL_INTERVAL_MS);
    return () => cancelTimer();
  }
}

function subscribeToRouteChanges(listener: () => void): Unsubscribe {
  const subscription = AudioManager.addSystemEventListener('routeChange', listener);
  return () => subscription.remove();
}
