import type { MicrophonePermission } from '@platform/MicrophonePermission';

import { FakeAppLifecycle } from '../fakes/FakeAppLifecycle';
import { FakeMicrophonePermission } from '../fakes/FakeMicrophonePermission';
import { createOptions } from '../panel/DevControls';
import type { HostPlatform, StandIns } from './StandIns';

export function createDeviceStandIns(
  host: HostPlatform,
): StandIns<'lifecycle' | 'microphonePermission' | 'databaseDriver'> {
  const lifecycle = new FakeAppLifecycle();
  host.lifecycle.subscribe(state => lifecycle.setState(state));

  const deniedPermission = new FakeMicrophonePermission();
  deniedPermission.status = 'denied';
  let permission: MicrophonePermission = host.microphonePermission;
  let isStorageFull = false;

  /** The app reads the permission when it returns from the system settings. */
  function selectPermission(selected: MicrophonePermission): void {
    permission = selected;
    lifecycle.setState('background');
    lifecycle.setState('foreground');
  }

  return {
    members: {
      lifecycle,
      microphonePermission: {
        getStatus: () => permission.getStatus(),
        request: () => permission.request(),
        openSystemSettings: () => permission.openSystemSettings(),
      },
      databaseDriver: {
        createAdapter: options => host.databaseDriver.createAdapter(options),
        flush: () =>
          isStorageFull
            ? Promise.reject(new Error('The storage is full'))
            : host.databaseDriver.flush(),
      },
    },
    controls: [
      {
        id: 'permission',
        label: 'Microphone permission',
        options: createOptions(
          { granted: host.microphonePermission, denied: deniedPermission },
          selectPermission,
        ),
      },
      {
        id: 'lifecycle',
        label: 'App',
        options: createOptions(
          { foreground: 'foreground', background: 'background' } as const,
          state => lifecycle.setState(state),
        ),
      },
      {
        id: 'storage',
        label: 'Log storage',
        options: createOptions({ working: false, full: true }, isFull => (isStorageFull = isFull)),
      },
    ],
  };
}
