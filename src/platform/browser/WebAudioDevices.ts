import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { AudioDevice, AudioDeviceEvent, AudioDevices, AudioRoutes } from '@platform/Audio';
import { canSelectAudioOutput } from './WebAudioOutput';

/** Chromium lists the system's default devices a second time under these ids. */
const ALIAS_DEVICE_IDS = ['default', 'communications'];

/** The browser gives no transport type, only a label. Chromium ends a USB label with its ids. */
const KIND_PATTERNS: readonly (readonly [AudioDevice['kind'], RegExp])[] = [
  ['usb', /\bUSB\b|\([0-9a-f]{4}:[0-9a-f]{4}\)$/i],
  ['bluetooth', /bluetooth|airpods|hands-free/i],
  ['wired', /headphones|headset|line in/i],
  ['builtIn', /built-in|internal/i],
];

export class WebAudioDevices implements AudioDevices {
  /** The lists are empty until the microphone permission is granted. */
  async getRoutes(): Promise<AudioRoutes> {
    const devices = await navigator.mediaDevices.enumerateDevices();
    const inputs = devices.filter(device => device.kind === 'audioinput');
    const outputs = devices.filter(device => device.kind === 'audiooutput');
    return {
      inputs: inputs.filter(isSelectable).map(createAudioDevice),
      outputs: outputs.filter(isSelectable).map(createAudioDevice),
      defaultInput: findDefaultDevice(inputs),
      defaultOutput: findDefaultDevice(outputs),
      canSelectInput: true,
      canSelectOutput: canSelectAudioOutput(),
    };
  }

  subscribe(listener: (event: AudioDeviceEvent) => void): Unsubscribe {
    const handleChange = (): void => listener('routesChanged');
    navigator.mediaDevices.addEventListener('devicechange', handleChange);
    return () => navigator.mediaDevices.removeEventListener('devicechange', handleChange);
  }
}

function isSelectable({ deviceId }: MediaDeviceInfo): boolean {
  return deviceId !== '' && !ALIAS_DEVICE_IDS.includes(deviceId);
}

function createAudioDevice({ deviceId, label }: MediaDeviceInfo): AudioDevice {
  const kind = KIND_PATTERNS.find(([, pattern]) => pattern.test(label))?.[0] ?? 'other';
  return { id: deviceId, name: label, kind };
}

/** The alias shares its group with the real device, and its label ends with that device's. */
function findDefaultDevice(devices: readonly MediaDeviceInfo[]): AudioDevice | null {
  const alias = devices.find(device => device.deviceId === 'default');
  const device = devices
    .filter(isSelectable)
    .find(({ groupId, label }) => groupId === alias?.groupId && alias.label.endsWith(label));
  return device ? createAudioDevice(device) : null;
}
