import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Banner } from '@components/Banner';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { formatCount } from '@utils/format';

import { FAILURE_TEXTS } from './qrzText';

export function KeyCheckBanner(): ReactElement | null {
  const check = useStore(useServices().qrzKey.store, state => state.check);
  const stationCallsign = useSetting('callsign');
  if (check.status === 'failed') {
    return <Banner kind="error" {...FAILURE_TEXTS[check.failure]} />;
  }
  if (check.status !== 'valid') {
    return null;
  }
  const { callsign, contactCount, startDate, endDate } = check.logbook;
  if (callsign !== '' && callsign.toUpperCase() !== stationCallsign) {
    return (
      <Banner
        kind="warning"
        title={`This key is for ${callsign}`}
        message={`QRZ will refuse the contacts that you made as ${stationCallsign}.`}
      />
    );
  }
  const summary = [callsign, formatCount(contactCount, 'contact')].filter(Boolean).join(' · ');
  const dates = startDate && endDate ? `\nTakes ${startDate} to ${endDate}` : '';
  return <Banner kind="success" title="The key works" message={summary + dates} />;
}
