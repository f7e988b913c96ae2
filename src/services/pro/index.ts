import { ApiClient } from '@api/ApiClient';
import type { Platform } from '@platform/Platform';

import type { LogServices } from '../log';
import type { ProfileService } from '../ProfileService';
import type { ServiceGroup } from '../Service';
import type { StationServices } from '../station';
import { EntitlementService } from './EntitlementService';
import { PurchaseService } from './PurchaseService';

export interface ProServices {
  readonly entitlement: EntitlementService;
  readonly purchase: PurchaseService;
}

export interface ProDependencies {
  readonly platform: Platform;
  readonly profile: ProfileService;
  readonly log: LogServices;
  readonly station: StationServices;
}

export function createProServices({ platform }: ProDependencies): ServiceGroup<ProServices> {
  const entitlement = new EntitlementService(
    platform,
    new ApiClient(platform.server, platform.clock),
  );
  const purchase = new PurchaseService(platform.billing, entitlement);
  return { services: { entitlement, purchase }, startOrder: [entitlement] };
}
