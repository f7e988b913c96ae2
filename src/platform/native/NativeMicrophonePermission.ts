import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type Permission,
} from 'react-native-permissions';

import type { KeyValueStore } from '@platform/KeyValueStore';
import type { MicrophonePermission, PermissionStatus } from '@platform/MicrophonePermission';

/** Present after the user has refused the prompt. */
const REFUSAL_KEY = 'microphoneRefused.v1';

function getPermission(): Permission {
  return Platform.OS === 'ios' ? PERMISSIONS.IOS.MICROPHONE : PERMISSIONS.ANDROID.RECORD_AUDIO;
}

export class NativeMicrophonePermission implements MicrophonePermission {
  private pendingRequest: Promise<unknown> = Promise.resolve();

  constructor(private readonly store: KeyValueStore) {}

  async getStatus(): Promise<PermissionStatus> {
    // Android reports the foreground, which causes a read, before the prompt's answer is stored.
    await this.pendingRequest;
    const result = await check(getPermission());
    if (result === 'granted') {
      return 'granted';
    }
    // The library's `denied` means "can be requested". Android reports it even after a refusal.
    if (result !== 'denied') {
      return 'denied';
    }
    const wasRefused = Platform.OS === 'android' && (await this.store.getItem(REFUSAL_KEY));
    return wasRefused ? 'denied' : 'undetermined';
  }

  request(): Promise<PermissionStatus> {
    const status = this.showPrompt();
    this.pendingRequest = status.catch(() => undefined);
    return status;
  }

  openSystemSettings(): Promise<void> {
    return openSettings('application');
  }

  private async showPrompt(): Promise<PermissionStatus> {
    if ((await request(getPermission())) === 'granted') {
      await this.store.removeItem(REFUSAL_KEY);
      return 'granted';
    }
    await this.store.setItem(REFUSAL_KEY, 'true');
    return 'denied';
  }
}
