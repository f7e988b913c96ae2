import type { Platform } from '@platform/Platform';

import type { EntitlementService } from '../pro/EntitlementService';
import type { ProfileService } from '../ProfileService';
import type { ServiceGroup } from '../Service';
import type { StationServices } from '../station';
import { BandHopService } from './BandHopService';
import { DesktopInputService } from './DesktopInputService';
import { RadioService } from './RadioService';
import { RadioSettingsService } from './RadioSettingsService';

export interface RadioServices {
  readonly radioSettings: RadioSettingsService;
  readonly radio: RadioService;
  readonly bandHop: BandHopService;
}

export interface RadioServicesDependencies {
  readonly platform: Platform;
  readonly profile: ProfileService;
  readonly entitlement: EntitlementService;
  readonly station: StationServices;
}

export function createRadioServices({
  platform,
  profile,
  entitlement,
  station,
}: RadioServicesDependencies): ServiceGroup<RadioServices> {
  const radioSettings = new RadioSettingsService(platform.keyValueStore);
  const radio = new RadioService({ platform, profile, entitlement, radioSettings, station });
  const bandHop = new BandHopService({ profile, entitlement, radioSettings, radio, station });
  const inputs = new DesktopInputService({ platform, entitlement, transmit: station.transmit });

  return {
    services: { radioSettings, radio, bandHop },
    startOrder: [inputs, radioSettings, radio, bandHop],
  };
}
