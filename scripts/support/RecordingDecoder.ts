import { getSlotParity } from '@core/slot';
import { resampleAudio } from '@modem/dsp/Resampler';
import { CallsignHashTable } from '@modem/message';
import { type Mode, MODE_PARAMETERS, MODEM_SAMPLE_RATE_HZ } from '@modem/mode';
import { streamAudio, StreamingReceiver } from '@modem/receiver';
import type { ModemDecode } from '@modem/worker/protocol';
import { readWavFile } from './wav';

export interface RecordingOptions {
  readonly mode: Mode;
  /** True if the recordings are consecutive slots; otherwise nothing passes between them. */
  readonly sequence?: boolean;
  readonly myCall?: string;
  readonly partnerCall?: string;
  readonly partnerFreq?: number;
}

export interface RecordingResult {
  /** User and system time of the whole process, its compiler and garbage collector included. */
  readonly cpuMs: number;
  readonly decodes: ModemDecode[];
}

/** Returns the file's audio at the modem's sample rate. */
export function readModemAudio(path: string): Float32Array {
  const { samples, sampleRateHz } = readWavFile(path);
  return sampleRateHz === MODEM_SAMPLE_RATE_HZ ? samples : resampleAudio(samples, sampleRateHz);
}

/** Runs recorded audio through the streaming receiver, with every stage and no deadline. */
export class RecordingDecoder {
  private readonly slotMs: number;
  private receiver: StreamingReceiver | undefined;
  private decodes: ModemDecode[] = [];
  private slotStartMs = 0;

  constructor(private readonly options: RecordingOptions) {
    this.slotMs = MODE_PARAMETERS[options.mode].slotMs;
  }

  /** `samples` begin at the start of a slot, and may cover several. */
  decodeRecording(samples: Float32Array): RecordingResult {
    const slotLength = (this.slotMs * MODEM_SAMPLE_RATE_HZ) / 1000;
    const slotCount = Math.max(Math.round(samples.length / slotLength), 1);
    const receiver = this.prepareReceiver();
    const startUsage = process.cpuUsage();
    this.decodes = [];
    streamAudio(receiver, samples.subarray(0, slotCount * slotLength), this.slotStartMs);
    this.slotStartMs += slotCount * this.slotMs;
    const { user, system } = process.cpuUsage(startUsage);
    return { cpuMs: (user + system) / 1000, decodes: this.decodes };
  }

  /** Keeps the parity of later recordings when one of a sequence is unreadable. */
  skipSlot(): void {
    this.slotStartMs += this.slotMs;
  }

  /** The partner is expected in every recording. */
  private prepareReceiver(): StreamingReceiver {
    const { mode, sequence, myCall = null, partnerCall: call, partnerFreq: freqHz } = this.options;
    if (!this.receiver || !sequence) {
      this.receiver = new StreamingReceiver({
        mode,
        hashTable: new CallsignHashTable(),
        onDecode: decode => this.decodes.push(decode),
      });
    }
    const parity = getSlotParity(this.slotStartMs, mode);
    const partner = call && freqHz ? { call, freqHz, parity } : null;
    this.receiver.setPriors({ myCall, partner, rxFreqHz: freqHz ?? 0 });
    return this.receiver;
  }
}
