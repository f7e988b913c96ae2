/**
 * The receiver as its hosts see it. It is cooperative: `pushAudio` only stores samples, and each
 * `runStep` does a few milliseconds of work. A stage gives way to the next one when that is due, and
 * candidates are tried strongest first, so a slow device loses its weakest decodes and stays current.
 */
import { type CallsignHashTable, packMessage, unpackMessage } from '../message';
import { type Mode, MODE_PARAMETERS } from '../mode';
import type { ModemDecode, ReceiverPriors } from '../worker/protocol';
import { FRAME_FORMATS } from './frameFormat';
import { createMyCallTemplates, createPartnerExpectations } from './priors/contactPriors';
import type { Expectations } from './priors/expectations';
import { StationHistory } from './priors/StationHistory';
import { type SlotDecode, SlotDecoder, type StageInput } from './SlotDecoder';
import { STAGE_PLANS, type StagePlan } from './stages';
import type { Steps } from './steps';
import { AUDIO_SAMPLES_PER_MS, SlotAssembler, type SlotAudio } from './streaming/SlotAssembler';

/** The final stage may run for this fraction of a slot; the next slot's first stage is due later. */
const FINAL_STAGE_SLOT_FRACTION = 0.5;
/** If the `onTime` stage could not finish, its end is reported this long before the slot's. */
const ON_TIME_MARGIN_MS = 250;
/** Slots kept when audio arrives in a burst, the open one included. Older ones are dropped. */
const MAX_PENDING_SLOT_COUNT = 3;

export interface StageEnd {
  readonly slotStartMs: number;
  /** `onTime`: the reply can be chosen. `final`: no more decodes follow. Each occurs once a slot. */
  readonly stage: 'onTime' | 'final';
}

export interface StreamingReceiverOptions {
  readonly mode: Mode;
  /** Resolves hashed callsigns, and receives the callsigns that are decoded in full. */
  readonly hashTable: CallsignHashTable;
  /** A monotonic clock for deadlines. Without it, a stage runs until the next one is due. */
  readonly getTimeMs?: () => number;
  readonly onDecode: (decode: ModemDecode) => void;
  readonly onStageEnd?: (stageEnd: StageEnd) => void;
}

interface PendingSlot {
  readonly audio: SlotAudio;
  /** The last stage that was started; -1 before the first. */
  stageIndex: number;
  isOnTimeReported: boolean;
}

interface RunningStage {
  readonly plan: StagePlan;
  readonly steps: Steps;
  readonly startMs: number;
}

export class StreamingReceiver {
  private readonly slotMs: number;
  private readonly plans: readonly StagePlan[];
  private readonly assembler: SlotAssembler;
  private readonly decoder: SlotDecoder;
  private readonly history: StationHistory;
  private priors: ReceiverPriors | undefined;
  /** Oldest first; only the first is being decoded. */
  private readonly slots: PendingSlot[] = [];
  private stage: RunningStage | undefined;

  constructor(private readonly options: StreamingReceiverOptions) {
    const { mode } = options;
    this.slotMs = MODE_PARAMETERS[mode].slotMs;
    this.plans = STAGE_PLANS[mode];
    this.assembler = new SlotAssembler(this.slotMs, audio => this.enqueueSlot(audio));
    this.decoder = new SlotDecoder(FRAME_FORMATS[mode], decode => this.emitDecode(decode));
    this.history = new StationHistory(this.slotMs);
  }

  /** Copies 12 kHz `samples`, the first of which was captured at Unix time `startMs`. */
  pushAudio(samples: Float32Array, startMs: number): void {
    this.assembler.pushAudio(samples, startMs);
  }

  /** Declares that the open slot gets no more audio, which makes its final stage due. */
  flush(): void {
    this.assembler.closeSlot();
  }

  /** Takes effect from the next stage. */
  setPriors(priors: ReceiverPriors): void {
    this.priors = priors;
    const calls = [priors.myCall, priors.partner?.call];
    this.options.hashTable.setPreferredCallsigns(calls.filter(call => typeof call === 'string'));
  }

  /** Restores the predictions of an earlier receiver from the decodes that it emitted. */
  restoreDecodes(decodes: readonly ModemDecode[]): void {
    for (const decode of [...decodes].sort((a, b) => a.slotStartMs - b.slotStartMs)) {
      const payload = packMessage(decode.message);
      if (payload !== null && !decode.isAssisted) {
        this.history.addMessage({ ...decode, payload });
      }
    }
  }

  /** Does one bounded step of work, and returns true if more work is waiting. */
  runStep(): boolean {
    const slot = this.slots[0];
    if (!slot) {
      return false;
    }
    const dueIndex = this.getDueStageIndex(slot);
    if (dueIndex > slot.stageIndex) {
      this.startStage(slot, dueIndex);
    }
    if (!this.stage) {
      return false;
    }
    const { plan, steps, startMs } = this.stage;
    const isDone = steps.next().done;
    const elapsedMs = this.getTimeMs() - startMs;
    if (plan.name === 'final') {
      if (elapsedMs >= this.slotMs - plan.dueMs - ON_TIME_MARGIN_MS) {
        this.reportOnTime(slot);
      }
      if (isDone || elapsedMs >= FINAL_STAGE_SLOT_FRACTION * this.slotMs) {
        this.finishSlot();
      }
    } else if (isDone) {
      this.stage = undefined;
      if (plan.name === 'onTime') {
        this.reportOnTime(slot);
      }
    }
    return this.hasWork();
  }

  private getTimeMs(): number {
    return this.options.getTimeMs?.() ?? 0;
  }

  private hasWork(): boolean {
    const slot = this.slots[0];
    if (this.stage) {
      return true;
    }
    return slot !== undefined && this.getDueStageIndex(slot) > slot.stageIndex;
  }

  private enqueueSlot(audio: SlotAudio): void {
    this.slots.push({ audio, stageIndex: -1, isOnTimeReported: false });
    if (this.slots.length > MAX_PENDING_SLOT_COUNT) {
      this.finishSlot();
    }
  }

  private getDueStageIndex({ audio }: PendingSlot): number {
    const receivedMs = audio.isClosed ? Infinity : audio.endIndex / AUDIO_SAMPLES_PER_MS;
    return this.plans.filter(plan => plan.dueMs <= receivedMs).length - 1;
  }

  /** Abandons the running stage, if any. A stage that was skipped lends its passes to this one. */
  private startStage(slot: PendingSlot, stageIndex: number): void {
    if (slot.stageIndex < 0) {
      this.decoder.startSlot();
    }
    const skippedPlans = this.plans.slice(slot.stageIndex + 1, stageIndex + 1);
    const plan = {
      ...this.plans[stageIndex],
      passes: skippedPlans.flatMap(({ passes }) => passes),
    };
    slot.stageIndex = stageIndex;
    const steps = this.decoder.runStage(this.createStageInput(slot.audio, plan));
    this.stage = { plan, steps, startMs: this.getTimeMs() };
  }

  private createStageInput(audio: SlotAudio, plan: StagePlan): StageInput {
    const myCall = this.priors?.myCall;
    const partner = this.getPartnerExpectations(audio.slotStartMs);
    const predictions = this.history.predictSlot(audio.slotStartMs);
    // A stage sees the same audio however it was divided into chunks.
    const endIndex = Math.min(audio.endIndex, plan.dueMs * AUDIO_SAMPLES_PER_MS);
    return {
      plan,
      audio: audio.samples.subarray(0, endIndex),
      timestampGap: audio.timestampGap,
      templates: [
        ...(myCall ? createMyCallTemplates(myCall) : []),
        ...(partner?.templates ?? []),
        ...predictions.templates,
      ],
      partnerTargets: partner?.targets ?? [],
      predictedTargets: predictions.targets,
      priorityFreqHz: partner?.targets[0]?.freqHz ?? this.priors?.rxFreqHz,
    };
  }

  private getPartnerExpectations(slotStartMs: number): Expectations | undefined {
    const { myCall, partner } = this.priors ?? {};
    const parity = (slotStartMs / this.slotMs) % 2 === 0 ? 'even' : 'odd';
    if (!myCall || partner?.parity !== parity) {
      return undefined;
    }
    return createPartnerExpectations(myCall, partner);
  }

  private emitDecode({ payload, freqHz, dtSec, snrDb, isAssisted }: SlotDecode): void {
    const { hashTable, onDecode } = this.options;
    const { slotStartMs } = this.slots[0].audio;
    const message = unpackMessage(payload, hashTable);
    if (!message) {
      return;
    }
    for (const callsign of message.callsigns) {
      hashTable.addCallsign(callsign);
    }
    if (!isAssisted) {
      this.history.addMessage({ slotStartMs, payload, freqHz, dtSec });
    }
    onDecode({ slotStartMs, message: message.text, snrDb, dtSec, freqHz, isAssisted });
  }

  private reportOnTime(slot: PendingSlot): void {
    if (slot.isOnTimeReported) {
      return;
    }
    slot.isOnTimeReported = true;
    this.options.onStageEnd?.({ slotStartMs: slot.audio.slotStartMs, stage: 'onTime' });
  }

  private finishSlot(): void {
    const [slot] = this.slots.splice(0, 1);
    this.stage = undefined;
    this.reportOnTime(slot);
    this.options.onStageEnd?.({ slotStartMs: slot.audio.slotStartMs, stage: 'final' });
  }
}
