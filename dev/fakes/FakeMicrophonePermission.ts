import type { MicrophonePermission, PermissionStatus } from '@platform/MicrophonePermission';

export class FakeMicrophonePermission implements MicrophonePermission {
  status: PermissionStatus = 'undetermined';
  /** What the user answers to the system prompt. */
  promptResult: PermissionStatus = 'granted';
  settingsOpenCount = 0;

  async getStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async request(): Promise<PermissionStatus> {
    if (this.status === 'undetermined') {
      this.status = this.promptResult;
    }
    return this.status;
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount++;
  }
}
