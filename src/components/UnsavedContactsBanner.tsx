import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@hooks/useServices';
import { formatCount } from '@utils/format';

import { Banner, type BannerProps } from './Banner';

/** Shown while a completed contact could not be written to the log. */
export function UnsavedContactsBanner({ style }: Pick<BannerProps, 'style'>): ReactElement | null {
  const { logbook } = useServices();
  const contacts = useStore(logbook.store, state => state.unsavedContacts);
  if (contacts.length === 0) {
    return null;
  }
  const subject =
    contacts.length === 1 ? contacts[0].call : formatCount(contacts.length, 'contact');
  return (
    <Banner
      kind="error"
      title={`${subject} not in the log yet`}
      message="Saving failed. Faintwave keeps trying. Check that the device has free storage."
      action={{ label: 'Retry', onPress: () => void logbook.retryUnsavedContacts() }}
      style={style}
    />
  );
}
