export type DeviceKind = 'ios' | 'android' | 'desktop';

/** Every Pro feature and the devices that have it, in the order of the upgrade screen. */
const FEATURE_DEVICES = {
  autoReply: ['ios', 'android', 'desktop'],
  messageLoop: ['ios', 'android', 'desktop'],
  exportScopes: ['ios', 'android', 'desktop'],
  qrzLogbook: ['ios', 'android', 'desktop'],
  cloudSync: ['ios'],
  radioControl: ['desktop'],
  systemAudio: ['desktop'],
  bandHopping: ['desktop'],
} satisfies Record<string, DeviceKind[]>;

export type ProFeature = keyof typeof FEATURE_DEVICES;

export function listDeviceFeatures(deviceKind: DeviceKind): ProFeature[] {
  return Object.entries<DeviceKind[]>(FEATURE_DEVICES)
    .filter(([, deviceKinds]) => deviceKinds.includes(deviceKind))
    .map(([feature]) => feature as ProFeature);
}
