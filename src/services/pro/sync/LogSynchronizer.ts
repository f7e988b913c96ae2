import type { LogEntry } from '@appTypes/LogEntry';
import { isNewerLine, mergeEntry } from '@core/sync/merge';
import { formatSyncLine, isSyncFileName, parseSyncLine, SYNC_HEADER } from '@core/sync/syncFile';
import { BATCH_SIZE, type LogRepository } from '@database/LogRepository';
import type { CloudFile, CloudStore } from '@platform/CloudStore';

import { type Job, JobCancelledError } from '../../log/Job';
import type { LogDatabase } from '../../log/LogDatabase';
import type { StoredValue } from '../../StoredValue';
import {
  type CloudChanges,
  type FileCursor,
  type FileCursors,
  type FileProblem,
  readCloudChanges,
} from './readCloudChanges';
import type { SyncIdentity } from './SyncIdentity';

/** Files in these states are expected to become complete. */
const TRANSIENT_PROBLEMS: readonly FileProblem[] = ['downloading', 'incomplete'];

interface SyncPass extends CloudChanges {
  readonly job: Job;
  /** The generation of the log when the pass began. A restore raises it. */
  readonly generation: number;
  /** The log was restored, and has not yet been merged with every file. */
  readonly isRestored: boolean;
  readonly outgoingLines: string[];
}

interface WrittenFile {
  readonly name: string;
  readonly length: number;
}

/** True if the file was read, and has a valid header. */
function canAppend({ offset, problem }: FileCursor): boolean {
  return offset > 0 && problem !== 'unreadable';
}

async function forEachBatch<Item>(
  items: readonly Item[],
  job: Job,
  onBatch: (batch: Item[]) => Promise<void>,
): Promise<void> {
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    await job.passCheckpoint();
    await onBatch(items.slice(start, start + BATCH_SIZE));
  }
}

/**
 * Merges the log with the cloud's append-only files. The first pass compares every entry with
 * every file, so nothing depends on state from an earlier launch. Later passes handle changes only.
 */
export class LogSynchronizer {
  private readonly changedIds = new Set<string>();
  private lastPass: { cursors: FileCursors; generation: number } | null = null;
  private isEmittingMerge = false;

  constructor(
    private readonly cloudStore: CloudStore,
    private readonly database: LogDatabase,
    private readonly identity: SyncIdentity,
    /** The last generation of the log that was merged with every file. */
    private readonly mergedGeneration: StoredValue<number>,
  ) {}

  /** Returns false, and records nothing, if the write was a merge of remote versions. */
  recordChanges(ids: readonly string[]): boolean {
    if (!this.isEmittingMerge) {
      ids.forEach(id => this.changedIds.add(id));
    }
    return !this.isEmittingMerge;
  }

  /** Runs one pass, and resolves with the problem of each file that has one. Calls must not overlap. */
  async synchronize(job: Job): Promise<FileProblem[]> {
    const files = await this.listFiles();
    const repository = await this.database.getRepository();
    const { generation } = repository.getManifest();
    const previous = this.lastPass?.generation === generation ? this.lastPass.cursors : null;
    const changedIds = [...this.changedIds];
    // If this pass fails, the next one compares everything.
    this.lastPass = null;
    this.changedIds.clear();

    const changes = await readCloudChanges(this.cloudStore, files, previous ?? new Map(), job);
    if (changes.hasLostLines) {
      return this.synchronize(job);
    }
    const isRestored = generation !== ((await this.mergedGeneration.read()) ?? 0);
    const pass: SyncPass = { ...changes, job, generation, isRestored, outgoingLines: [] };
    await this.compareLocalEntries(pass, repository, previous ? changedIds : null);
    await this.mergeRemoteLines(pass);
    const isPublished = await this.publishLines(pass);

    const problems = [...pass.cursors.values()].flatMap(cursor => cursor.problem ?? []);
    if (isRestored && !problems.some(problem => TRANSIENT_PROBLEMS.includes(problem))) {
      await this.mergedGeneration.write(generation);
    }
    this.lastPass = isPublished ? { cursors: pass.cursors, generation } : null;
    return problems;
  }

  private async listFiles(): Promise<CloudFile[]> {
    return (await this.cloudStore.listFiles()).filter(file => isSyncFileName(file.name));
  }

  /** Leaves in `pass.lines` only the lines to merge. With `ids` null, compares the whole log. */
  private compareLocalEntries(
    { lines, outgoingLines, job }: SyncPass,
    repository: LogRepository,
    ids: readonly string[] | null,
  ): Promise<void> {
    function compareEntries(entries: readonly LogEntry[]): Promise<void> {
      for (const entry of entries) {
        const localLine = formatSyncLine(entry);
        const remoteLine = lines.get(entry.id);
        if (isNewerLine(localLine, remoteLine)) {
          outgoingLines.push(localLine);
          lines.delete(entry.id);
        } else if (localLine === remoteLine) {
          lines.delete(entry.id);
        }
      }
      return job.passCheckpoint();
    }

    return ids
      ? forEachBatch(ids, job, batch => repository.findEntries(batch).then(compareEntries))
      : repository.scanEntries({ includeDeleted: true }, compareEntries);
  }

  private async mergeRemoteLines(pass: SyncPass): Promise<void> {
    if (pass.lines.size === 0) {
      return;
    }
    try {
      await forEachBatch([...pass.lines.values()], pass.job, lines => {
        const entries = lines.flatMap(line => parseSyncLine(line) ?? []);
        return this.database.runExclusive(repository => this.mergeBatch(pass, repository, entries));
      });
    } finally {
      await this.database.flush();
    }
  }

  /** Reads the local versions again, because the user can edit or restore during a pass. */
  private async mergeBatch(
    { generation, isRestored, outgoingLines }: SyncPass,
    repository: LogRepository,
    remoteEntries: readonly LogEntry[],
  ): Promise<void> {
    if (repository.getManifest().generation !== generation) {
      throw new JobCancelledError(`A restore replaced generation ${generation}`);
    }
    const localEntries = await repository.findEntries(remoteEntries.map(entry => entry.id));
    const localEntriesById = new Map(localEntries.map(entry => [entry.id, entry]));
    const mergedEntries: LogEntry[] = [];
    for (const remote of remoteEntries) {
      const merged = mergeEntry(localEntriesById.get(remote.id), remote, isRestored);
      if (merged) {
        mergedEntries.push(merged);
      }
      if (merged && merged !== remote) {
        outgoingLines.push(formatSyncLine(merged));
      }
    }
    if (mergedEntries.length > 0) {
      const change = await repository.upsertEntries(mergedEntries);
      this.isEmittingMerge = true;
      try {
        this.database.events.emit('changed', change);
      } finally {
        this.isEmittingMerge = false;
      }
    }
  }

  /** Resolves with false if this device's file has to be downloaded first. */
  private async publishLines({ cursors, outgoingLines, job }: SyncPass): Promise<boolean> {
    if (outgoingLines.length === 0) {
      return true;
    }
    const ownName = await this.identity.readFileName();
    const ownCursor = ownName ? cursors.get(ownName) : undefined;
    if (ownCursor?.problem === 'downloading') {
      return false;
    }
    await job.passCheckpoint();
    const text = `${outgoingLines.join('\n')}\n`;
    const { name, length } =
      ownName && ownCursor && canAppend(ownCursor)
        ? await this.appendToFile(ownName, ownCursor, text)
        : await this.createFile(text);

    // The next pass need not read what this one wrote.
    const revision = (await this.listFiles()).find(file => file.name === name)?.revision ?? null;
    const lastLine = outgoingLines[outgoingLines.length - 1];
    cursors.set(name, { revision, offset: length, length, lastLine, problem: null });
    return true;
  }

  private async appendToFile(name: string, cursor: FileCursor, text: string): Promise<WrittenFile> {
    // A line break ends a half-written line, which readers then skip as invalid.
    const appendedText = cursor.offset < cursor.length ? `\n${text}` : text;
    await this.cloudStore.appendFile(name, appendedText);
    return { name, length: cursor.length + appendedText.length };
  }

  /** Takes a new name, because a file that is missing or unreadable here may be intact elsewhere. */
  private async createFile(text: string): Promise<WrittenFile> {
    const name = await this.identity.createFileName();
    await this.cloudStore.writeFile(name, SYNC_HEADER + text);
    return { name, length: SYNC_HEADER.length + text.length };
  }
}
