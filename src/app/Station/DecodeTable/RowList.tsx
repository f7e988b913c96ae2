import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Decode } from '@appTypes/Decode';
import { useSetting } from '@hooks/useProfile';
import { createThemedStyles } from '@hooks/useTheme';

import { CompactColumnTitles } from './CompactDecode';
import { DecodeRow } from './DecodeRow';
import { SlotHeader, TransmissionRow } from './SlotRows';
import type { TableRow, TableSlot } from './tableRows';

/** New rows arrive at the top, where they must come into view. */
const SCROLL_ANCHORING = { disabled: true };

interface RowListProps extends Pick<FlashListProps<TableRow>, 'onScroll'> {
  readonly rows: readonly TableRow[];
  readonly formatSlotTitle: (slot: TableSlot) => string;
  readonly onPressDecode?: (decode: Decode) => void;
  readonly ref?: Ref<FlashListRef<TableRow>>;
}

/** The virtualized rows of the live table and of the history. */
export function RowList({
  rows,
  formatSlotTitle,
  onPressDecode,
  ...listProps
}: RowListProps): ReactElement {
  const styles = useStyles();
  const isCompact = useSetting('compactRows');

  const renderRow = useCallback(
    ({ item: row }: { item: TableRow }) => {
      switch (row.type) {
        case 'slot':
          return (
            <SlotHeader title={formatSlotTitle(row.slot)} decodeCount={row.slot.decodes.length} />
          );
        case 'transmission':
          return <TransmissionRow transmission={row.transmission} />;
        case 'decode':
          return <DecodeRow decode={row.decode} isCompact={isCompact} onPress={onPressDecode} />;
      }
    },
    [formatSlotTitle, isCompact, onPressDecode],
  );

  return (
    <View style={styles.list}>
      {isCompact && <CompactColumnTitles />}
      <FlashList
        {...listProps}
        testID="decode-list"
        data={rows}
        renderItem={renderRow}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    list: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  }),
);
