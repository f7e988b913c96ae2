import type { IconName } from '@components/icons';

export type SharingSetting = 'pskReportingOn' | 'presenceOn';

/** What each toggle shares, for Settings and for the sign-in that precedes it. */
export const SHARING_OPTIONS: Record<
  SharingSetting,
  { title: string; icon: IconName; description: string }
> = {
  pskReportingOn: {
    title: 'PSK Reporter',
    icon: 'report',
    description: 'Publishes your callsign, your grid and the stations you decode.',
  },
  presenceOn: {
    title: 'Presence',
    icon: 'people',
    description:
      'Shows your callsign and grid to other users. You see who heard you and who is online.',
  },
};
