import mitt from 'mitt';

import type { AudioDeviceEvent, AudioDevices, AudioInput } from '@platform/Audio';
import { SYSTEM_AUDIO_DEVICE, type SystemAudio } from '@platform/SystemAudio';
import { subscribeToEvent } from '@services/station/subscriptions';

export interface LoopbackAudioSources {
  readonly audioInput: AudioInput;
  readonly audioDevices: AudioDevices;
  /** Captures what the computer plays. */
  readonly loopbackInput: AudioInput;
}

/** Adds the loopback to the hardware inputs, as SYSTEM_AUDIO_DEVICE. */
export class LoopbackAudio implements SystemAudio {
  private readonly events = mitt<{ device: AudioDeviceEvent }>();
  private isAvailable = false;

  readonly audioInput: AudioInput = {
    start: options => {
      this.audioInput.stop();
      return this.isAvailable && options.deviceId === SYSTEM_AUDIO_DEVICE.id
        ? this.sources.loopbackInput.start({ ...options, deviceId: null })
        : this.sources.audioInput.start(options);
    },
    stop: () => {
      this.sources.audioInput.stop();
      this.sources.loopbackInput.stop();
    },
  };

  readonly audioDevices: AudioDevices = {
    getRoutes: async () => {
      const routes = await this.sources.audioDevices.getRoutes();
      const inputs = this.isAvailable ? [...routes.inputs, SYSTEM_AUDIO_DEVICE] : routes.inputs;
      return { ...routes, inputs };
    },
    subscribe: listener => {
      const subscriptions = [
        this.sources.audioDevices.subscribe(listener),
        subscribeToEvent(this.events, 'device', listener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };

  constructor(private readonly sources: LoopbackAudioSources) {}

  setAvailable(isAvailable: boolean): void {
    if (isAvailable !== this.isAvailable) {
      this.isAvailable = isAvailable;
      this.events.emit('device', 'routesChanged');
    }
  }
}
