import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@hooks/useServices';

import { Banner, type BannerProps } from './Banner';

/** Shown while the profile could not be written. */
export function UnsavedSettingsBanner({ style }: Pick<BannerProps, 'style'>): ReactElement | null {
  const { profile } = useServices();
  const isUnsaved = useStore(profile.store, state => state.problem === 'unsaved');
  if (!isUnsaved) {
    return null;
  }
  return (
    <Banner
      kind="error"
      title="Settings not saved"
      message="Your changes last until the app closes. Free some storage."
      action={{ label: 'Try again', onPress: () => void profile.save() }}
      style={style}
    />
  );
}
