import mitt from 'mitt';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';

import type { Decode } from '@appTypes/Decode';
import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { createDecode, type HistorySlot } from '@core/decodeHistory';
import { getSlotParity } from '@core/slot';
import { hasTuningChanged } from '@core/transmitRules';
import type { Mode } from '@modem/mode';
import type { ModemDecode, PartnerPrior } from '@modem/worker/protocol';
import type { Platform } from '@platform/Platform';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import type { AudioService, TimedChunk } from './AudioService';
import { CLOCK_STEP_THRESHOLD_MS, type ClockService } from './ClockService';
import type { DecoderService, StreamEvent } from './DecoderService';
import { HeardStations } from './HeardStations';
import type { LevelReading } from './LevelMeter';
import { subscribeToEvent, Timer, unsubscribeAll } from './subscriptions';
import type { TransmitService } from './TransmitService';
import type { Transmission } from './transmitTypes';

export interface ReceivedSlot extends HistorySlot {
  readonly transmission: Transmission | null;
}

export interface ReceiveState {
  /** The slots with content on the current dial frequency and mode, newest first. */
  readonly slots: readonly ReceivedSlot[];
  readonly lastDecodedSlotStartMs: number | null;
}

export interface SpectrumRow extends LevelReading {
  readonly timeMs: number;
  readonly bins: Uint8Array;
}

export interface SlotProgress {
  readonly slotStartMs: number;
  readonly stage: 'onTime' | 'final';
}

export type ReceiveEvents = {
  decodes: readonly Decode[];
  slotDecoded: SlotProgress;
  spectrum: SpectrumRow;
};

export interface ReceiveDependencies {
  readonly platform: Pick<Platform, 'clock'>;
  readonly profile: ProfileService;
  readonly clock: ClockService;
  readonly audio: AudioService;
  readonly decoder: DecoderService;
  readonly transmit: TransmitService;
}

/** Audio that was captured on one dial frequency, in one mode, without a clock step. */
interface Stream {
  readonly id: number;
  readonly mode: Mode;
  readonly dialFreqHz: number;
  readonly startMs: number;
}

const MAX_SLOT_COUNT = 40;
const BATCH_DELAY_MS = 100;
/** The worker predicts messages from the previous slot of each parity. */
const RESTORED_SLOT_COUNT = 2;

/** Feeds captured audio to the decoder, and turns its results into Decode entities. */
export class ReceiveService implements Service {
  readonly events = mitt<ReceiveEvents>();
  readonly store = createStore<ReceiveState>(() => ({ slots: [], lastDecodedSlotStartMs: null }));

  private readonly subscriptions: Unsubscribe[] = [];
  private readonly heardStations = new HeardStations();
  private readonly batchTimer: Timer;
  private stream: Stream = { id: 0, mode: 'FT8', dialFreqHz: 0, startMs: 0 };
  private batch: Decode[] = [];
  private partner: PartnerPrior | null = null;
  private isDialKnown = true;

  constructor(private readonly dependencies: ReceiveDependencies) {
    this.batchTimer = new Timer(dependencies.platform.clock);
  }

  start(): void {
    const { audio, clock, decoder, profile, transmit } = this.dependencies;
    this.subscriptions.push(
      subscribeToEvent(audio.events, 'chunk', chunk => this.sendAudio(chunk)),
      subscribeToEvent(decoder.events, 'ready', () => this.restoreWorker()),
      subscribeToEvent(decoder.events, 'stream', event => this.handleStreamEvent(event)),
      subscribeToEvent(transmit.events, 'started', transmission => {
        this.updateSlot(transmission.slotStartMs, () => ({ transmission }));
      }),
      subscribeToEvent(clock.events, 'change', ({ deltaMs }) => {
        if (Math.abs(deltaMs) > CLOCK_STEP_THRESHOLD_MS) {
          this.startStream();
        }
      }),
      profile.subscribe((current, previous) => {
        if (hasTuningChanged(current, previous)) {
          this.startStream();
          this.store.setState({ slots: [], lastDecodedSlotStartMs: null });
        }
        if (current.callsign !== previous.callsign || current.rxFreqHz !== previous.rxFreqHz) {
          this.sendPriors();
        }
      }),
    );
    this.startStream();
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
    this.batchTimer.cancel();
  }

  /** Returns the grid that exactly `callsign` last sent. */
  findGrid(callsign: string): string | null {
    return this.heardStations.findGrid(callsign);
  }

  /** Tells the decoder whose messages to look for first, and whose hash wins a collision. */
  setPartner(partner: PartnerPrior | null): void {
    const previous = this.partner;
    this.partner = partner;
    if (JSON.stringify(partner) !== JSON.stringify(previous)) {
      this.sendPriors();
    }
  }

  /** While false, the radio is not on the profile's dial frequency, so decodes are dropped. */
  setDialKnown(isDialKnown: boolean): void {
    if (isDialKnown !== this.isDialKnown) {
      this.isDialKnown = isDialKnown;
      this.startStream();
    }
  }

  private startStream(): void {
    const { clock, decoder, profile } = this.dependencies;
    this.flushBatch();
    const { defaultMode: mode, dialFreqHz } = profile.getProfile();
    this.stream = { id: this.stream.id + 1, mode, dialFreqHz, startMs: clock.getNowMs() };
    decoder.send({ type: 'startStream', streamId: this.stream.id, mode });
  }

  private restoreWorker(): void {
    const { decoder } = this.dependencies;
    const recentSlots = this.store.getState().slots.slice(0, RESTORED_SLOT_COUNT);
    decoder.send({ type: 'startStream', streamId: this.stream.id, mode: this.stream.mode });
    decoder.send({
      type: 'restoreState',
      callsigns: this.heardStations.getCallsigns(),
      recentDecodes: recentSlots.flatMap(slot => slot.decodes),
    });
    this.sendPriors();
  }

  private sendPriors(): void {
    const { callsign, rxFreqHz } = this.dependencies.profile.getProfile();
    const priors = { myCall: callsign || null, partner: this.partner, rxFreqHz };
    this.dependencies.decoder.send({ type: 'setPriors', priors });
  }

  private sendAudio(chunk: TimedChunk): void {
    const endMs = chunk.startMs + (chunk.samples.length * 1000) / chunk.sampleRateHz;
    // A chunk that was still queued when the stream began belongs to the previous one.
    if (endMs > this.stream.startMs) {
      this.dependencies.decoder.send({ type: 'audio', ...chunk });
    }
  }

  private handleStreamEvent(event: StreamEvent): void {
    if (event.streamId !== this.stream.id) {
      return;
    }
    if (event.type === 'decode') {
      if (this.isDialKnown) {
        this.addDecode(event.decode);
      }
    } else if (event.type === 'spectrum') {
      const { audio, transmit } = this.dependencies;
      audio.levelMeter.addReading(event, transmit.isTransmitting());
      this.events.emit('spectrum', event);
    } else {
      this.flushBatch();
      this.store.setState({ lastDecodedSlotStartMs: event.slotStartMs });
      this.events.emit('slotDecoded', { slotStartMs: event.slotStartMs, stage: event.stage });
    }
  }

  private addDecode(modemDecode: ModemDecode): void {
    const { mode, dialFreqHz } = this.stream;
    const decode = createDecode({
      ...modemDecode,
      id: createUuid(),
      mode,
      dialFreqHz,
      snrDb: Math.round(modemDecode.snrDb),
      dtSec: Math.round(modemDecode.dtSec * 10) / 10,
      freqHz: Math.round(modemDecode.freqHz),
    });
    const slot = this.findSlot(decode.slotStartMs);
    const isOwnEcho =
      decode.fromCall === this.dependencies.profile.getProfile().callsign ||
      decode.message === slot?.transmission?.text;
    const isSameMessage = (other: Decode): boolean =>
      other.message === decode.message && other.slotStartMs === decode.slotStartMs;
    if (isOwnEcho || slot?.decodes.some(isSameMessage) || this.batch.some(isSameMessage)) {
      return;
    }
    this.batch.push(decode);
    if (!this.batchTimer.isPending()) {
      this.batchTimer.start(() => this.flushBatch(), BATCH_DELAY_MS);
    }
  }

  private flushBatch(): void {
    const decodes = this.batch;
    this.batch = [];
    this.batchTimer.cancel();
    if (decodes.length === 0) {
      return;
    }
    decodes.forEach(decode => this.heardStations.addDecode(decode));
    for (const slotStartMs of new Set(decodes.map(decode => decode.slotStartMs))) {
      const slotDecodes = decodes.filter(decode => decode.slotStartMs === slotStartMs);
      this.updateSlot(slotStartMs, slot => ({ decodes: [...slot.decodes, ...slotDecodes] }));
    }
    this.dependencies.clock.addDecodes(decodes);
    this.events.emit('decodes', decodes);
  }

  private findSlot(slotStartMs: number): ReceivedSlot | undefined {
    return this.store.getState().slots.find(slot => slot.slotStartMs === slotStartMs);
  }

  private updateSlot(
    slotStartMs: number,
    getChanges: (slot: ReceivedSlot) => Partial<ReceivedSlot>,
  ): void {
    const { mode, dialFreqHz } = this.stream;
    const slot = this.findSlot(slotStartMs) ?? {
      slotStartMs,
      mode,
      parity: getSlotParity(slotStartMs, mode),
      dialFreqHz,
      decodes: [],
      transmission: null,
    };
    // Slots in the future remain from before the clock was set back, and would stay on top.
    const latestStartMs = Math.max(slotStartMs, this.dependencies.clock.getNowMs());
    const otherSlots = this.store
      .getState()
      .slots.filter(other => other !== slot && other.slotStartMs <= latestStartMs);
    const slots = [{ ...slot, ...getChanges(slot) }, ...otherSlots]
      .sort((first, second) => second.slotStartMs - first.slotStartMs)
      .slice(0, MAX_SLOT_COUNT);
    this.store.setState({ slots });
  }
}
