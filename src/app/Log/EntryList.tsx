import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LogEntry } from '@appTypes/LogEntry';
import { Text } from '@components/Text';
import type { LogFilter } from '@core/log/filter';
import { useCorrectedTime } from '@hooks/useCorrectedTime';
import { GUTTER, SPACING } from '@theme/layout';

import { EntryRow } from './EntryRow';
import { formatDay, getDayIndex, groupByDay, type ListItem } from './groupByDay';

const DAY_CHECK_INTERVAL_MS = 60_000;
/** A contact that was just logged must appear at the top, not above the visible area. */
const FREE_SCROLL_POSITION = { disabled: true };

interface EntryListProps {
  readonly entries: readonly LogEntry[];
  /** The list returns to its top when this changes. */
  readonly filter: LogFilter;
  readonly selectedId?: string;
  readonly header: ReactElement;
  onOpenEntry(entryId: string): void;
  onEndReached(): void;
}

export function EntryList({
  entries,
  filter,
  selectedId,
  header,
  onOpenEntry,
  onEndReached,
}: EntryListProps): ReactElement {
  const list = useRef<FlashListRef<ListItem>>(null);
  const items = useMemo(() => groupByDay(entries), [entries]);
  const todayIndex = getDayIndex(useCorrectedTime(DAY_CHECK_INTERVAL_MS));

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderItem({ item }: { readonly item: ListItem }): ReactElement {
    if (item.type === 'day') {
      return (
        <View style={styles.day}>
          <Text role="heading" isBold style={styles.dayName}>
            {formatDay(item.dayIndex, todayIndex)}
          </Text>
          <Text variant="caption" color="textSecondary">
            UTC
          </Text>
        </View>
      );
    }
    return (
      <EntryRow
        entry={item.entry}
        isFirst={item.isFirst}
        isLast={item.isLast}
        isSelected={item.entry.id === selectedId}
        onPress={() => onOpenEntry(item.entry.id)}
      />
    );
  }

  return (
    <FlashList
      ref={list}
      data={items}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListHeaderComponent={header}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      maintainVisibleContentPosition={FREE_SCROLL_POSITION}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: SPACING.lg },
  day: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
    paddingRight: SPACING.md,
  },
  dayName: { flex: 1 },
});
