import type { LogEntry, LogEntryFields } from '@appTypes/LogEntry';

/** Older than any change, so an import never replaces an edit or a deletion from another device. */
export const IMPORTED_UPDATED_AT_MS = 0;

const IDENTITY_PATTERN = /^[A-Z0-9/]{1,20}:[\w.]{0,12}:\w{0,20}$/;

/**
 * Returns the id that every device gives to this imported contact, so that sync merges their
 * imports. Returns null if `call`, `band` or `mode` has a character that an id cannot hold.
 */
export function deriveImportId({ call, band, mode, qsoDateMs }: LogEntryFields): string | null {
  const identity = `${call}:${band}:${mode}`;
  return IDENTITY_PATTERN.test(identity)
    ? `${Math.floor(qsoDateMs / 1000)}:${identity.replace(/\//g, '-')}`
    : null;
}

/**
 * Returns the entries of `imported` to insert beside `stored`, the log's entries with their ids.
 * One that sync has delivered meanwhile is dropped. One whose id now belongs to a tombstone, or to
 * an entry that was edited into another contact, gets an id from `createId`.
 */
export function resolveImportIds(
  imported: readonly LogEntry[],
  stored: readonly LogEntry[],
  createId: () => string,
): LogEntry[] {
  const storedById = new Map(stored.map(entry => [entry.id, entry]));
  return imported.flatMap(entry => {
    const existing = storedById.get(entry.id);
    if (!existing) {
      return entry;
    }
    const isSameContact = !existing.deleted && deriveImportId(existing) === entry.id;
    return isSameContact ? [] : { ...entry, id: createId() };
  });
}
