import { utc } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { type ReactElement, useDeferredValue, useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@components/Banner';
import { Chip } from '@components/Chip';
import { ConfirmDialog } from '@components/ConfirmDialog';
import { EmptyState } from '@components/EmptyState';
import { IconButton } from '@components/IconButton';
import { LoadingState } from '@components/LoadingState';
import { SearchField } from '@components/SearchField';
import { Text } from '@components/Text';
import { findBandName } from '@core/band';
import { filterHistory } from '@core/decodeHistory';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { useStoreWhileFocused } from '@hooks/useStoreWhileFocused';
import { HISTORY_DECODE_LIMIT } from '@services/station/HistoryService';
import { GUTTER, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatBand, formatInteger } from '@utils/format';

import { RowList } from './DecodeTable/RowList';
import { createTableRows, type TableSlot } from './DecodeTable/tableRows';
import { useRowFreeze } from './DecodeTable/useRowFreeze';

const PROBLEM_TITLES = {
  unreadable: 'Part of the history could not be read',
  unsaved: 'New decodes could not be saved. Free some storage.',
};

function formatSlotTitle(slot: TableSlot): string {
  const time = format(slot.slotStartMs, 'd MMM HH:mm:ss', { in: utc });
  return `${time} · ${formatBand(findBandName(slot.dialFreqHz) ?? '')} ${slot.decodes[0].mode}`;
}

export function HistoryScreen(): ReactElement {
  const { history } = useServices();
  const { decodes, isLoading, problem } = useStoreWhileFocused(history.store, state => state);
  const myCall = useSetting('callsign');
  const [callsign, setCallsign] = useState('');
  const [isCqOnly, setIsCqOnly] = useState(false);
  const [isClearRequested, setIsClearRequested] = useState(false);
  const { displayed, touchHandlers, listRef, onScroll, showLatest } = useRowFreeze(decodes);

  const searchedCallsign = useDeferredValue(callsign);
  const rows = useMemo(() => {
    const slots = filterHistory(displayed, { callsign: searchedCallsign, isCqOnly });
    return createTableRows(slots, 'all', myCall);
  }, [displayed, isCqOnly, myCall, searchedCallsign]);
  useEffect(showLatest, [isCqOnly, searchedCallsign, showLatest]);

  function clearHistory(): void {
    setIsClearRequested(false);
    showLatest();
    void history.clear();
  }

  function renderContent(): ReactElement {
    if (isLoading) {
      return <LoadingState label="Loading the history" />;
    }
    if (decodes.length === 0) {
      return (
        <EmptyState icon="history" title="No decodes yet" message="What you hear is kept here." />
      );
    }
    if (rows.length === 0) {
      return (
        <EmptyState
          icon="search"
          tone="neutral"
          title="No decodes match"
          message={
            isCqOnly ? 'Try another callsign, or turn off CQ only.' : 'Try another callsign.'
          }
        />
      );
    }
    return (
      <RowList ref={listRef} rows={rows} formatSlotTitle={formatSlotTitle} onScroll={onScroll} />
    );
  }

  return (
    <View style={styles.fill}>
      <View style={styles.filters}>
        {problem && <Banner kind="warning" title={PROBLEM_TITLES[problem]} />}
        <SearchField
          label="Filter by callsign"
          placeholder="Callsign"
          value={callsign}
          onChangeText={setCallsign}
        />
        <View style={styles.options}>
          <Chip
            role="checkbox"
            label="CQ only"
            isSelected={isCqOnly}
            onPress={() => setIsCqOnly(!isCqOnly)}
          />
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.limit}
          >
            Keeps the last {formatInteger(HISTORY_DECODE_LIMIT)} decodes
          </Text>
          <IconButton
            icon="delete"
            label="Clear history"
            color="textSecondary"
            disabled={decodes.length === 0}
            onPress={() => setIsClearRequested(true)}
          />
        </View>
      </View>
      <View style={styles.fill} {...touchHandlers}>
        {renderContent()}
      </View>
      <ConfirmDialog
        isVisible={isClearRequested}
        title="Clear the history?"
        message="This removes the stored decodes. Your log stays as it is."
        confirmLabel="Clear"
        isDestructive
        onConfirm={clearHistory}
        onCancel={() => setIsClearRequested(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  filters: { gap: SPACING.xs, paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  options: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.sm,
  },
  limit: { flex: 1, textAlign: 'right' },
});
