import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/Text';
import type { CategoryCount } from '@core/log/LogTotals';
import { createThemedStyles } from '@hooks/useTheme';
import { SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatCount, formatInteger } from '@utils/format';

interface CategoryChartProps {
  readonly counts: readonly CategoryCount[];
  readonly formatCategory?: (category: string) => string;
}

/** One horizontal bar per category, scaled to the largest. */
export function CategoryChart({
  counts,
  formatCategory = String,
}: CategoryChartProps): ReactElement {
  const styles = useStyles();
  const maxCount = Math.max(...counts.map(({ count }) => count));
  const textProps = {
    variant: 'control',
    numberOfLines: 1,
    maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
  } as const;
  return (
    <View style={styles.chart}>
      {counts.map(({ category, count }) => {
        const name = formatCategory(category) || 'None';
        return (
          <View
            key={category}
            accessible
            role="img"
            aria-label={`${name}: ${formatCount(count, 'contact')}`}
            style={styles.row}
          >
            <Text {...textProps} style={styles.name}>
              {name}
            </Text>
            <View style={styles.track}>
              <View style={[styles.bar, { width: `${(100 * count) / maxCount}%` }]} />
            </View>
            <Text {...textProps} color="textSecondary" isTabular style={styles.count}>
              {formatInteger(count)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    chart: { gap: SPACING.sm, padding: SPACING.md },
    row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
    name: { width: 68 },
    track: { flex: 1 },
    bar: { height: 12, minWidth: 3, borderRadius: 3, backgroundColor: colors.accent },
    count: { minWidth: 56, textAlign: 'right' },
  }),
);
