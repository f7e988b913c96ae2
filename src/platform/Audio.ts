import type { Unsubscribe } from '@appTypes/Unsubscribe';

export interface AudioChunk {
  /** Mono samples in -1..1, contiguous with the previous chunk. The receiver may keep them. */
  readonly samples: Float32Array;
  readonly sampleRateHz: number;
}

export interface CaptureOptions {
  /** null selects the system's default input. */
  readonly deviceId: string | null;
  /** Called about every 100 ms. */
  onChunk(chunk: AudioChunk): void;
  onError(error: Error): void;
}

/** Capture at 48 kHz without echo cancellation, noise suppression or automatic gain. */
export interface AudioInput {
  /** Rejects if the device cannot be opened. */
  start(options: CaptureOptions): Promise<void>;
  /** Releases the microphone. Also cancels a `start` that has not resolved yet. */
  stop(): void;
}

export interface Playback {
  readonly samples: Float32Array;
  readonly sampleRateHz: number;
  /**
   * `Clock.getMonotonicTimeMs()` at which sample 0 is due. If that time has passed, the samples
   * already due are omitted, so that the remaining ones stay aligned.
   */
  readonly startMonotonicMs: number;
  /** Linear gain in 0..1. */
  readonly gain: number;
}

export interface AudioOutput {
  /** Starts the audio driver and takes audio focus. null selects the system's default output. */
  open(deviceId: string | null): Promise<void>;
  /** Schedules one finite buffer on the audio clock, replacing any other. Throws unless open. */
  play(playback: Playback): void;
  /** Silences the output at once and cancels a scheduled buffer. */
  stop(): void;
  /** Stops, then releases the driver and audio focus. Also cancels a pending `open`. */
  close(): void;
}

export interface AudioDevice {
  readonly id: string;
  readonly name: string;
  readonly kind: 'builtIn' | 'usb' | 'wired' | 'bluetooth' | 'other';
}

export interface AudioRoutes {
  readonly inputs: readonly AudioDevice[];
  readonly outputs: readonly AudioDevice[];
  /** The devices that the system uses when none is selected; null if it does not say. */
  readonly defaultInput: AudioDevice | null;
  readonly defaultOutput: AudioDevice | null;
  /** False where the system chooses the route. */
  readonly canSelectInput: boolean;
  readonly canSelectOutput: boolean;
}

export type AudioDeviceEvent = 'routesChanged' | 'interruptionBegan' | 'interruptionEnded';

export interface AudioDevices {
  getRoutes(): Promise<AudioRoutes>;
  subscribe(listener: (event: AudioDeviceEvent) => void): Unsubscribe;
}
