import type { BannerProps } from '@components/Banner';
import type { FileProblem } from '@services/pro/sync/readCloudChanges';
import type { SyncState, SyncStatus } from '@services/pro/sync/SyncService';
import { formatUtcTime } from '@utils/format';

export interface SyncText extends Pick<BannerProps, 'kind' | 'icon' | 'title' | 'message'> {
  /** For the row in the Settings list. */
  readonly summary: string;
}

const STATUS_TEXTS: Record<SyncStatus, SyncText> = {
  off: { kind: 'info', summary: 'Off', title: 'Sync is off' },
  waiting: { kind: 'info', icon: 'cloud', summary: 'On', title: 'Sync starts in a moment' },
  syncing: {
    kind: 'info',
    icon: 'cloud',
    summary: 'On',
    title: 'Syncing…',
    message: 'You can keep operating.',
  },
  synced: { kind: 'success', icon: 'cloudDone', summary: 'On', title: 'Up to date' },
  offline: {
    kind: 'info',
    icon: 'offline',
    summary: 'Offline',
    title: 'You are offline',
    message: 'Your changes sync when you are back online.',
  },
  signedOut: {
    kind: 'warning',
    summary: 'Signed out',
    title: 'Not signed in to iCloud',
    message: 'Sign in under the system settings, and turn on iCloud Drive for Faintwave.',
  },
  full: {
    kind: 'error',
    summary: 'Storage full',
    title: 'No room for your changes',
    message: 'Free some storage in iCloud and on this device. Your contacts are safe here.',
  },
  failed: {
    kind: 'error',
    summary: 'Failed',
    title: 'iCloud did not respond',
    message: 'Your contacts are safe here. Faintwave tries again in a few minutes.',
  },
  localFailed: {
    kind: 'error',
    summary: 'Failed',
    title: 'Could not save on this device',
    message: 'Free some storage, then sync again.',
  },
};

const WAITING_TEXT: SyncText = {
  kind: 'info',
  icon: 'cloud',
  summary: 'Waiting',
  title: 'Waiting for iCloud',
  message: 'Some changes are still on their way to this device.',
};

/** Most serious first. */
const PROBLEM_TEXTS: readonly [FileProblem, SyncText][] = [
  [
    'newerVersion',
    {
      kind: 'warning',
      summary: 'Update needed',
      title: 'Another device has a newer Faintwave',
      message: 'Update the app here to receive its contacts.',
    },
  ],
  [
    'unreadable',
    {
      kind: 'warning',
      summary: 'File skipped',
      title: 'A file in iCloud could not be read',
      message: 'Everything else is in sync. Nothing was deleted from this device.',
    },
  ],
  ['incomplete', WAITING_TEXT],
  ['downloading', WAITING_TEXT],
];

export function describeSync({ status, syncedAtMs, fileProblems }: SyncState): SyncText {
  if (status !== 'synced' || syncedAtMs === null) {
    return STATUS_TEXTS[status];
  }
  const problemText = PROBLEM_TEXTS.find(([problem]) => fileProblems.includes(problem))?.[1];
  return (
    problemText ?? {
      ...STATUS_TEXTS.synced,
      message: `Checked at ${formatUtcTime(syncedAtMs)} UTC`,
    }
  );
}
