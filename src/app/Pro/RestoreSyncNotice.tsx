import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@components/Banner';
import { useServices } from '@hooks/useServices';

/** Says, before a restore is confirmed, how sync changes its result. */
export function RestoreSyncNotice(): ReactElement | null {
  if (useStore(useServices().sync.store, state => state.status === 'off')) {
    return null;
  }
  return (
    <Banner
      kind="info"
      icon="cloud"
      title="iCloud sync is on"
      message="The backup’s contacts return on all your devices. Contacts and newer edits that are already in iCloud come back to this one."
    />
  );
}
