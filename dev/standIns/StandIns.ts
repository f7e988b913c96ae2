import type { Platform } from '@platform/Platform';

import type { DevControl } from '../panel/DevControls';

/** A platform without the members that development always replaces. */
export type HostPlatform = Omit<
  Platform,
  'network' | 'udpClient' | 'defaultNtpHost' | 'billing' | 'qrzClient' | 'cloudStore'
>;

/** Replacements for some members of the platform, with the controls of their behaviour. */
export interface StandIns<Member extends keyof Platform> {
  readonly members: Pick<Platform, Member>;
  readonly controls: readonly DevControl[];
}
