import type { AudioInput, CaptureOptions } from '@platform/Audio';
// Not inlined: a Content Security Policy of 'self' refuses a worklet from a data URL.
import captureProcessorUrl from './captureProcessor.js?url&no-inline';

export type OpenMediaStream = (deviceId: string | null) => Promise<MediaStream>;

const SAMPLE_RATE_HZ = 48000;
const CHUNK_LENGTH = SAMPLE_RATE_HZ / 10;

/** The browser's default voice processing attenuates a steady tone by 20 dB. */
export const UNPROCESSED_AUDIO_CONSTRAINTS = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
} as const satisfies MediaTrackConstraints;

export function openMicrophoneStream(deviceId: string | null): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: {
      ...UNPROCESSED_AUDIO_CONSTRAINTS,
      deviceId: deviceId === null ? undefined : { exact: deviceId },
    },
  });
}

/** Captures a media stream, by default a microphone's, through an AudioWorklet. */
export class WebAudioInput implements AudioInput {
  private capture: AbortController | null = null;

  constructor(private readonly openStream: OpenMediaStream = openMicrophoneStream) {}

  async start(options: CaptureOptions): Promise<void> {
    this.stop();
    const capture = new AbortController();
    this.capture = capture;
    try {
      await this.connectCapture(options, capture.signal);
    } catch (error) {
      if (capture.signal.aborted) {
        return;
      }
      capture.abort();
      // The browser gives this error no message.
      if (error instanceof Error && error.name === 'OverconstrainedError') {
        throw new Error(`deviceId must name a connected input, received ${options.deviceId}`);
      }
      throw error;
    }
  }

  stop(): void {
    this.capture?.abort();
    this.capture = null;
  }

  /** Registers the release of each resource with `signal` as soon as it is acquired. */
  private async connectCapture(options: CaptureOptions, signal: AbortSignal): Promise<void> {
    const stream = await this.openStream(options.deviceId);
    const stopTracks = (): void => stream.getTracks().forEach(track => track.stop());
    if (signal.aborted) {
      return stopTracks();
    }
    signal.addEventListener('abort', stopTracks);
    for (const track of stream.getAudioTracks()) {
      track.addEventListener('ended', () => options.onError(new Error('audio input track ended')), {
        signal,
      });
    }

    const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    signal.addEventListener('abort', () => void context.close());
    await context.audioWorklet.addModule(captureProcessorUrl);
    if (signal.aborted) {
      return;
    }

    const processor = new AudioWorkletNode(context, 'capture', {
      numberOfOutputs: 0,
      // Mixes stereo down, so that a radio wired to either channel is heard.
      channelCount: 1,
      channelCountMode: 'explicit',
      processorOptions: { chunkLength: CHUNK_LENGTH },
    });
    processor.port.addEventListener(
      'message',
      ({ data }: MessageEvent<Float32Array>) =>
        options.onChunk({ samples: data, sampleRateHz: context.sampleRate }),
      { signal },
    );
    processor.port.start();
    context.createMediaStreamSource(stream).connect(processor);
    await context.resume();
  }
}
