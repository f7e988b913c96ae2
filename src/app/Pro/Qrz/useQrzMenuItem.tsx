import { useStore } from 'zustand';

import { Badge } from '@components/Badge';
import type { MenuItem } from '@components/MenuSheet';
import { useIsUnlocked } from '@hooks/useIsUnlocked';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useServices } from '@hooks/useServices';
import type { QrzUploadState } from '@services/pro/QrzUploadService';

const SUBTITLES: Record<QrzUploadState['status'], string> = {
  idle: 'Send new contacts to your QRZ Logbook',
  running: 'Uploading now',
  finished: 'Finished: see the result',
  cancelled: 'Cancelled: tap to resume',
  failed: 'Stopped: tap to see why',
};

/** The Log menu's item. In the free tier it opens the upgrade screen instead of calling `onOpen`. */
export function useQrzMenuItem(onOpen: () => void): MenuItem {
  const navigation = useRootNavigation();
  const subtitle = useStore(useServices().qrzUpload.store, state => SUBTITLES[state.status]);
  const item: MenuItem = { icon: 'upload', title: 'Upload to QRZ', subtitle, onPress: onOpen };
  return useIsUnlocked('qrzLogbook')
    ? item
    : {
        ...item,
        accessory: <Badge label="Pro" tone="accent" />,
        onPress: () => navigation.navigate('Pro'),
      };
}
