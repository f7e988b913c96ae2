import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@components/Banner';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useServices } from '@hooks/useServices';

export function MapNotice({ isOffline }: { readonly isOffline: boolean }): ReactElement | null {
  const status = useStore(useServices().presence.store, state => state.status);
  const navigation = useRootNavigation();

  if (isOffline) {
    const message = status === 'paused' ? 'Heard me and Online show their last data.' : undefined;
    return (
      <Banner
        kind="info"
        icon="offline"
        title="Offline. Showing the built-in map."
        message={message}
      />
    );
  }
  if (status === 'signedOut') {
    const action = {
      label: 'Sign in',
      onPress: () => navigation.navigate('Account', { enableSetting: 'presenceOn' }),
    };
    return (
      <Banner kind="info" icon="account" title="Presence needs your account" action={action} />
    );
  }
  if (status === 'failed') {
    return (
      <Banner
        kind="info"
        icon="refresh"
        title="Reconnecting to Faintwave"
        message="Heard me and Online show their last data."
      />
    );
  }
  return null;
}
