import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Decode } from '@appTypes/Decode';
import { WORKED_MARK_LABELS } from '@components/WorkedBadge';
import { findCountry } from '@core/country';
import { getDistanceKm } from '@core/grid';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { formatDistance, formatSigned, formatUtcTime } from '@utils/format';

import { getRelation, type Relation } from './tableRows';

export interface DecodeDetails {
  readonly relation: Relation;
  readonly mark: keyof typeof WORKED_MARK_LABELS | null;
  /** The sender's country and distance, as far as they are known. */
  readonly country: string | null;
  readonly distance: string | null;
  /** The whole row, for screen readers. */
  readonly label: string;
}

export function useDecodeDetails(decode: Decode): DecodeDetails {
  const { receive, worked } = useServices();
  const myCall = useSetting('callsign');
  const myGrid = useSetting('grid');
  const { fromCall } = decode;
  const grid = decode.grid ?? (fromCall && receive.findGrid(fromCall));
  const mark = useStore(worked.store, () => (fromCall ? worked.getMark(fromCall, grid) : null));

  return useMemo(() => {
    const relation = getRelation(decode, myCall);
    const country = fromCall && (findCountry(fromCall)?.name ?? null);
    const distanceKm = grid ? getDistanceKm(myGrid, grid) : null;
    const distance = distanceKm === null ? null : formatDistance(distanceKm);
    const labelParts = [
      decode.message,
      relation === 'toMe' && 'To you',
      mark && WORKED_MARK_LABELS[mark],
      `${formatSigned(decode.snrDb)} dB`,
      `${decode.freqHz} Hz`,
      country,
      distance,
      decode.isAssisted && 'Assisted decode',
      formatUtcTime(decode.slotStartMs),
    ];
    return { relation, mark, country, distance, label: labelParts.filter(Boolean).join(', ') };
  }, [decode, fromCall, grid, mark, myCall, myGrid]);
}
