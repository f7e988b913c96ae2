import { createStore } from 'zustand/vanilla';

import { findCountry } from '@core/country';
import { type LogStatistics, LogTotals } from '@core/log/LogTotals';
import type { LogChange } from '@database/LogRepository';
import type { Clock } from '@platform/Clock';

import type { Service } from '../Service';
import type { LogDatabase } from './LogDatabase';
import { TimeSlicer } from './TimeSlicer';

export type WorkedMark = 'worked' | 'newCountry' | 'newGrid';

export interface WorkedState {
  /** null until the log has been read. A new object whenever a mark may have changed. */
  readonly statistics: LogStatistics | null;
  /** True while the log cannot be read. */
  readonly hasFailed: boolean;
}

/** Knows which callsigns, countries and grids are in the log, on any band and mode. */
export class WorkedService implements Service {
  readonly store = createStore<WorkedState>(() => ({ statistics: null, hasFailed: false }));
  private totals: LogTotals | null = null;

  constructor(
    private readonly database: LogDatabase,
    private readonly clock: Clock,
  ) {}

  /** Returns at once; the totals load in the background. */
  start(): void {
    this.database.events.on('opened', this.loadTotals);
    this.database.events.on('replaced', this.loadTotals);
    this.database.events.on('changed', this.applyChange);
    this.database.events.on('flushed', this.publishStatistics);
    // After a failure, `opened` fires when another caller's attempt succeeds.
    this.database.getRepository().catch(this.discardTotals);
  }

  stop(): void {
    this.database.events.off('opened', this.loadTotals);
    this.database.events.off('replaced', this.loadTotals);
    this.database.events.off('changed', this.applyChange);
    this.database.events.off('flushed', this.publishStatistics);
  }

  /** Returns null for a station that is nothing new, and while the totals are loading. */
  getMark(call: string, grid: string | null): WorkedMark | null {
    if (!this.totals) {
      return null;
    }
    if (this.totals.hasCall(call)) {
      return 'worked';
    }
    const country = findCountry(call);
    if (country && !this.totals.hasCountry(country.dxccCode)) {
      return 'newCountry';
    }
    return this.totals.isNewGrid(grid) ? 'newGrid' : null;
  }

  /** Updates `store` now. It otherwise lags a series of changes, such as an import, until its end. */
  readonly publishStatistics = (): void => {
    if (this.totals) {
      this.store.setState({ statistics: this.totals.getStatistics(), hasFailed: false });
    }
  };

  /** Exclusive, so that each write is counted either by the scan or by `applyChange`. */
  private readonly loadTotals = (): void => {
    this.database
      .runExclusive(async repository => {
        const totals = new LogTotals();
        const slicer = new TimeSlicer(this.clock);
        await repository.scanSummaries(contacts => {
          contacts.forEach(contact => totals.addContact(contact));
          return slicer.yieldIfDue();
        });
        this.totals = totals;
      })
      .then(this.publishStatistics, this.discardTotals);
  };

  private readonly discardTotals = (): void => {
    this.totals = null;
    this.store.setState({ statistics: null, hasFailed: true });
  };

  private readonly applyChange = ({ added, removed }: LogChange): void => {
    removed.forEach(contact => this.totals?.removeContact(contact));
    added.forEach(contact => this.totals?.addContact(contact));
  };
}
