import { AudioRecorder } from 'react-native-audio-api';

import type { AudioInput, CaptureOptions } from '@platform/Audio';

import { SESSION_SAMPLE_RATE_HZ, type AudioSession } from './AudioSession';
import { selectInput } from './deviceList';

/** 100 ms. */
const CHUNK_FRAME_COUNT = SESSION_SAMPLE_RATE_HZ / 10;

export class NativeAudioInput implements AudioInput {
  private capture: AbortController | null = null;
  private recorder: AudioRecorder | null = null;

  constructor(private readonly session: AudioSession) {}

  start(options: CaptureOptions): Promise<void> {
    this.stop();
    this.capture = new AbortController();
    const { signal } = this.capture;
    return this.session.enqueue(async () => {
      try {
        await this.startRecorder(options, signal);
      } catch (error) {
        await this.releaseRecorder();
        throw error;
      }
    });
  }

  stop(): void {
    if (!this.capture) {
      return;
    }
    this.capture.abort();
    this.capture = null;
    this.session.enqueueCleanup(() => this.releaseRecorder());
  }

  private async startRecorder(options: CaptureOptions, signal: AbortSignal): Promise<void> {
    await this.session.acquire('input');
    await selectInput(options.deviceId);
    if (signal.aborted) {
      return;
    }
    // On Android a recorder keeps the format of its first device, so each capture has a new one.
    this.recorder = new AudioRecorder();
    this.recorder.onError(({ message }) => {
      if (!signal.aborted) {
        options.onError(new Error(message));
      }
    });
    const registration = this.recorder.onAudioReady(
      { sampleRate: SESSION_SAMPLE_RATE_HZ, bufferLength: CHUNK_FRAME_COUNT, channelCount: 1 },
      ({ buffer }) => {
        if (!signal.aborted) {
          options.onChunk({ samples: buffer.getChannelData(0), sampleRateHz: buffer.sampleRate });
        }
      },
    );
    const result = registration.status === 'error' ? registration : await this.recorder.start();
    if (result.status === 'error') {
      throw new Error(result.message);
    }
  }

  private async releaseRecorder(): Promise<void> {
    const { recorder } = this;
    this.recorder = null;
    try {
      await recorder?.stop();
      recorder?.clearOnAudioReady();
      recorder?.clearOnError();
    } finally {
      this.session.release('input');
    }
  }
}
