export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface MicrophonePermission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  request(): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
