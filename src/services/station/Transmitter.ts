import type { AudioOutput, Playback } from '@platform/Audio';
import type { Clock } from '@platform/Clock';
import { getErrorMessage } from '@utils/errors';

import type { DecoderService, SynthesisParameters, Waveform } from './DecoderService';
import { Timer } from './subscriptions';
import type { Keyer, TransmitFailure } from './transmitTypes';

/** One buffer to play. Times are on the monotonic clock, so no clock step can lengthen it. */
export interface PlaybackJob {
  readonly synthesis: Omit<SynthesisParameters, 'sampleRateHz'>;
  /** When the first symbol is due; null to start as soon as possible. */
  readonly dueMs: number | null;
  /** The job is missed if its audio cannot begin by then. */
  readonly deadlineMs: number;
  onStart?(): void;
  /** The audio has ended by itself, or the job was missed without any. */
  onEnd(): void;
}

export interface JobEnvironment {
  getDeviceId(): string | null;
  getGain(): number;
  /** The last check before keying and before audio. */
  isAllowed(): boolean;
  /** The job has been stopped, and gets no `onEnd`. */
  onFailure(failure: TransmitFailure): void;
}

export interface TransmitterDependencies {
  readonly clock: Clock;
  readonly audioOutput: AudioOutput;
  readonly decoder: DecoderService;
  readonly environment: JobEnvironment;
}

const OUTPUT_SAMPLE_RATE_HZ = 48_000;
/** The buffer is handed to the audio clock this long before it is due. */
const SCHEDULE_AHEAD_MS = 100;
const OPERATION_TIMEOUT_MS = 5000;

/** Runs one job at a time for TransmitService: synthesizes, opens the output, keys and plays. */
export class Transmitter {
  private keyer: Keyer | null = null;
  private activeKeyer: Keyer | null = null;
  private job: PlaybackJob | null = null;
  private playback: Playback | null = null;
  private readonly timer: Timer;
  /** Opening the output interrupts capture on iOS, so it stays open between jobs. */
  private outputOpening: Promise<void> | null = null;
  /** Most messages are sent more than once. */
  private cachedWaveform: { readonly key: string; readonly waveform: Waveform } | null = null;

  constructor(private readonly dependencies: TransmitterDependencies) {
    this.timer = new Timer(dependencies.clock);
  }

  setKeyer(keyer: Keyer | null): void {
    this.keyer = keyer;
  }

  start(job: PlaybackJob): void {
    this.stop();
    this.job = job;
    this.awaitOperation(job, 'synthesisFailed', this.synthesize(job), waveform => {
      const { audioOutput, environment } = this.dependencies;
      this.outputOpening ??= audioOutput.open(environment.getDeviceId());
      this.awaitOperation(job, 'outputFailed', this.outputOpening, () => {
        this.scheduleKeying(job, waveform);
      });
    });
  }

  /** Silences the output and releases PTT at once. The job gets no further callback. */
  stop(): void {
    this.job = null;
    this.timer.cancel();
    if (this.playback) {
      this.playback = null;
      this.dependencies.audioOutput.stop();
    }
    const { activeKeyer } = this;
    this.activeKeyer = null;
    activeKeyer?.unkey();
  }

  /** Stops, and releases the output and audio focus. */
  close(): void {
    this.stop();
    if (this.outputOpening) {
      this.outputOpening = null;
      this.dependencies.audioOutput.close();
    }
  }

  /** Applies the current gain to the audio that is playing. */
  updateGain(): void {
    const { job, playback } = this;
    if (job && playback) {
      this.play(job, { ...playback, gain: this.dependencies.environment.getGain() });
    }
  }

  private async synthesize({ synthesis }: PlaybackJob): Promise<Waveform> {
    const key = JSON.stringify(synthesis);
    if (this.cachedWaveform?.key === key) {
      return this.cachedWaveform.waveform;
    }
    const parameters = { ...synthesis, sampleRateHz: OUTPUT_SAMPLE_RATE_HZ };
    const waveform = await this.dependencies.decoder.synthesize(parameters);
    this.cachedWaveform = { key, waveform };
    return waveform;
  }

  private scheduleKeying(job: PlaybackJob, waveform: Waveform): void {
    const { keyer } = this;
    const keyingMs = (job.dueMs ?? 0) - waveform.leadMs - (keyer?.leadMs ?? 0);
    this.runAt(keyingMs - SCHEDULE_AHEAD_MS, () => {
      if (!keyer) {
        this.startAudio(job, waveform);
      } else if (this.checkStart(job)) {
        this.activeKeyer = keyer;
        this.awaitOperation(job, 'keyingFailed', keyer.key(), () => {
          this.timer.start(() => this.startAudio(job, waveform), keyer.leadMs);
        });
      }
    });
  }

  private startAudio(job: PlaybackJob, { samples, leadMs }: Waveform): void {
    if (!this.checkStart(job)) {
      return;
    }
    const startMonotonicMs = (job.dueMs ?? this.getNowMs() + SCHEDULE_AHEAD_MS) - leadMs;
    const sampleRateHz = OUTPUT_SAMPLE_RATE_HZ;
    if (
      !this.play(job, {
        samples,
        sampleRateHz,
        startMonotonicMs,
        gain: this.dependencies.environment.getGain(),
      })
    ) {
      return;
    }
    const endMs = startMonotonicMs + (samples.length * 1000) / sampleRateHz;
    this.runAt(endMs + (this.activeKeyer?.tailMs ?? 0), () => {
      // The buffer ends by itself; stopping it would cut what is still in the driver.
      this.playback = null;
      this.stop();
      job.onEnd();
    });
    job.onStart?.();
  }

  private play(job: PlaybackJob, playback: Playback): boolean {
    try {
      this.dependencies.audioOutput.play(playback);
      this.playback = playback;
      return true;
    } catch (error) {
      this.fail(job, { kind: 'outputFailed', detail: getErrorMessage(error) });
      return false;
    }
  }

  /** Ends the job as missed, and returns false, unless it may begin now. */
  private checkStart(job: PlaybackJob): boolean {
    if (this.dependencies.environment.isAllowed() && this.getNowMs() <= job.deadlineMs) {
      return true;
    }
    this.stop();
    job.onEnd();
    return false;
  }

  /** Continues with the result of `operation`, unless it fails, times out or the job has ended. */
  private awaitOperation<Result>(
    job: PlaybackJob,
    failureKind: TransmitFailure['kind'],
    operation: Promise<Result>,
    onResult: (result: Result) => void,
  ): void {
    const fail = (detail: string): void => this.fail(job, { kind: failureKind, detail });
    this.timer.start(() => fail(`No response in ${OPERATION_TIMEOUT_MS} ms`), OPERATION_TIMEOUT_MS);
    operation
      .then(result => {
        if (job === this.job) {
          onResult(result);
        }
      })
      .catch(error => fail(getErrorMessage(error)));
  }

  private fail(job: PlaybackJob, failure: TransmitFailure): void {
    if (job === this.job) {
      this.close();
      this.dependencies.environment.onFailure(failure);
    }
  }

  private runAt(monotonicMs: number, callback: () => void): void {
    this.timer.start(callback, Math.max(monotonicMs - this.getNowMs(), 0));
  }

  private getNowMs(): number {
    return this.dependencies.clock.getMonotonicTimeMs();
  }
}
