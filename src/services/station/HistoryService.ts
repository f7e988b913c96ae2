import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Decode } from '@appTypes/Decode';
import type { Unsubscribe } from '@appTypes/Unsubscribe';
import { createDecode } from '@core/decodeHistory';
import { MODES } from '@modem/mode';
import type { Platform } from '@platform/Platform';

import type { Service } from '../Service';
import { StoredValue } from '../StoredValue';
import type { ReceiveService } from './ReceiveService';
import { subscribeToEvent, Timer, unsubscribeAll } from './subscriptions';

export interface HistoryState {
  /** Oldest first. */
  readonly decodes: readonly Decode[];
  readonly isLoading: boolean;
  /** `unreadable`: part of the stored history was skipped. `unsaved`: the last write failed. */
  readonly problem: 'unreadable' | 'unsaved' | null;
}

export interface HistoryDependencies {
  readonly platform: Pick<Platform, 'clock' | 'keyValueStore' | 'lifecycle'>;
  readonly receive: ReceiveService;
}

export const HISTORY_DECODE_LIMIT = 10_000;

const PAGE_SIZE = 200;
/** One more than the limit needs, because the newest page is only partly filled. */
const PAGE_COUNT = HISTORY_DECODE_LIMIT / PAGE_SIZE + 1;
const SAVE_DELAY_MS = 3000;

/** id, slotStartMs, mode, dialFreqHz, message, snrDb, dtSec, freqHz, isAssisted */
const rowSchema = z.tuple([
  z.string(),
  z.number(),
  z.enum(MODES),
  z.number(),
  z.string(),
  z.number(),
  z.number(),
  z.number(),
  z.boolean(),
]);
const pageSchema = z.object({ pageNumber: z.number(), rows: z.array(rowSchema) });

type Row = z.infer<typeof rowSchema>;
type StoredPage = z.infer<typeof pageSchema>;

interface Page {
  readonly pageNumber: number;
  readonly decodes: Decode[];
}

/** Keeps the latest decodes across restarts, in a ring of pages so that a write stays small. */
export class HistoryService implements Service {
  readonly store = createStore<HistoryState>(() => ({
    decodes: [],
    isLoading: true,
    problem: null,
  }));

  private readonly subscriptions: Unsubscribe[] = [];
  private readonly storedPages: StoredValue<StoredPage>[];
  private readonly saveTimer: Timer;
  private readonly unsavedPages = new Map<number, Page>();
  private newestPage: Page = { pageNumber: 0, decodes: [] };
  private loading: Promise<void> = Promise.resolve();

  constructor(private readonly dependencies: HistoryDependencies) {
    const { clock, keyValueStore } = dependencies.platform;
    this.saveTimer = new Timer(clock);
    this.storedPages = Array.from(
      { length: PAGE_COUNT },
      (_, index) =>
        new StoredValue(keyValueStore, {
          key: `decodeHistory.${index}`,
          version: 1,
          schema: pageSchema,
        }),
    );
  }

  start(): void {
    const { platform, receive } = this.dependencies;
    this.subscriptions.push(
      subscribeToEvent(receive.events, 'decodes', decodes => this.addDecodes(decodes)),
      platform.lifecycle.subscribe(() => void this.save()),
    );
    this.loading = this.load();
  }

  stop(): void {
    unsubscribeAll(this.subscriptions);
    void this.save();
  }

  async clear(): Promise<void> {
    await this.loading;
    this.unsavedPages.clear();
    this.newestPage = { pageNumber: 0, decodes: [] };
    this.store.setState({ decodes: [], problem: null });
    await Promise.all(this.storedPages.map(storedPage => storedPage.remove())).catch(() => {
      this.store.setState({ problem: 'unsaved' });
    });
  }

  private async load(): Promise<void> {
    const pages: Page[] = [];
    // Pages are read in turn, so that parsing them never blocks the thread for long.
    for (const storedPage of this.storedPages) {
      try {
        const page = await storedPage.read();
        if (page) {
          pages.push({ pageNumber: page.pageNumber, decodes: page.rows.map(parseRow) });
        }
      } catch {
        this.store.setState({ problem: 'unreadable' });
      }
    }
    pages.sort((first, second) => first.pageNumber - second.pageNumber);
    this.newestPage = pages[pages.length - 1] ?? this.newestPage;
    const newDecodes = this.store.getState().decodes;
    const decodes = pages.flatMap(page => page.decodes).slice(-HISTORY_DECODE_LIMIT);
    this.store.setState({ decodes, isLoading: false });
    if (newDecodes.length > 0) {
      this.addDecodes(newDecodes);
    }
  }

  private addDecodes(newDecodes: readonly Decode[]): void {
    const { decodes, isLoading } = this.store.getState();
    this.store.setState({ decodes: decodes.concat(newDecodes).slice(-HISTORY_DECODE_LIMIT) });
    if (isLoading) {
      return;
    }
    for (const decode of newDecodes) {
      if (this.newestPage.decodes.length >= PAGE_SIZE) {
        this.newestPage = { pageNumber: this.newestPage.pageNumber + 1, decodes: [] };
      }
      this.newestPage.decodes.push(decode);
      this.unsavedPages.set(this.newestPage.pageNumber % PAGE_COUNT, this.newestPage);
    }
    if (!this.saveTimer.isPending()) {
      this.saveTimer.start(() => void this.save(), SAVE_DELAY_MS);
    }
  }

  private async save(): Promise<void> {
    this.saveTimer.cancel();
    for (const [index, page] of [...this.unsavedPages]) {
      this.unsavedPages.delete(index);
      try {
        const rows = page.decodes.map(formatRow);
        await this.storedPages[index].write({ pageNumber: page.pageNumber, rows });
      } catch {
        this.unsavedPages.set(index, page);
        this.store.setState({ problem: 'unsaved' });
        return;
      }
    }
    if (this.store.getState().problem === 'unsaved') {
      this.store.setState({ problem: null });
    }
  }
}

function formatRow(decode: Decode): Row {
  const { id, slotStartMs, mode, dialFreqHz, message, snrDb, dtSec, freqHz, isAssisted } = decode;
  return [id, slotStartMs, mode, dialFreqHz, message, snrDb, dtSec, freqHz, isAssisted];
}

function parseRow(row: Row): Decode {
  const [id, slotStartMs, mode, dialFreqHz, message, snrDb, dtSec, freqHz, isAssisted] = row;
  return createDecode({
    id,
    slotStartMs,
    mode,
    dialFreqHz,
    message,
    snrDb,
    dtSec,
    freqHz,
    isAssisted,
  });
}
