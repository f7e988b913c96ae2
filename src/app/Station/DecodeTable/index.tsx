import { type ReactElement, useCallback, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Decode } from '@appTypes/Decode';
import { Button } from '@components/Button';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { useStoreWhileFocused } from '@hooks/useStoreWhileFocused';
import { RADIUS, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatCount, formatUtcTime, PARITY_LABELS } from '@utils/format';

import { EmptyTable } from './EmptyTable';
import { FilterBar } from './FilterBar';
import { RowList } from './RowList';
import {
  countDecodes,
  createTableRows,
  type DecodeFilter,
  findNewDecodes,
  type TableSlot,
} from './tableRows';
import { useRowFreeze } from './useRowFreeze';

function formatSlotTitle(slot: TableSlot): string {
  return `${formatUtcTime(slot.slotStartMs)} · ${PARITY_LABELS[slot.parity]}`;
}

function formatNewDecodes({ all, toMe }: Record<DecodeFilter, number>): string {
  const total = formatCount(all, 'new decode');
  return toMe > 0 ? `${total}, ${toMe} to you` : total;
}

interface DecodeTableProps {
  onOpenHistory(): void;
}

export function DecodeTable({ onOpenHistory }: DecodeTableProps): ReactElement {
  const { receive, qso } = useServices();
  const myCall = useSetting('callsign');
  const mode = useSetting('defaultMode');
  const dialFreqHz = useSetting('dialFreqHz');
  const slots = useStoreWhileFocused(receive.store, state => state.slots);
  const [filter, setFilter] = useState<DecodeFilter>('all');
  const { displayed, isScrolled, touchHandlers, listRef, onScroll, showLatest } =
    useRowFreeze(slots);

  const rows = useMemo(
    () => createTableRows(displayed, filter, myCall),
    [displayed, filter, myCall],
  );
  const latestDecodes = slots.find(slot => slot.decodes.length > 0)?.decodes ?? [];
  const newCounts = countDecodes(isScrolled ? findNewDecodes(slots, displayed) : [], myCall);

  const answerDecode = useCallback(
    (decode: Decode) => {
      qso.answerDecode(decode);
      showLatest();
    },
    [qso, showLatest],
  );

  // A change of band or mode empties `slots`; the frozen rows of the old one must go too.
  useEffect(showLatest, [dialFreqHz, filter, mode, showLatest]);

  return (
    <View style={styles.table}>
      <FilterBar
        filter={filter}
        counts={countDecodes(latestDecodes, myCall)}
        onChange={setFilter}
        onOpenHistory={onOpenHistory}
      />
      <View style={styles.table} {...touchHandlers}>
        {rows.length === 0 ? (
          <EmptyTable filter={slots.length === 0 ? 'all' : filter} />
        ) : (
          <RowList
            ref={listRef}
            rows={rows}
            formatSlotTitle={formatSlotTitle}
            onPressDecode={answerDecode}
            onScroll={onScroll}
          />
        )}
      </View>
      {newCounts.all > 0 && (
        <Button
          label={formatNewDecodes(newCounts)}
          icon="chevronUp"
          maxFontScale={MAX_BAR_FONT_SCALE}
          onPress={showLatest}
          style={styles.newDecodes}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { flex: 1, overflow: 'hidden' },
  newDecodes: {
    position: 'absolute',
    top: SPACING.xxl + SPACING.xl,
    alignSelf: 'center',
    borderRadius: RADIUS.pill,
  },
});
