import mitt from 'mitt';

import { type LogChange, LogRepository } from '@database/LogRepository';
import type { DatabaseDriver } from '@platform/DatabaseDriver';

type LogDatabaseEvents = {
  opened: undefined;
  /** One batch of entries was added, edited or deleted. */
  changed: LogChange;
  /** A series of changes has ended. Views refresh now, so a large import renders only once. */
  flushed: undefined;
  /** A restore replaced every entry. */
  replaced: undefined;
};

/** The connection that the log's services share. It opens on first use and serializes writes. */
export class LogDatabase {
  readonly events = mitt<LogDatabaseEvents>();
  private opening: Promise<LogRepository> | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly driver: DatabaseDriver) {}

  /** For reads. Rejects if the database cannot be opened; the next call tries again. */
  getRepository(): Promise<LogRepository> {
    this.opening ??= LogRepository.open(this.driver).then(
      repository => {
        this.events.emit('opened');
        return repository;
      },
      error => {
        this.opening = null;
        throw error;
      },
    );
    return this.opening;
  }

  /** Runs `task` once every earlier one has settled. Tasks must not nest. */
  runExclusive<Result>(task: (repository: LogRepository) => Promise<Result>): Promise<Result> {
    const runTask = async (): Promise<Result> => task(await this.getRepository());
    const result = this.lastTask.then(runTask, runTask);
    this.lastTask = result;
    return result;
  }

  /** Ends a series of changes and makes them durable. */
  async flush(): Promise<void> {
    const repository = await this.getRepository();
    try {
      await repository.flush();
    } finally {
      this.events.emit('flushed');
    }
  }
}
