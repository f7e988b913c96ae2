import type { Platform } from '@platform/Platform';

import type { ProfileService } from '../ProfileService';
import type { ServiceGroup } from '../Service';
import { LogbookService } from './LogbookService';
import { LogDatabase } from './LogDatabase';
import { WorkedService } from './WorkedService';

export interface LogServices {
  readonly logDatabase: LogDatabase;
  readonly logbook: LogbookService;
  readonly worked: WorkedService;
}

export interface LogDependencies {
  readonly platform: Pick<Platform, 'clock' | 'databaseDriver' | 'fileStore' | 'keyValueStore'>;
  readonly profile: ProfileService;
}

export function createLogServices({
  platform,
  profile,
}: LogDependencies): ServiceGroup<LogServices> {
  const { clock, keyValueStore } = platform;
  const database = new LogDatabase(platform.databaseDriver);
  const logbook = new LogbookService({ database, clock, keyValueStore, profile });
  const worked = new WorkedService(database, clock);

  return {
    services: { logDatabase: database, logbook, worked },
    // `worked` must subscribe before anything opens the database.
    startOrder: [worked, logbook],
  };
}
