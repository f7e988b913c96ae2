import type { Platform } from '@platform/Platform';

import type { ProfileService } from '../ProfileService';
import type { ServiceGroup } from '../Service';
import { DatabaseLocator } from './DatabaseLocator';
import { LogbookService } from './LogbookService';
import { LogDatabase } from './LogDatabase';
import { LogExporter } from './LogExporter';
import { LogTransferService } from './LogTransferService';
import { RestoreService } from './RestoreService';
import { WorkedService } from './WorkedService';

export interface LogServices {
  readonly logDatabase: LogDatabase;
  readonly logbook: LogbookService;
  readonly worked: WorkedService;
  readonly logTransfer: LogTransferService;
}

export interface LogDependencies {
  readonly platform: Pick<Platform, 'clock' | 'databaseDriver' | 'fileStore' | 'keyValueStore'>;
  readonly profile: ProfileService;
}

export function createLogServices({
  platform,
  profile,
}: LogDependencies): ServiceGroup<LogServices> {
  const { clock, fileStore, keyValueStore } = platform;
  const database = new LogDatabase(platform.databaseDriver, new DatabaseLocator(keyValueStore));
  const logbook = new LogbookService({ database, clock, keyValueStore, profile });
  const worked = new WorkedService(database, clock);
  const exporter = new LogExporter({ logbook, profile, fileStore, clock });
  const restore = new RestoreService(database, profile, clock);
  const logTransfer = new LogTransferService({
    database,
    logbook,
    exporter,
    restore,
    fileStore,
    clock,
  });

  return {
    services: { logDatabase: database, logbook, worked, logTransfer },
    // `restore` and `worked` subscribe before `worked` opens the database.
    startOrder: [restore, worked, logbook, logTransfer],
  };
}
