import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type { AudioDevice, AudioDeviceEvent, AudioDevices, AudioRoutes } from '@platform/Audio';

export const BUILT_IN_MICROPHONE: AudioDevice = {
  id: 'microphone',
  name: 'Built-in microphone',
  kind: 'builtIn',
};
export const BUILT_IN_SPEAKER: AudioDevice = { id: 'speaker', name: 'Speaker', kind: 'builtIn' };
export const USB_DEVICE: AudioDevice = { id: 'usb', name: 'USB Audio CODEC', kind: 'usb' };

/** A microphone, a speaker and external devices. The newest external device is the default. */
export class FakeAudioDevices implements AudioDevices {
  canSelectInput = true;
  canSelectOutput = true;
  /** False imitates Android, which does not name its default devices. */
  reportsDefaults = true;

  private externalDevices: AudioDevice[] = [];
  private readonly listeners = new Set<(event: AudioDeviceEvent) => void>();

  async getRoutes(): Promise<AudioRoutes> {
    const inputs = [BUILT_IN_MICROPHONE, ...this.externalDevices];
    const outputs = [BUILT_IN_SPEAKER, ...this.externalDevices];
    return {
      inputs,
      outputs,
      defaultInput: this.reportsDefaults ? inputs[inputs.length - 1] : null,
      defaultOutput: this.reportsDefaults ? outputs[outputs.length - 1] : null,
      canSelectInput: this.canSelectInput,
      canSelectOutput: this.canSelectOutput,
    };
  }

  subscribe(listener: (event: AudioDeviceEvent) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  connect(device: AudioDevice = USB_DEVICE): void {
    this.externalDevices = [...this.externalDevices.filter(({ id }) => id !== device.id), device];
    this.emit('routesChanged');
  }

  disconnect(device: AudioDevice = USB_DEVICE): void {
    this.externalDevices = this.externalDevices.filter(({ id }) => id !== device.id);
    this.emit('routesChanged');
  }

  emit(event: AudioDeviceEvent): void {
    this.listeners.forEach(listener => listener(event));
  }
}
