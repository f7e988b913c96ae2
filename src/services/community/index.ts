import { ApiClient } from '@api/ApiClient';
import type { Platform } from '@platform/Platform';

import type { ProfileService } from '../ProfileService';
import type { ServiceGroup } from '../Service';
import type { StationServices } from '../station';
import { AccountService } from './AccountService';
import { DecodedStationService } from './DecodedStationService';
import { PresenceService } from './PresenceService';
import { ReportingService } from './ReportingService';

export interface CommunityServices {
  readonly account: AccountService;
  readonly decodedStations: DecodedStationService;
  readonly presence: PresenceService;
  readonly reporting: ReportingService;
}

interface Dependencies {
  readonly platform: Platform;
  readonly profile: ProfileService;
  readonly station: StationServices;
}

export function createCommunityServices({
  platform,
  profile,
  station,
}: Dependencies): ServiceGroup<CommunityServices> {
  const api = new ApiClient(platform.server, platform.clock);
  const account = new AccountService({ api, profile, secureStore: platform.secureStore });
  const decodedStations = new DecodedStationService({ clock: platform.clock, profile, station });
  const presence = new PresenceService({ platform, api, account, profile, station });
  const reporting = new ReportingService({ platform, account, profile, station });
  return {
    services: { account, decodedStations, presence, reporting },
    startOrder: [decodedStations, account, presence, reporting],
  };
}
