import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { Banner, type BannerProps } from '@components/Banner';
import { usePlatform } from '@hooks/usePlatform';
import { useServices } from '@hooks/useServices';
import { formatBand } from '@utils/format';

const DISPLAY_DURATION_MS = 30_000;

/** Confirms a completed contact once it is in the database. */
export function LoggedBanner({ style }: Pick<BannerProps, 'style'>): ReactElement | null {
  const { clock } = usePlatform();
  const { qso, logbook } = useServices();
  const lastLogged = useStore(qso.store, state => state.lastLogged);
  const isUnsaved = useStore(logbook.store, state =>
    state.unsavedContacts.some(entry => entry.id === lastLogged?.id),
  );
  const contact = isUnsaved ? null : lastLogged;

  useEffect(
    () =>
      contact ? clock.startTimer(() => qso.dismissLastLogged(), DISPLAY_DURATION_MS) : undefined,
    [clock, contact, qso],
  );

  if (!contact) {
    return null;
  }
  const { call, band, mode } = contact.fields;
  return (
    <Banner
      kind="success"
      title={`Logged ${call} on ${formatBand(band)} ${mode}`}
      onDismiss={() => qso.dismissLastLogged()}
      style={style}
    />
  );
}
