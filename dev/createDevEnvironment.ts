import type { DecoderHost } from '@platform/DecoderHost';
import type { Platform } from '@platform/Platform';

import { SimulatedBand } from './band';
import { createAudioStandIns } from './standIns/audioStandIns';
import { createDesktopStandIns } from './standIns/desktopStandIns';
import { createDeviceStandIns } from './standIns/deviceStandIns';
import { createNetworkStandIns } from './standIns/networkStandIns';
import { createProStandIns } from './standIns/proStandIns';
import type { HostPlatform } from './standIns/StandIns';
import { DevControls } from './panel/DevControls';

export interface DevEnvironmentOptions {
  /** What the phone or the browser really provides. */
  readonly host: HostPlatform;
  /** A second worker, in which the simulated stations decode what the app transmits. */
  readonly stationDecoderHost: DecoderHost;
  /** The share of our transmissions that a simulated station misses. */
  readonly missProbability?: number;
}

export interface DevEnvironment {
  readonly platform: Platform;
  readonly devControls: DevControls;
  readonly band: SimulatedBand;
}

/** Returns `host` with the stand-ins in place, and the controls that set their behaviour. */
export function createDevEnvironment({
  host,
  stationDecoderHost,
  missProbability,
}: DevEnvironmentOptions): DevEnvironment {
  const band = new SimulatedBand({ clock: host.clock, stationDecoderHost, missProbability });
  const audio = createAudioStandIns(host, band);
  const device = createDeviceStandIns(host);
  const network = createNetworkStandIns(host, band);
  const pro = createProStandIns(host);
  const desktop =
    host.deviceKind === 'desktop' ? createDesktopStandIns({ ...host, ...audio.members }) : null;
  return {
    band,
    platform: {
      ...host,
      ...audio.members,
      ...device.members,
      ...network.members,
      ...pro.members,
      ...desktop?.members,
    },
    devControls: new DevControls([
      ...audio.controls,
      ...(desktop?.controls ?? []),
      ...device.controls,
      ...network.controls,
      ...pro.controls,
    ]),
  };
}
