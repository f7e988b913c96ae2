import { hashCallsign, type HashBitCount, isEncodableCallsign } from './fields/callsignHash';

export const DEFAULT_HASH_TABLE_CAPACITY = 1000;
export const UNRESOLVED_CALLSIGN = '<...>';

interface Entry {
  readonly callsign: string;
  readonly hash22: number;
}

/**
 * Resolves callsign hashes. Collisions of 10 and 12 bits are routine, so a lookup tries the
 * preferred callsigns first, then the others from the most recently added.
 */
export class CallsignHashTable {
  private preferredEntries: Entry[] = [];
  /** Most recently added first. */
  private recentEntries: Entry[] = [];

  constructor(private readonly capacity: number = DEFAULT_HASH_TABLE_CAPACITY) {}

  /** Replaces the callsigns, our own and the partner's, that win collisions and are never evicted. */
  setPreferredCallsigns(callsigns: readonly string[]): void {
    this.preferredEntries = callsigns.filter(isEncodableCallsign).map(createEntry);
  }

  /** Makes `callsign` the most recent entry, evicting the oldest when `capacity` is exceeded. */
  addCallsign(callsign: string): void {
    if (!isEncodableCallsign(callsign)) {
      return;
    }
    const index = this.recentEntries.findIndex(entry => entry.callsign === callsign);
    if (index >= 0) {
      this.recentEntries.splice(index, 1);
    }
    this.recentEntries.unshift(createEntry(callsign));
    if (this.recentEntries.length > this.capacity) {
      this.recentEntries.pop();
    }
  }

  /** Returns the added callsigns, oldest first: adding them in this order restores the table. */
  getCallsigns(): string[] {
    return this.recentEntries.map(entry => entry.callsign).reverse();
  }

  findCallsign(hash: number, bitCount: HashBitCount): string | null {
    const matchesHash = ({ hash22 }: Entry): boolean => hash22 >> (22 - bitCount) === hash;
    const entry = this.preferredEntries.find(matchesHash) ?? this.recentEntries.find(matchesHash);
    return entry?.callsign ?? null;
  }

  /** Returns the callsign in angle brackets, or `<...>` if none matches. */
  formatHash(hash: number, bitCount: HashBitCount): string {
    const callsign = this.findCallsign(hash, bitCount);
    return callsign === null ? UNRESOLVED_CALLSIGN : `<${callsign}>`;
  }
}

function createEntry(callsign: string): Entry {
  return { callsign, hash22: hashCallsign(callsign, 22) };
}
