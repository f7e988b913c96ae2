import type { AudioOutput, Playback } from '@platform/Audio';
import type { Clock } from '@platform/Clock';

/** Chromium's output selection, which the DOM typings lack. */
interface RoutableAudioContext extends AudioContext {
  setSinkId(deviceId: string): Promise<void>;
}

const SAMPLE_RATE_HZ = 48000;
/** A source started at the current time would begin one render quantum late, and misaligned. */
const SCHEDULING_MARGIN_SEC = 0.02;

export function canSelectAudioOutput(): boolean {
  return 'setSinkId' in AudioContext.prototype;
}

/** Plays one finite buffer at a time on the Web Audio clock. */
export class WebAudioOutput implements AudioOutput {
  private context: AudioContext | null = null;
  private isOpen = false;
  private source: AudioBufferSourceNode | null = null;

  constructor(private readonly clock: Clock) {}

  async open(deviceId: string | null): Promise<void> {
    this.close();
    const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ });
    this.context = context;
    try {
      if (deviceId !== null) {
        await (context as RoutableAudioContext).setSinkId(deviceId);
      }
      await context.resume();
    } catch (error) {
      if (this.context !== context) {
        return;
      }
      this.close();
      throw error;
    }
    if (this.context === context) {
      this.isOpen = true;
    }
  }

  play({ samples, sampleRateHz, startMonotonicMs, gain }: Playback): void {
    const { context } = this;
    if (context === null || !this.isOpen) {
      throw new Error('audio output must be open before play');
    }
    this.stop();
    const buffer = context.createBuffer(1, samples.length, sampleRateHz);
    buffer.getChannelData(0).set(samples);

    const delaySec =
      (startMonotonicMs - this.clock.getMonotonicTimeMs()) / 1000 - context.outputLatency;
    const omittedSec = Math.max(0, SCHEDULING_MARGIN_SEC - delaySec);
    if (omittedSec >= buffer.duration) {
      return;
    }
    const source = new AudioBufferSourceNode(context, { buffer });
    source.connect(new GainNode(context, { gain })).connect(context.destination);
    source.start(context.currentTime + delaySec + omittedSec, omittedSec);
    this.source = source;
  }

  stop(): void {
    this.source?.stop();
    this.source?.disconnect();
    this.source = null;
  }

  close(): void {
    this.stop();
    void this.context?.close();
    this.context = null;
    this.isOpen = false;
  }
}
