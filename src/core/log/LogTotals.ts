import { BANDS } from '../band';
import { getGridSquare, isValidGrid } from '../grid';

/** The part of an entry that totals and duplicate checks need. */
export interface ContactSummary {
  readonly call: string;
  readonly grid: string | null;
  readonly band: string;
  readonly mode: string;
  readonly qsoDateMs: number;
  readonly dxccCode: number | null;
}

export interface CategoryCount {
  readonly category: string;
  readonly count: number;
}

export interface LogStatistics {
  readonly contactCount: number;
  readonly countryCount: number;
  readonly gridCount: number;
  /** By rising frequency; bands outside the ADIF enumeration come last. */
  readonly bandCounts: readonly CategoryCount[];
  /** By falling count. */
  readonly modeCounts: readonly CategoryCount[];
  /** Keyed by `year * 12 + monthIndex`, in UTC. */
  readonly monthCounts: ReadonlyMap<number, number>;
}

function addCount<Key>(counts: Map<Key, number>, key: Key | null, delta: number): void {
  if (key === null) {
    return;
  }
  const count = (counts.get(key) ?? 0) + delta;
  if (count > 0) {
    counts.set(key, count);
  } else {
    counts.delete(key);
  }
}

function findGridSquare(grid: string | null): string | null {
  const square = getGridSquare(grid ?? '');
  return isValidGrid(square) ? square : null;
}

function getBandOrder(name: string): number {
  const index = BANDS.findIndex(band => band.name === name);
  return index < 0 ? BANDS.length : index;
}

function listCounts(counts: Map<string, number>): CategoryCount[] {
  return Array.from(counts, ([category, count]) => ({ category, count }));
}

/** Counts contacts by callsign, country, grid square, band, mode and month. */
export class LogTotals {
  private contactCount = 0;
  private readonly calls = new Map<string, number>();
  private readonly countries = new Map<number, number>();
  private readonly gridSquares = new Map<string, number>();
  private readonly bands = new Map<string, number>();
  private readonly modes = new Map<string, number>();
  private readonly months = new Map<number, number>();

  addContact(contact: ContactSummary): void {
    this.updateCounts(contact, 1);
  }

  removeContact(contact: ContactSummary): void {
    this.updateCounts(contact, -1);
  }

  hasCall(call: string): boolean {
    return this.calls.has(call);
  }

  hasCountry(dxccCode: number): boolean {
    return this.countries.has(dxccCode);
  }

  isNewGrid(grid: string | null): boolean {
    const square = findGridSquare(grid);
    return square !== null && !this.gridSquares.has(square);
  }

  getStatistics(): LogStatistics {
    return {
      contactCount: this.contactCount,
      countryCount: this.countries.size,
      gridCount: this.gridSquares.size,
      bandCounts: listCounts(this.bands).sort(
        (left, right) => getBandOrder(left.category) - getBandOrder(right.category),
      ),
      modeCounts: listCounts(this.modes).sort((left, right) => right.count - left.count),
      monthCounts: new Map(this.months),
    };
  }

  private updateCounts(contact: ContactSummary, delta: number): void {
    const date = new Date(contact.qsoDateMs);
    this.contactCount += delta;
    addCount(this.calls, contact.call, delta);
    addCount(this.countries, contact.dxccCode, delta);
    addCount(this.gridSquares, findGridSquare(contact.grid), delta);
    addCount(this.bands, contact.band, delta);
    addCount(this.modes, contact.mode, delta);
    addCount(this.months, date.getUTCFullYear() * 12 + date.getUTCMonth(), delta);
  }
}
