import type { Platform } from '@platform/Platform';

import { type CommunityServices, createCommunityServices } from './community';
import { createLogServices, type LogServices } from './log';
import { createProServices, type ProServices } from './pro';
import { ProfileService } from './ProfileService';
import { createRadioServices, type RadioServices } from './radio';
import type { Service } from './Service';
import { createStationServices, type StationServices } from './station';
import { WaterfallService } from './waterfall/WaterfallService';

export interface Services
  extends LogServices, StationServices, CommunityServices, ProServices, RadioServices {
  readonly profile: ProfileService;
  readonly waterfall: WaterfallService;
  /** Loads the stored state and starts every service, dependencies first. */
  start(): Promise<void>;
  stop(): void;
}

export function createServices(platform: Platform): Services {
  const profile = new ProfileService(platform.keyValueStore);
  const log = createLogServices({ platform, profile });
  const station = createStationServices({ platform, profile, log: log.services });
  const waterfall = new WaterfallService({
    clock: platform.clock,
    profile,
    station: station.services,
  });
  const community = createCommunityServices({ platform, profile, station: station.services });
  const pro = createProServices({
    platform,
    profile,
    log: log.services,
    station: station.services,
  });
  const radio = createRadioServices({
    platform,
    profile,
    entitlement: pro.services.entitlement,
    station: station.services,
  });
  const startOrder: Service[] = [
    ...log.startOrder,
    ...station.startOrder,
    waterfall,
    ...community.startOrder,
    ...pro.startOrder,
    ...radio.startOrder,
  ];

  return {
    profile,
    waterfall,
    ...log.services,
    ...station.services,
    ...community.services,
    ...pro.services,
    ...radio.services,
    async start() {
      await profile.load();
      for (const service of startOrder) {
        await service.start();
      }
    },
    stop() {
      [...startOrder].reverse().forEach(service => service.stop());
    },
  };
}
