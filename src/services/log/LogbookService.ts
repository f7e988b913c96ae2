import { v4 as createUuid } from 'uuid';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { LogEntry, LogEntryFields } from '@appTypes/LogEntry';
import { createLogEntry, createParkFields, logEntrySchema } from '@core/log/entry';
import type { LogFilter } from '@core/log/filter';
import type { ChunkHandler, LogPage, LogRepository } from '@database/LogRepository';
import type { CancelTimer, Clock } from '@platform/Clock';
import type { KeyValueStore } from '@platform/KeyValueStore';
import { getErrorMessage } from '@utils/errors';

import type { ProfileService } from '../ProfileService';
import type { Service } from '../Service';
import { StoredValue } from '../StoredValue';
import type { LogDatabase } from './LogDatabase';
import { TimeSlicer } from './TimeSlicer';

export const RETRY_INTERVAL_MS = 30_000;
export const PAGE_SIZE = 50;
const REVISION_EVENTS = ['opened', 'flushed', 'replaced'] as const;

export interface LogbookState {
  /** Completed contacts whose write failed. They are retried until it succeeds. */
  readonly unsavedContacts: readonly LogEntry[];
  /** The cause of that failure. */
  readonly saveError: string | null;
  /** Rises whenever entries change. */
  readonly revision: number;
}

export interface LogbookDependencies {
  readonly database: LogDatabase;
  readonly clock: Clock;
  readonly keyValueStore: KeyValueStore;
  readonly profile: ProfileService;
}

/** Reads and edits the log, and makes sure that every completed contact reaches it. */
export class LogbookService implements Service {
  readonly store = createStore<LogbookState>(() => ({
    unsavedContacts: [],
    saveError: null,
    revision: 0,
  }));
  private readonly database: LogDatabase;
  private readonly clock: Clock;
  private readonly profile: ProfileService;
  /** Contacts that are not yet durable in the database, by id. `journal` mirrors it. */
  private readonly pendingContacts = new Map<string, LogEntry>();
  private readonly journal: StoredValue<LogEntry[]>;
  private isJournalLoaded = false;
  private cancelRetry: CancelTimer | null = null;

  constructor({ database, clock, keyValueStore, profile }: LogbookDependencies) {
    this.database = database;
    this.clock = clock;
    this.profile = profile;
    this.journal = new StoredValue(keyValueStore, {
      key: 'pendingContacts',
      version: 1,
      schema: z.array(logEntrySchema),
    });
  }

  async start(): Promise<void> {
    REVISION_EVENTS.forEach(type => this.database.events.on(type, this.incrementRevision));
    try {
      await this.loadJournal();
    } catch (error) {
      this.store.setState({ saveError: getErrorMessage(error) });
    }
    void this.retryUnsavedContacts();
  }

  stop(): void {
    REVISION_EVENTS.forEach(type => this.database.events.off(type, this.incrementRevision));
    this.cancelRetry?.();
  }

  /**
   * Logs a completed contact, unless `id` is already in the log. Never rejects: when it resolves,
   * the contact is in the database or in `unsavedContacts`.
   */
  async addContact(id: string, fields: LogEntryFields): Promise<void> {
    if (!this.pendingContacts.has(id)) {
      const parkFields = createParkFields(this.profile.getProfile().parkReference);
      const stampedFields = { ...fields, extraFields: { ...parkFields, ...fields.extraFields } };
      this.pendingContacts.set(id, createLogEntry(id, stampedFields, this.clock.getWallTimeMs()));
    }
    // The journal is written at once, because the database may be busy with a long job.
    await Promise.all([this.writeJournal(), this.retryUnsavedContacts()]);
  }

  /** Writes the pending contacts now. Never rejects. */
  async retryUnsavedContacts(): Promise<void> {
    if (this.pendingContacts.size === 0) {
      return;
    }
    this.cancelRetry?.();
    try {
      await this.database.runExclusive(repository => this.writePendingContacts(repository));
      this.store.setState({ unsavedContacts: [], saveError: null });
    } catch (error) {
      const unsavedContacts = [...this.pendingContacts.values()];
      this.store.setState({ unsavedContacts, saveError: getErrorMessage(error) });
      this.cancelRetry?.();
      this.cancelRetry = this.clock.startTimer(
        () => void this.retryUnsavedContacts(),
        RETRY_INTERVAL_MS,
      );
    }
    await this.writeJournal();
  }

  createEntryId(): string {
    return createUuid();
  }

  /** Stores the editor's fields under `id`, as a new entry or over an existing one. */
  saveEntry(id: string, fields: LogEntryFields & { qrzUploaded?: boolean }): Promise<void> {
    return this.database.runExclusive(async repository => {
      const [stored] = await repository.findEntries([id]);
      const entry = stored
        ? this.applyChanges(stored, { ...fields, deleted: false })
        : createLogEntry(id, fields, this.clock.getWallTimeMs());
      await this.writeEntries(repository, [entry]);
    });
  }

  /** Changes an existing entry and its `updatedAtMs`. Does nothing if `id` is unknown. */
  updateEntry(id: string, changes: Partial<Omit<LogEntry, 'id' | 'updatedAtMs'>>): Promise<void> {
    return this.database.runExclusive(async repository => {
      const stored = await repository.findEntries([id]);
      await this.writeEntries(
        repository,
        stored.map(entry => this.applyChanges(entry, changes)),
      );
    });
  }

  /** Turns the entry into a tombstone. */
  deleteEntry(id: string): Promise<void> {
    return this.updateEntry(id, { deleted: true });
  }

  async findEntry(id: string): Promise<LogEntry | null> {
    const repository = await this.database.getRepository();
    const [entry] = await repository.findEntries([id]);
    return entry && !entry.deleted ? entry : null;
  }

  /** Returns one page, newest first. Pass a page's `nextMaxDateMs` to get the one after it. */
  async listEntries(
    filter: LogFilter = {},
    { limit = PAGE_SIZE, maxDateMs }: { limit?: number; maxDateMs?: number } = {},
  ): Promise<LogPage> {
    return (await this.database.getRepository()).fetchPage(filter, limit, maxDateMs);
  }

  async countEntries(filter: LogFilter = {}): Promise<number> {
    return (await this.database.getRepository()).countEntries(filter);
  }

  /** Passes every matching entry to `onChunk`, oldest first, without blocking the thread. */
  async scanEntries(filter: LogFilter, onChunk: ChunkHandler<LogEntry>): Promise<void> {
    const repository = await this.database.getRepository();
    const slicer = new TimeSlicer(this.clock);
    await repository.scanEntries(filter, async entries => {
      await onChunk(entries);
      await slicer.yieldIfDue();
    });
  }

  private readonly incrementRevision = (): void => {
    this.store.setState(({ revision }) => ({ revision: revision + 1 }));
  };

  /** `updatedAtMs` always rises, even if the clock was set back, so the change wins a merge. */
  private applyChanges(entry: LogEntry, changes: Partial<LogEntry>): LogEntry {
    const updatedAtMs = Math.max(this.clock.getWallTimeMs(), entry.updatedAtMs + 1);
    return { ...entry, ...changes, updatedAtMs };
  }

  private async writeEntries(repository: LogRepository, entries: LogEntry[]): Promise<void> {
    if (entries.length > 0) {
      this.database.events.emit('changed', await repository.upsertEntries(entries));
    }
    await this.database.flush();
  }

  private async writePendingContacts(repository: LogRepository): Promise<void> {
    const contacts = [...this.pendingContacts.values()];
    const stored = await repository.findEntries(contacts.map(contact => contact.id));
    const storedIds = new Set(stored.map(entry => entry.id));
    await this.writeEntries(
      repository,
      contacts.filter(contact => !storedIds.has(contact.id)),
    );
    contacts.forEach(contact => this.pendingContacts.delete(contact.id));
  }

  private async loadJournal(): Promise<void> {
    if (!this.isJournalLoaded) {
      (await this.journal.read())?.forEach(entry => this.pendingContacts.set(entry.id, entry));
      this.isJournalLoaded = true;
    }
  }

  private async writeJournal(): Promise<void> {
    try {
      // A journal that could not be read at launch may hold contacts, so it is never overwritten.
      await this.loadJournal();
      await this.journal.write([...this.pendingContacts.values()]);
    } catch {
      // The database write decides what is reported; each retry writes the journal again.
    }
  }
}
