import type { Decode } from '@appTypes/Decode';
import { type Mode, MODE_PARAMETERS, TRANSMIT_START_MS } from '@modem/mode';
import { SPECTRUM_BIN_COUNT, SPECTRUM_ROW_INTERVAL_MS } from '@modem/worker/protocol';

import { getSlotParity, getSlotStartMs, type Parity } from '../slot';
import type { SlotActivity } from './findClearFrequency';

interface SlotRecord {
  readonly slotStartMs: number;
  readonly levelSums: Uint32Array;
  readonly decodeFreqsHz: number[];
  rowCount: number;
  hasTransmission: boolean;
}

/** Outlasts a run of transmissions, during which the transmit parity cannot be heard. */
const MAX_AGE_MS = 5 * 60_000;
const MAX_SLOT_COUNT = 4;
/** The part of a transmission's duration that must have been received for a slot to count. */
const MIN_COVERAGE = 0.7;

/** Records which frequencies were in use in the recent slots of one band and mode. */
export class ActivityHistory {
  /** Newest first. */
  private records: SlotRecord[] = [];

  constructor(private readonly mode: Mode) {}

  addRow(levels: Uint8Array, timeMs: number): void {
    const slotStartMs = getSlotStartMs(timeMs, this.mode);
    const record = this.findRecord(slotStartMs) ?? this.startSlot(slotStartMs);
    const signalTimeMs = timeMs - slotStartMs - TRANSMIT_START_MS;
    if (signalTimeMs < 0 || signalTimeMs > MODE_PARAMETERS[this.mode].durationMs) {
      return;
    }
    const { levelSums } = record;
    for (let index = 0; index < levels.length; index++) {
      levelSums[index] += levels[index];
    }
    record.rowCount++;
  }

  addDecode(decode: Decode): void {
    this.findRecord(decode.slotStartMs)?.decodeFreqsHz.push(decode.freqHz);
  }

  markTransmission(slotStartMs: number): void {
    const record = this.findRecord(slotStartMs);
    if (record) {
      record.hasTransmission = true;
    }
  }

  /** Returns the latest slots of `parity` in which the station listened. */
  getActivity(parity: Parity, nowMs: number): SlotActivity[] {
    const minRowCount =
      (MIN_COVERAGE * MODE_PARAMETERS[this.mode].durationMs) / SPECTRUM_ROW_INTERVAL_MS;
    return this.records
      .filter(
        record =>
          getSlotParity(record.slotStartMs, this.mode) === parity &&
          nowMs - record.slotStartMs < MAX_AGE_MS &&
          record.rowCount >= minRowCount &&
          !record.hasTransmission,
      )
      .slice(0, MAX_SLOT_COUNT)
      .map(({ levelSums, rowCount, decodeFreqsHz }) => ({
        meanLevels: new Float32Array(levelSums).map(sum => sum / rowCount),
        decodeFreqsHz,
      }));
  }

  private findRecord(slotStartMs: number): SlotRecord | undefined {
    return this.records.find(record => record.slotStartMs === slotStartMs);
  }

  private startSlot(slotStartMs: number): SlotRecord {
    const record = {
      slotStartMs,
      levelSums: new Uint32Array(SPECTRUM_BIN_COUNT),
      decodeFreqsHz: [],
      rowCount: 0,
      hasTransmission: false,
    };
    const recentRecords = this.records.filter(
      other => Math.abs(slotStartMs - other.slotStartMs) < MAX_AGE_MS,
    );
    this.records = [record, ...recentRecords];
    return record;
  }
}
