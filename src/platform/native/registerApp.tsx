import type { ComponentType, ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import type { Platform } from '@platform/Platform';

import { name as appName } from '../../../app.json';
import type { BuildSettings } from './BuildSettings';
import { createNativePlatform } from './createNativePlatform';

/** Registers `App` as the root component and supplies it with the phone's platform. */
export function registerApp(App: ComponentType<{ platform: Platform }>): void {
  // Android mounts a new root whenever it recreates the activity; the platform outlives it.
  let platform: Platform | undefined;

  function Root(settings: BuildSettings): ReactElement {
    platform ??= createNativePlatform(settings);
    return <App platform={platform} />;
  }

  AppRegistry.registerComponent(appName, () => Root);
}
