import type { LogRow } from './logRow';

const BLOCK_ROW_COUNT = 250;

/**
 * Adjacent rows, with the two columns that most queries test. Reading a row misses the CPU cache,
 * so these contiguous copies are several times faster to scan.
 */
export interface RowBlock {
  readonly rows: readonly LogRow[];
  readonly timesMs: readonly number[];
  /** Every row's `search_text`, joined. */
  readonly searchText: string;
}

/** Divides an array of rows into blocks, each built on first use. Appended rows are detected. */
export class RowBlockCache {
  private blocks: (RowBlock | undefined)[] = [];

  constructor(private readonly getRows: () => readonly LogRow[]) {}

  countBlocks(): number {
    return Math.ceil(this.getRows().length / BLOCK_ROW_COUNT);
  }

  getBlock(blockIndex: number): RowBlock {
    const allRows = this.getRows();
    const start = blockIndex * BLOCK_ROW_COUNT;
    const end = Math.min(start + BLOCK_ROW_COUNT, allRows.length);
    const cached = this.blocks[blockIndex];
    if (cached?.rows.length === end - start) {
      return cached;
    }
    const rows = allRows.slice(start, end);
    const timesMs = rows.map(row => row.qso_date_ms);
    const searchText = rows.map(row => row.search_text).join(' ');
    return (this.blocks[blockIndex] = { rows, timesMs, searchText });
  }

  /** Call after replacing the row at `rowIndex`. */
  invalidateRow(rowIndex: number): void {
    this.blocks[Math.floor(rowIndex / BLOCK_ROW_COUNT)] = undefined;
  }

  /** Call after removing rows. */
  invalidateAll(): void {
    this.blocks = [];
  }
}
