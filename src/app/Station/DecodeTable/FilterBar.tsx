import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import { Chip } from '@components/Chip';
import { GUTTER, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

import type { DecodeFilter } from './tableRows';

const FILTERS: readonly { readonly value: DecodeFilter; readonly label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'cq', label: 'CQ' },
  { value: 'toMe', label: 'To me' },
];

interface FilterBarProps {
  readonly filter: DecodeFilter;
  /** The decodes of the latest slot that each filter is for. */
  readonly counts: Record<DecodeFilter, number>;
  onChange(filter: DecodeFilter): void;
  onOpenHistory(): void;
}

export function FilterBar({
  filter,
  counts,
  onChange,
  onOpenHistory,
}: FilterBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View role="radiogroup" aria-label="Decode filter" style={styles.chips}>
          {FILTERS.map(({ value, label }) => (
            <Chip
              key={value}
              label={counts[value] > 0 ? `${label} ${counts[value]}` : label}
              isSelected={value === filter}
              onPress={() => onChange(value)}
            />
          ))}
        </View>
      </ScrollView>
      <Button
        label="History"
        icon="history"
        variant="plain"
        maxFontScale={MAX_BAR_FONT_SCALE}
        onPress={onOpenHistory}
        style={styles.history}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  chips: { flexDirection: 'row', gap: 6, paddingLeft: GUTTER },
  history: { gap: SPACING.xs, paddingLeft: SPACING.xs, paddingRight: GUTTER },
});
