import { ApiClient } from '@api/ApiClient';
import type { Platform } from '@platform/Platform';

import type { LogServices } from '../log';
import type { ProfileService } from '../ProfileService';
import type { ServiceGroup } from '../Service';
import type { StationServices } from '../station';
import { AutomationService } from './AutomationService';
import { EntitlementService } from './EntitlementService';
import { PurchaseService } from './PurchaseService';
import { QrzKeyService } from './QrzKeyService';
import { QrzUploadService } from './QrzUploadService';
import { ScopedExportService } from './ScopedExportService';
import { SyncService } from './sync/SyncService';

export interface ProServices {
  readonly entitlement: EntitlementService;
  readonly purchase: PurchaseService;
  readonly automation: AutomationService;
  readonly scopedExport: ScopedExportService;
  readonly qrzKey: QrzKeyService;
  readonly qrzUpload: QrzUploadService;
  readonly sync: SyncService;
}

export interface ProDependencies {
  readonly platform: Platform;
  readonly profile: ProfileService;
  readonly log: LogServices;
  readonly station: StationServices;
}

export function createProServices({
  platform,
  profile,
  log,
  station,
}: ProDependencies): ServiceGroup<ProServices> {
  const database = log.logDatabase;
  const api = new ApiClient(platform.server, platform.clock);
  const entitlement = new EntitlementService(platform, api);
  const purchase = new PurchaseService(platform.billing, entitlement);
  const automation = new AutomationService({ platform, profile, entitlement, database, station });
  const scopedExport = new ScopedExportService(log.logTransfer, entitlement);
  const qrzKey = new QrzKeyService({ platform, profile, entitlement });
  const qrzUpload = new QrzUploadService({ platform, profile, logbook: log.logbook, qrzKey });
  const sync = new SyncService({ platform, profile, entitlement, database });

  return {
    services: { entitlement, purchase, automation, scopedExport, qrzKey, qrzUpload, sync },
    startOrder: [entitlement, automation, scopedExport, qrzKey, qrzUpload, sync],
  };
}
