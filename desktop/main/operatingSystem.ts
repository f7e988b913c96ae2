import { powerSaveBlocker, safeStorage, shell, systemPreferences } from 'electron';

import type { MicrophonePermission, PermissionStatus } from '@platform/MicrophonePermission';
import type { WakeLock } from '@platform/WakeLock';

const isMac = process.platform === 'darwin';
const isWindows = process.platform === 'win32';
const isLinux = !isMac && !isWindows;

const NTP_HOSTS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'time.apple.com',
  win32: 'time.windows.com',
};
const MICROPHONE_SETTINGS_URL = isMac
  ? 'x-apple.systempreferences:com.apple.preference.security?Privacy_Microphone'
  : 'ms-settings:privacy-microphone';

export const DEFAULT_NTP_HOST = NTP_HOSTS[process.platform] ?? 'ntp.ubuntu.com';

/** Electron captures system audio on Windows, and on macOS from 14.2. */
export function hasSystemAudio(): boolean {
  const [major, minor] = process.getSystemVersion().split('.').map(Number);
  return isWindows || (isMac && (major > 14 || (major === 14 && minor >= 2)));
}

export function hasKeychain(): boolean {
  return !isLinux || safeStorage.getSelectedStorageBackend() !== 'basic_text';
}

async function getMicrophoneStatus(): Promise<PermissionStatus> {
  const status = isLinux ? 'granted' : systemPreferences.getMediaAccessStatus('microphone');
  if (status === 'denied' || status === 'restricted') {
    return 'denied';
  }
  return isMac && status !== 'granted' ? 'undetermined' : 'granted';
}

export const microphonePermission: MicrophonePermission = {
  getStatus: getMicrophoneStatus,
  async request() {
    if (isMac) {
      await systemPreferences.askForMediaAccess('microphone');
    }
    return getMicrophoneStatus();
  },
  openSystemSettings: () => shell.openExternal(MICROPHONE_SETTINGS_URL),
};

export function createWakeLock(): WakeLock {
  let blockerId: number | null = null;
  return {
    setActive(isActive) {
      if (blockerId !== null) {
        powerSaveBlocker.stop(blockerId);
      }
      blockerId = isActive ? powerSaveBlocker.start('prevent-display-sleep') : null;
    },
  };
}
