import { ApiClient } from '@api/ApiClient';
import type { Platform } from '@platform/Platform';

import type { ProfileService } from '../ProfileService';
import type { ServiceGroup } from '../Service';
import type { StationServices } from '../station';
import { AccountService } from './AccountService';

export interface CommunityServices {
  readonly account: AccountService;
}

interface Dependencies {
  readonly platform: Platform;
  readonly profile: ProfileService;
  readonly station: StationServices;
}

export function createCommunityServices({
  platform,
  profile,
}: Dependencies): ServiceGroup<CommunityServices> {
  const api = new ApiClient(platform.server, platform.clock);
  const account = new AccountService({ api, profile, secureStore: platform.secureStore });
  return { services: { account }, startOrder: [account] };
}
