import { type Mode, MODE_PARAMETERS } from '@modem/mode';
import {
  type ModemDecode,
  type ModemEvent,
  type ModemRequest,
  type ReceiverPriors,
  SPECTRUM_BIN_COUNT,
  type SynthesisRequest,
} from '@modem/worker/protocol';
import type { Clock } from '@platform/Clock';
import type { DecoderHost, DecoderHostListener } from '@platform/DecoderHost';

type SpectrumEvent = Extract<ModemEvent, { type: 'spectrum' }>;

/** Every waveform is a view of this buffer, so that long tests allocate no audio. */
const SILENCE = new Float32Array(15 * 48_000);

/** A worker without signal processing: its waveforms are silent and its decodes are handed in. */
export class FakeDecoderHost implements DecoderHost {
  startCount = 0;
  streamId = 0;
  mode: Mode = 'FT8';
  priors: ReceiverPriors | null = null;
  restoredCallsigns: readonly string[] = [];
  /** Time of the first sample of the latest audio chunk. */
  lastAudioStartMs: number | null = null;
  /** While false, the worker answers nothing, not even with `ready`. */
  isResponsive = true;
  hasJit = true;
  /** While set, synthesis fails with this reason. */
  synthesisFailure: string | null = null;

  private listener: DecoderHostListener | null = null;
  private readonly synthesisRequests = new WeakMap<Float32Array, SynthesisRequest>();

  constructor(private readonly clock: Clock) {}

  start(listener: DecoderHostListener): void {
    this.startCount++;
    this.listener = listener;
    this.reply({ type: 'ready' });
    this.reply({ type: 'speed', hasJit: this.hasJit });
  }

  send(request: ModemRequest): void {
    switch (request.type) {
      case 'startStream':
        this.streamId = request.streamId;
        this.mode = request.mode;
        return;
      case 'setPriors':
        this.priors = request.priors;
        return;
      case 'restoreState':
        this.restoredCallsigns = request.callsigns;
        return;
      case 'audio':
        this.lastAudioStartMs = request.startMs;
        return;
      case 'synthesize':
        return this.reply(this.synthesize(request));
      case 'ping':
        return this.reply({ type: 'pong' });
    }
  }

  stop(): void {
    this.listener = null;
  }

  /** Ends the worker as if its process had died. */
  terminate(): void {
    const { listener } = this;
    this.listener = null;
    listener?.onTerminated('process terminated');
  }

  emit(event: ModemEvent): void {
    this.listener?.onEvent(event);
  }

  emitDecodes(decodes: readonly ModemDecode[]): void {
    decodes.forEach(decode => this.emit({ type: 'decode', streamId: this.streamId, decode }));
  }

  emitSlotDecoded(slotStartMs: number, stage: 'onTime' | 'final'): void {
    this.emit({ type: 'slotDecoded', streamId: this.streamId, slotStartMs, stage });
  }

  emitSpectrum(row: Partial<SpectrumEvent> = {}): void {
    this.emit({
      type: 'spectrum',
      streamId: this.streamId,
      timeMs: this.clock.getWallTimeMs(),
      bins: new Uint8Array(SPECTRUM_BIN_COUNT),
      rmsDbfs: -30,
      isClipping: false,
      ...row,
    });
  }

  /** Returns the request from which this host made `samples`. */
  findSynthesisRequest(samples: Float32Array): SynthesisRequest | undefined {
    return this.synthesisRequests.get(samples);
  }

  private synthesize(request: SynthesisRequest): ModemEvent {
    const { requestId, content, mode, sampleRateHz } = request;
    if (this.synthesisFailure !== null) {
      return { type: 'synthesisFailed', requestId, reason: this.synthesisFailure };
    }
    const leadMs = content.kind === 'message' ? content.leadToneMs : 0;
    const signalMs =
      content.kind === 'tone' ? content.durationMs : MODE_PARAMETERS[mode].durationMs;
    const samples = SILENCE.subarray(0, ((leadMs + signalMs) * sampleRateHz) / 1000);
    this.synthesisRequests.set(samples, request);
    return { type: 'waveform', requestId, samples, leadMs };
  }

  private reply(event: ModemEvent): void {
    const { listener } = this;
    this.clock.startTimer(() => {
      if (this.isResponsive && listener === this.listener) {
        this.emit(event);
      }
    }, 0);
  }
}
