import type { Platform } from '@platform/Platform';

import type { ProfileService } from '../ProfileService';
import type { ServiceGroup } from '../Service';
import { AudioRouteService } from './AudioRouteService';
import { AudioService } from './AudioService';
import { ClockService } from './ClockService';
import { DecoderService } from './DecoderService';
import { HistoryService } from './HistoryService';
import { type QsoDependencies, QsoService } from './QsoService';
import { ReceiveService } from './ReceiveService';
import { TransmitService } from './TransmitService';
import { TuningService } from './TuningService';

export interface StationServices {
  readonly clock: ClockService;
  readonly tuning: TuningService;
  readonly audioRoutes: AudioRouteService;
  readonly audio: AudioService;
  readonly decoder: DecoderService;
  readonly receive: ReceiveService;
  readonly history: HistoryService;
  readonly transmit: TransmitService;
  readonly qso: QsoService;
}

export type StationPlatform = Pick<
  Platform,
  | 'audioDevices'
  | 'audioInput'
  | 'audioOutput'
  | 'clock'
  | 'decoderHost'
  | 'defaultNtpHost'
  | 'getRandom'
  | 'keyValueStore'
  | 'lifecycle'
  | 'microphonePermission'
  | 'network'
  | 'udpClient'
  | 'wakeLock'
>;

export interface StationDependencies {
  readonly platform: StationPlatform;
  readonly profile: ProfileService;
  readonly log: Pick<QsoDependencies, 'logbook'>;
}

export function createStationServices({
  platform,
  profile,
  log,
}: StationDependencies): ServiceGroup<StationServices> {
  const clock = new ClockService({ platform, profile });
  const tuning = new TuningService(profile);
  const audioRoutes = new AudioRouteService({ platform, profile });
  const audio = new AudioService({ platform, profile, clock, audioRoutes });
  const decoder = new DecoderService(platform);
  const transmit = new TransmitService({ platform, profile, clock, audioRoutes, decoder });
  const receive = new ReceiveService({ platform, profile, clock, audio, decoder, transmit });
  const history = new HistoryService({ platform, receive });
  const qso = new QsoService({ platform, profile, clock, receive, transmit, logbook: log.logbook });

  return {
    services: { clock, tuning, audioRoutes, audio, decoder, receive, history, transmit, qso },
    // `transmit` subscribes early, so that it is the first to stop on a change. The sources of
    // events start last.
    startOrder: [clock, transmit, receive, history, qso, decoder, audioRoutes, audio],
  };
}
