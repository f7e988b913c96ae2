import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

import type { WakeLock } from '@platform/WakeLock';

export const nativeWakeLock: WakeLock = {
  setActive: isActive => (isActive ? activateKeepAwake() : deactivateKeepAwake()),
};
