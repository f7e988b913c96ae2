import { UTCDate } from '@date-fns/utc';
import { format } from 'date-fns/format';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@components/IconButton';
import { Text } from '@components/Text';
import type { LogStatistics } from '@core/log/LogTotals';
import { createThemedStyles } from '@hooks/useTheme';
import { SPACING } from '@theme/layout';
import { formatCount } from '@utils/format';

const MONTH_NAMES = Array.from({ length: 12 }, (_, index) =>
  format(new UTCDate(2000, index, 1), 'MMMM'),
);
const MAX_BAR_HEIGHT = 112;

/** `950`, `1.2k`, `12k`: at most four characters fit above a bar. */
function formatShortCount(count: number): string {
  if (count < 1000) {
    return String(count);
  }
  return `${(count / 1000).toFixed(count < 9950 ? 1 : 0)}k`;
}

/** Contacts per month of one year, with buttons to step through the years that have any. */
export function MonthChart({ monthCounts }: Pick<LogStatistics, 'monthCounts'>): ReactElement {
  const styles = useStyles();
  const years = [...new Set(Array.from(monthCounts.keys(), key => Math.floor(key / 12)))].sort();
  const [chosenYear, setChosenYear] = useState<number | null>(null);
  const year = years.find(candidate => candidate === chosenYear) ?? years[years.length - 1];
  const yearIndex = years.indexOf(year);
  const counts = MONTH_NAMES.map((_, monthIndex) => monthCounts.get(year * 12 + monthIndex) ?? 0);
  const maxCount = Math.max(...counts);

  return (
    <View style={styles.chart}>
      <View style={styles.header}>
        <IconButton
          icon="chevronLeft"
          label="Earlier year"
          disabled={yearIndex === 0}
          onPress={() => setChosenYear(years[yearIndex - 1])}
        />
        <View accessible aria-live="polite" style={styles.year}>
          <Text isBold isCentered isTabular>
            {year}
          </Text>
          <Text variant="caption" color="textSecondary" isCentered>
            {formatCount(
              counts.reduce((total, count) => total + count),
              'contact',
            )}
          </Text>
        </View>
        <IconButton
          icon="chevronRight"
          label="Later year"
          disabled={yearIndex === years.length - 1}
          onPress={() => setChosenYear(years[yearIndex + 1])}
        />
      </View>
      <View style={styles.columns}>
        {MONTH_NAMES.map((name, monthIndex) => {
          const count = counts[monthIndex];
          const height = Math.max((MAX_BAR_HEIGHT * count) / maxCount, 2);
          return (
            <View
              key={name}
              accessible
              role="img"
              aria-label={`${name}: ${formatCount(count, 'contact')}`}
              style={styles.column}
            >
              <Text variant="caption" maxFontSizeMultiplier={1} style={styles.count}>
                {count > 0 ? formatShortCount(count) : ''}
              </Text>
              <View style={[styles.bar, count === 0 && styles.emptyBar, { height }]} />
              <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
                {name[0]}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    chart: { gap: SPACING.sm, padding: SPACING.sm },
    header: { flexDirection: 'row', alignItems: 'center' },
    year: { flex: 1 },
    columns: { flexDirection: 'row', alignItems: 'flex-end' },
    column: { flex: 1, alignItems: 'center', gap: 2 },
    count: { width: 36, fontSize: 10, textAlign: 'center' },
    bar: { width: '66%', borderRadius: 3, backgroundColor: colors.accent },
    emptyBar: { backgroundColor: colors.border },
  }),
);
