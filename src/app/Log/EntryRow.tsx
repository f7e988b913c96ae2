import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LogEntry } from '@appTypes/LogEntry';
import { Badge } from '@components/Badge';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import { Touchable } from '@components/Touchable';
import { findCountry } from '@core/country';
import { createThemedStyles } from '@hooks/useTheme';
import { RADIUS, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatBand, formatUtcTime } from '@utils/format';

interface EntryRowProps {
  readonly entry: LogEntry;
  /** The rows of one day form one card. */
  readonly isFirst: boolean;
  readonly isLast: boolean;
  readonly isSelected: boolean;
  onPress(): void;
}

function joinParts(
  parts: readonly (string | false | null | undefined)[],
  separator: string,
): string {
  return parts.filter(Boolean).join(separator);
}

function formatReports({ rstSent, rstRcvd }: LogEntry): string {
  const text = joinParts([rstSent && `Sent ${rstSent}`, rstRcvd && `Rcvd ${rstRcvd}`], ' · ');
  return text.replace(/ -/g, ' −');
}

export function EntryRow({
  entry,
  isFirst,
  isLast,
  isSelected,
  onPress,
}: EntryRowProps): ReactElement {
  const styles = useStyles();
  const hasLargeText = useWindowDimensions().fontScale > MAX_BAR_FONT_SCALE;
  const band = formatBand(entry.band);
  const time = formatUtcTime(entry.qsoDateMs).slice(0, 5);
  const location = joinParts([findCountry(entry.call)?.name, entry.grid], ' · ');
  const reports = formatReports(entry);
  const uploadStatus = entry.qrzUploaded && 'uploaded to QRZ';

  return (
    <View
      style={[
        styles.row,
        isFirst && styles.first,
        isLast && styles.last,
        isSelected && styles.selected,
      ]}
    >
      <Touchable
        aria-label={joinParts(
          [entry.call, band, entry.mode, `${time} UTC`, location, reports, uploadStatus],
          ', ',
        )}
        aria-selected={isSelected}
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.line}>
          <View style={styles.identity}>
            <Text isMono isBold numberOfLines={1} style={styles.call}>
              {entry.call}
            </Text>
            {band ? <Badge label={band} tone="accent" /> : null}
            {entry.mode ? <Badge label={entry.mode} /> : null}
          </View>
          {entry.qrzUploaded && <Icon name="cloudDone" size={16} color="accent" />}
          <Text variant="control" isTabular>
            {time}
          </Text>
        </View>
        <View style={!hasLargeText && styles.line}>
          <Text
            variant="control"
            color="textSecondary"
            numberOfLines={1}
            style={!hasLargeText && styles.location}
          >
            {location}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            isTabular
            numberOfLines={1}
            style={!hasLargeText && styles.reports}
          >
            {reports}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      borderWidth: 1,
      borderBottomWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
    last: {
      borderBottomWidth: 1,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    selected: { backgroundColor: colors.accentTint },
    content: {
      minHeight: 58,
      justifyContent: 'center',
      gap: 1,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    identity: {
      flex: 1,
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      columnGap: 6,
    },
    call: { maxWidth: '100%' },
    location: { flex: 1 },
    reports: { maxWidth: '60%' },
  }),
);
