import type { IconName } from '@components/icons';
import type { ProFeature } from '@core/pro/features';

export interface FeatureLabel {
  readonly icon: IconName;
  readonly title: string;
  readonly subtitle: string;
}

export const FEATURE_LABELS: Record<ProFeature, FeatureLabel> = {
  autoReply: { icon: 'autoReply', title: 'Auto-reply', subtitle: 'Answer stations that call you' },
  messageLoop: {
    icon: 'loop',
    title: 'Message loop',
    subtitle: 'Repeat your own message on a schedule',
  },
  exportScopes: {
    icon: 'filter',
    title: 'Export scopes',
    subtitle: 'By date, band or not yet uploaded',
  },
  qrzLogbook: {
    icon: 'upload',
    title: 'QRZ Logbook',
    subtitle: 'Send contacts straight from your log',
  },
  cloudSync: {
    icon: 'cloud',
    title: 'iCloud sync',
    subtitle: 'One private log across your devices',
  },
  radioControl: {
    icon: 'radio',
    title: 'Icom radio control',
    subtitle: 'Frequency, mode and PTT over CI-V',
  },
  systemAudio: {
    icon: 'desktop',
    title: 'System audio',
    subtitle: 'Decode what your computer is playing',
  },
  bandHopping: { icon: 'bandHop', title: 'Band hopping', subtitle: 'Listen to your bands in turn' },
};
