import mitt from 'mitt';

import type { Unsubscribe } from '@appTypes/Unsubscribe';
import type {
  AudioDeviceEvent,
  AudioDevices,
  AudioInput,
  AudioOutput,
  CaptureOptions,
} from '@platform/Audio';

export interface AudioSource {
  readonly audioInput: AudioInput;
  readonly audioOutput: AudioOutput;
  readonly audioDevices: AudioDevices;
}

/** Forwards to one audio source at a time. The app sees a switch as a change of devices. */
export class SwitchableAudio implements AudioSource {
  private readonly events = mitt<{ device: AudioDeviceEvent }>();
  private unsubscribe: Unsubscribe;
  private capture: CaptureOptions | null = null;

  readonly audioInput: AudioInput = {
    start: options => {
      this.capture = options;
      return this.source.audioInput.start(options);
    },
    stop: () => {
      this.capture = null;
      this.source.audioInput.stop();
    },
  };

  readonly audioOutput: AudioOutput = {
    open: deviceId => this.source.audioOutput.open(deviceId),
    play: playback => this.source.audioOutput.play(playback),
    stop: () => this.source.audioOutput.stop(),
    close: () => this.source.audioOutput.close(),
  };

  readonly audioDevices: AudioDevices = {
    getRoutes: () => this.source.audioDevices.getRoutes(),
    subscribe: listener => {
      this.events.on('device', listener);
      return () => this.events.off('device', listener);
    },
  };

  constructor(private source: AudioSource) {
    this.unsubscribe = this.forwardEvents();
  }

  async selectSource(source: AudioSource): Promise<void> {
    this.unsubscribe();
    this.source.audioInput.stop();
    this.source.audioOutput.close();
    this.source = source;
    this.unsubscribe = this.forwardEvents();
    if (this.capture) {
      await source.audioInput.start({ ...this.capture, deviceId: null });
    }
    this.emitEvent('routesChanged');
  }

  emitEvent(event: AudioDeviceEvent): void {
    this.events.emit('device', event);
  }

  private forwardEvents(): Unsubscribe {
    return this.source.audioDevices.subscribe(event => this.emitEvent(event));
  }
}
