import { Platform } from 'react-native';
import { AudioManager, type AudioDeviceInfo } from 'react-native-audio-api';

import type { AudioDevice, AudioRoutes } from '@platform/Audio';

type DeviceKind = AudioDevice['kind'];

/** Android 8.1. Earlier releases use OpenSL ES, which ignores the device id. */
const MIN_DEVICE_SELECTION_API_LEVEL = 27;

/** By AVAudioSession port type. */
const IOS_KINDS: Partial<Record<string, DeviceKind>> = {
  MicrophoneBuiltIn: 'builtIn',
  Speaker: 'builtIn',
  Receiver: 'builtIn',
  USBAudio: 'usb',
  MicrophoneWired: 'wired',
  Headphones: 'wired',
  LineIn: 'wired',
  LineOut: 'wired',
  BluetoothA2DPOutput: 'bluetooth',
  BluetoothHFP: 'bluetooth',
  BluetoothLE: 'bluetooth',
};

/**
 * By the library's category; a number is an AudioDeviceInfo type. Android also lists endpoints
 * that cannot carry a radio's audio, such as telephony and the earpiece. Those are omitted.
 */
const ANDROID_KINDS: Partial<Record<string, DeviceKind>> = {
  'Built-in Mic': 'builtIn',
  'Built-in Speaker': 'builtIn',
  'Wired Headset': 'wired',
  'Wired Headphones': 'wired',
  'Bluetooth A2DP': 'bluetooth',
  'Other (5)': 'wired', // TYPE_LINE_ANALOG
  'Other (11)': 'usb', // TYPE_USB_DEVICE
  'Other (12)': 'usb', // TYPE_USB_ACCESSORY
  'Other (13)': 'other', // TYPE_DOCK
  'Other (19)': 'wired', // TYPE_AUX_LINE
  'Other (22)': 'usb', // TYPE_USB_HEADSET
  'Other (26)': 'bluetooth', // TYPE_BLE_HEADSET
};

/** Android gives the phone's model as the name of each of these. */
const ANDROID_NAMES: Partial<Record<string, string>> = {
  'Built-in Mic': 'Built-in microphone',
  'Built-in Speaker': 'Built-in speaker',
  'Wired Headset': 'Wired headset',
  'Wired Headphones': 'Wired headphones',
};

function convertDevice({ id, name, category }: AudioDeviceInfo): AudioDevice | null {
  if (Platform.OS === 'ios') {
    return { id, name, kind: IOS_KINDS[category] ?? 'other' };
  }
  const kind = ANDROID_KINDS[category];
  if (!kind) {
    return null;
  }
  // Android's own id changes on every reconnection, so the profile could not store it.
  const displayName = ANDROID_NAMES[category] ?? name;
  return { id: `${kind}:${displayName}`, name: displayName, kind };
}

/** Keeps one device per id: a phone lists each of its built-in microphones. */
function convertDevices(infos: readonly AudioDeviceInfo[]): AudioDevice[] {
  const devices = infos.flatMap(info => convertDevice(info) ?? []);
  return [...new Map(devices.map(device => [device.id, device])).values()];
}

export async function readRoutes(): Promise<AudioRoutes> {
  const info = await AudioManager.getDevicesInfo();
  const canSelectOutput =
    Platform.OS === 'android' && Platform.Version >= MIN_DEVICE_SELECTION_API_LEVEL;
  return {
    inputs: convertDevices(info.availableInputs),
    outputs: convertDevices(info.availableOutputs),
    defaultInput: convertDevices(info.currentInputs)[0] ?? null,
    defaultOutput: convertDevices(info.currentOutputs)[0] ?? null,
    canSelectInput: Platform.OS === 'ios' || canSelectOutput,
    canSelectOutput,
  };
}

/** The patched library selects the default device for an empty id. */
async function findSystemId(
  list: 'availableInputs' | 'availableOutputs',
  deviceId: string | null,
): Promise<string> {
  if (deviceId === null) {
    return '';
  }
  const infos = (await AudioManager.getDevicesInfo())[list];
  const match = infos.find(info => convertDevice(info)?.id === deviceId);
  if (!match) {
    throw new Error(`Audio device "${deviceId}" is not connected`);
  }
  return match.id;
}

/** Applies to the recorder that starts next. */
export async function selectInput(deviceId: string | null): Promise<void> {
  await AudioManager.setInputDevice(await findSystemId('availableInputs', deviceId));
}

/** Applies to the context that is created next. iOS chooses the output itself. */
export async function selectOutput(deviceId: string | null): Promise<void> {
  const systemId = await findSystemId('availableOutputs', deviceId);
  if (Platform.OS === 'android') {
    await AudioManager.setOutputDevice(systemId);
  }
}
