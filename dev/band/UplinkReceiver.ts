import { getSlotStartMs } from '@core/slot';
import type { Mode } from '@modem/mode';
import type { ModemDecode, ModemEvent } from '@modem/worker/protocol';
import type { DecoderHost } from '@platform/DecoderHost';
import type { NoiseSource } from './NoiseSource';
import type { UserTransmission } from './SimulatedAudioOutput';

export interface UplinkReceiverOptions {
  readonly host: DecoderHost;
  readonly noise: NoiseSource;
  /** The stations' callsigns, so that their hashes resolve. */
  readonly callsigns: readonly string[];
  readonly onDecode: (decode: ModemDecode) => void;
}

const UPLINK_SNR_DB = -5;

/**
 * The stations' shared receiver: the real modem, in a host of its own, decodes the user's audio
 * in noise. It gets audio only from the start of a transmission until its decode or the slot's end.
 */
export class UplinkReceiver {
  private isStarted = false;
  private isReady = false;
  private streamId = 0;
  private slot: {
    startMs: number;
    mode: Mode;
    transmission: UserTransmission;
    isDecoded: boolean;
  } | null = null;

  constructor(private readonly options: UplinkReceiverOptions) {}

  /** `transmission` is the one on the air during the chunk, if any. */
  processChunk(
    mode: Mode,
    startMs: number,
    durationMs: number,
    transmission: UserTransmission | null,
  ): void {
    this.startHost();
    if (!this.isReady) {
      return;
    }
    const slotStartMs = getSlotStartMs(startMs + durationMs / 2, mode);
    if (
      transmission &&
      (transmission !== this.slot?.transmission || slotStartMs !== this.slot.startMs)
    ) {
      this.slot = { startMs: slotStartMs, mode, transmission, isDecoded: false };
      this.startStream(mode);
    }
    if (this.slot?.startMs === slotStartMs && !this.slot.isDecoded) {
      this.sendAudio(this.slot.transmission, startMs, durationMs);
    }
  }

  private startHost(): void {
    if (this.isStarted) {
      return;
    }
    this.isStarted = true;
    this.options.host.start({
      onEvent: event => this.handleEvent(event),
      onTerminated: () => this.resetState(),
    });
  }

  private resetState(): void {
    this.isStarted = false;
    this.isReady = false;
    this.slot = null;
  }

  private startStream(mode: Mode): void {
    const { host, callsigns } = this.options;
    host.send({ type: 'startStream', streamId: ++this.streamId, mode });
    host.send({ type: 'restoreState', callsigns, recentDecodes: [] });
  }

  private handleEvent(event: ModemEvent): void {
    this.isReady ||= event.type === 'ready';
    if (event.type !== 'decode' || event.streamId !== this.streamId || this.slot === null) {
      return;
    }
    this.slot.isDecoded = true;
    // A new stream cancels the search for weaker signals, of which there are none.
    this.startStream(this.slot.mode);
    this.options.onDecode(event.decode);
  }

  private sendAudio(transmission: UserTransmission, startMs: number, durationMs: number): void {
    const { host, noise } = this.options;
    const { sampleRateHz } = transmission;
    const getSampleIndex = (timeMs: number): number =>
      Math.round(((timeMs - transmission.startMs) * sampleRateHz) / 1000);
    const firstIndex = getSampleIndex(startMs);
    const samples = noise.createSamples(getSampleIndex(startMs + durationMs) - firstIndex);
    const amplitude = noise.getSignalAmplitude(UPLINK_SNR_DB, sampleRateHz);
    const endIndex = Math.min(firstIndex + samples.length, getSampleIndex(transmission.keyUpMs));
    for (
      let index = Math.max(firstIndex, getSampleIndex(transmission.keyDownMs));
      index < endIndex;
      index++
    ) {
      samples[index - firstIndex] += amplitude * transmission.samples[index];
    }
    host.send({ type: 'audio', samples, sampleRateHz, startMs });
  }
}
