import type { Decode } from '@appTypes/Decode';
import { DEFAULT_HASH_TABLE_CAPACITY } from '@modem/message';

/** The most recently decoded callsigns with their grids. It outlives the worker's hash table. */
export class HeardStations {
  /** Least recently heard first. */
  private readonly gridByCall = new Map<string, string | null>();

  addDecode({ fromCall, toCall, grid }: Decode): void {
    this.addStation(toCall, null);
    this.addStation(fromCall, grid);
  }

  findGrid(callsign: string): string | null {
    return this.gridByCall.get(callsign) ?? null;
  }

  /** Returns the callsigns, oldest first. */
  getCallsigns(): string[] {
    return [...this.gridByCall.keys()];
  }

  private addStation(callsign: string | null, grid: string | null): void {
    if (callsign === null) {
      return;
    }
    const knownGrid = grid ?? this.findGrid(callsign);
    this.gridByCall.delete(callsign);
    this.gridByCall.set(callsign, knownGrid);
    if (this.gridByCall.size > DEFAULT_HASH_TABLE_CAPACITY) {
      const [oldestCall] = this.gridByCall.keys();
      this.gridByCall.delete(oldestCall);
    }
  }
}
