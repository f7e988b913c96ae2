import {
  AudioContext,
  AudioManager,
  type AudioBufferSourceNode,
  type GainNode,
} from 'react-native-audio-api';

import type { AudioOutput, Playback } from '@platform/Audio';
import type { CancelTimer, Clock } from '@platform/Clock';

import { SESSION_SAMPLE_RATE_HZ, type AudioSession } from './AudioSession';
import { selectOutput } from './deviceList';

const DRIVER_POLL_INTERVAL_MS = 10;
/** A buffer that is still playing this long after its due end is silenced. */
const MAX_OVERRUN_MS = 250;

export class NativeAudioOutput implements AudioOutput {
  private opening: AbortController | null = null;
  private context: AudioContext | null = null;
  private isOpen = false;
  private nodes: { source: AudioBufferSourceNode; gain: GainNode } | null = null;
  private cancelOverrunTimer: CancelTimer | null = null;

  constructor(
    private readonly session: AudioSession,
    private readonly clock: Clock,
  ) {
    // After an unplug, iOS restarts the engine on the loudspeaker.
    AudioManager.addSystemEventListener('routeChange', ({ reason }) => {
      if (reason === 'OldDeviceUnavailable') {
        this.stop();
      }
    });
  }

  async open(deviceId: string | null): Promise<void> {
    this.close();
    this.opening = new AbortController();
    const { signal } = this.opening;
    await this.session.enqueue(async () => {
      try {
        await this.startContext(deviceId, signal);
      } catch (error) {
        await this.releaseContext();
        throw error;
      }
    });
    // Outside the queue: Android pauses timers in the background, where it must release the input.
    await this.waitForDriver(signal);
    if (!signal.aborted) {
      this.isOpen = true;
    }
  }

  play({ samples, sampleRateHz, startMonotonicMs, gain: gainValue }: Playback): void {
    this.stop();
    const { context } = this;
    if (!this.isOpen || context?.state !== 'running') {
      throw new Error('The audio output is not open');
    }
    // The library plays every buffer at the context's rate, whatever the buffer's own rate.
    if (sampleRateHz !== context.sampleRate) {
      throw new Error(`sampleRateHz must be ${context.sampleRate}, received ${sampleRateHz}`);
    }
    const buffer = context.createBuffer(1, samples.length, sampleRateHz);
    // copyToChannel would ignore the offset and length of a subarray.
    buffer.getChannelData(0).set(samples);
    const source = context.createBufferSource();
    source.buffer = buffer;

    const delaySec = (startMonotonicMs - this.clock.getMonotonicTimeMs()) / 1000;
    if (-delaySec >= buffer.duration) {
      return;
    }
    const gain = context.createGain();
    gain.gain.value = gainValue;
    source.connect(gain);
    gain.connect(context.destination);
    source.start(context.currentTime + Math.max(delaySec, 0), Math.max(-delaySec, 0));
    this.nodes = { source, gain };
    // The audio clock pauses while iOS restarts its engine, which could delay the rest of the
    // buffer into the partner's slot.
    const remainingMs = (delaySec + buffer.duration) * 1000;
    this.cancelOverrunTimer = this.clock.startTimer(
      () => this.stop(),
      remainingMs + MAX_OVERRUN_MS,
    );
  }

  stop(): void {
    this.cancelOverrunTimer?.();
    // `stop` alone would leave the nodes in the graph.
    this.nodes?.gain.disconnect();
    this.nodes?.source.stop();
    this.nodes = null;
  }

  close(): void {
    this.stop();
    this.isOpen = false;
    if (!this.opening) {
      return;
    }
    this.opening.abort();
    this.opening = null;
    this.session.enqueueCleanup(() => this.releaseContext());
  }

  private async startContext(deviceId: string | null, signal: AbortSignal): Promise<void> {
    await this.session.acquire('output');
    await selectOutput(deviceId);
    if (signal.aborted) {
      return;
    }
    this.context = new AudioContext({ sampleRate: SESSION_SAMPLE_RATE_HZ });
    // The context's clock starts with the driver.
    await this.context.resume();
  }

  /** On Android, `resume` resolves while the stream is still starting and the state is `suspended`. */
  private async waitForDriver(signal: AbortSignal): Promise<void> {
    while (!signal.aborted && this.context?.state !== 'running') {
      await new Promise<void>(resolve => this.clock.startTimer(resolve, DRIVER_POLL_INTERVAL_MS));
    }
  }

  private async releaseContext(): Promise<void> {
    const { context } = this;
    this.context = null;
    try {
      await context?.close();
    } finally {
      this.session.release('output');
    }
  }
}
