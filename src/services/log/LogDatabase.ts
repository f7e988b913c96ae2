import mitt from 'mitt';

import { type LogChange, LogRepository } from '@database/LogRepository';
import type { DatabaseDriver } from '@platform/DatabaseDriver';

import type { DatabaseLocator } from './DatabaseLocator';

type LogDatabaseEvents = {
  opened: undefined;
  /** One batch of entries was added, edited or deleted. */
  changed: LogChange;
  /** A series of changes has ended. Views refresh now, so a large import renders only once. */
  flushed: undefined;
  /** A restore replaced every entry. */
  replaced: undefined;
};

type Task<Result> = (repository: LogRepository) => Promise<Result>;

/** The connection that the log's services share. It opens on first use and serializes writes. */
export class LogDatabase {
  readonly events = mitt<LogDatabaseEvents>();
  private opening: Promise<LogRepository> | null = null;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly driver: DatabaseDriver,
    private readonly locator: DatabaseLocator,
  ) {}

  /** For reads. Rejects if the database cannot be opened; the next call tries again. */
  getRepository(): Promise<LogRepository> {
    return this.opening ?? this.trackOpening(this.openActiveDatabase());
  }

  /** Runs `task` once every earlier one has settled. Tasks must not nest. */
  runExclusive<Result>(task: Task<Result>): Promise<Result> {
    return this.enqueue(async () => task(await this.getRepository()));
  }

  /**
   * Runs `task` on a second database, which becomes the log if `task` resolves. The first one is
   * neither read nor changed. Reads wait meanwhile, because the driver flushes its latest adapter.
   */
  runOnReplacement<Result>(task: Task<Result>): Promise<Result> {
    return this.enqueue(async () => {
      await Promise.allSettled([this.opening]);
      const replacement = this.fillReplacement(task);
      await this.trackOpening(replacement.then(({ repository }) => repository));
      this.events.emit('replaced');
      return (await replacement).result;
    });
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

  private enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = this.lastTask.then(operation, operation);
    this.lastTask = result;
    return result;
  }

  private async openActiveDatabase(): Promise<LogRepository> {
    return LogRepository.open(this.driver, await this.locator.getActiveSuffix());
  }

  private async fillReplacement<Result>(
    task: Task<Result>,
  ): Promise<{ repository: LogRepository; result: Result }> {
    const suffix = await this.locator.getReplacementSuffix();
    const repository = await LogRepository.open(this.driver, suffix);
    const result = await task(repository);
    await this.locator.activateReplacement();
    return { repository, result };
  }

  private trackOpening(opening: Promise<LogRepository>): Promise<LogRepository> {
    this.opening = opening.then(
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
}
