import type { Decode } from '@appTypes/Decode';

import { encodeStripImage, type StripImage } from './pngStrip';

export interface WaterfallStrip {
  /** Index of the strip's oldest row within its slot. */
  readonly rowOffset: number;
  readonly rowCount: number;
  readonly image: StripImage;
}

/** The rows of one slot. Rows are numbered as they arrive, so a pause in reception leaves no gap. */
export interface WaterfallSlot {
  readonly slotStartMs: number;
  readonly firstRowIndex: number;
  readonly firstRowTimeMs: number;
  readonly encodedRowCount: number;
  readonly strips: readonly WaterfallStrip[];
  readonly decodes: readonly Decode[];
  readonly hasTransmission: boolean;
}

interface SlotRecord {
  /** Replaced on every change, so that views can compare it. */
  slot: WaterfallSlot;
  pendingRows: Uint8Array[];
}

export const ROWS_PER_STRIP = 4;
/** About two minutes, which fills the tallest window. */
export const RETAINED_ROW_COUNT = 800;

/** Holds the recent rows by slot, and encodes them only on request. */
export class StripBuffer {
  /** Newest first. */
  private records: SlotRecord[] = [];
  private nextRowIndex = 0;

  /** Newest first. */
  getSlots(): WaterfallSlot[] {
    return this.records.map(record => record.slot);
  }

  addRow(levels: Uint8Array, timeMs: number, slotStartMs: number): void {
    if (this.records[0]?.slot.slotStartMs !== slotStartMs) {
      this.startSlot(timeMs, slotStartMs);
    }
    this.records[0].pendingRows.push(levels);
    this.nextRowIndex++;
  }

  addDecode(decode: Decode): void {
    const record = this.findRecord(decode.slotStartMs);
    if (record) {
      record.slot = { ...record.slot, decodes: [...record.slot.decodes, decode] };
    }
  }

  markTransmission(slotStartMs: number): void {
    const record = this.findRecord(slotStartMs);
    if (record && !record.slot.hasTransmission) {
      record.slot = { ...record.slot, hasTransmission: true };
    }
  }

  /** Encodes the pending rows of the newest slot that has a strip due; false if none has. */
  encodeNextStrip(): boolean {
    const record = this.records.find(
      ({ pendingRows }, index) => pendingRows.length >= (index === 0 ? ROWS_PER_STRIP : 1),
    );
    if (!record) {
      return false;
    }
    const { slot, pendingRows } = record;
    const strip = {
      rowOffset: slot.encodedRowCount,
      rowCount: pendingRows.length,
      image: encodeStripImage(pendingRows),
    };
    record.slot = {
      ...slot,
      encodedRowCount: slot.encodedRowCount + strip.rowCount,
      strips: [...slot.strips, strip],
    };
    record.pendingRows = [];
    return true;
  }

  clear(): void {
    this.records = [];
  }

  private findRecord(slotStartMs: number): SlotRecord | undefined {
    return this.records.find(record => record.slot.slotStartMs === slotStartMs);
  }

  private startSlot(firstRowTimeMs: number, slotStartMs: number): void {
    const retainedRecords = this.records.filter(
      ({ slot, pendingRows }) =>
        slot.firstRowIndex + slot.encodedRowCount + pendingRows.length >
        this.nextRowIndex - RETAINED_ROW_COUNT,
    );
    const slot = {
      slotStartMs,
      firstRowIndex: this.nextRowIndex,
      firstRowTimeMs,
      encodedRowCount: 0,
      strips: [],
      decodes: [],
      hasTransmission: false,
    };
    this.records = [{ slot, pendingRows: [] }, ...retainedRecords];
  }
}
