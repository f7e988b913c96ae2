import type { LogEntry } from '@appTypes/LogEntry';

import { formatSyncLine, parseSyncLine } from './syncFile';

/**
 * Whether `candidate` replaces `current`, another version of the same entry. The order is total,
 * so every device selects the same version whatever the order of merging.
 */
function isNewerVersion(candidate: LogEntry, current: LogEntry): boolean {
  if (candidate.updatedAtMs !== current.updatedAtMs) {
    return candidate.updatedAtMs > current.updatedAtMs;
  }
  if (candidate.deleted !== current.deleted) {
    return current.deleted;
  }
  return formatSyncLine(candidate) > formatSyncLine(current);
}

/** `isNewerVersion` for lines. A valid line replaces an invalid or absent one. */
export function isNewerLine(candidateLine: string, currentLine: string | undefined): boolean {
  if (currentLine === undefined) {
    return true;
  }
  if (candidateLine === currentLine) {
    return false;
  }
  const candidate = parseSyncLine(candidateLine);
  const current = parseSyncLine(currentLine);
  return candidate !== null && (current === null || isNewerVersion(candidate, current));
}

/**
 * Returns the version to store, or null to keep `local`. With `isRestored`, a local contact
 * outlives a remote tombstone: it is stamped so that it replaces the tombstone on every device.
 */
export function mergeEntry(
  local: LogEntry | undefined,
  remote: LogEntry,
  isRestored: boolean,
): LogEntry | null {
  if (local && !isNewerVersion(remote, local)) {
    return null;
  }
  if (isRestored && local && !local.deleted && remote.deleted) {
    return { ...local, updatedAtMs: remote.updatedAtMs + 1 };
  }
  return remote;
}
