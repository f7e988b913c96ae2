import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Decode } from '@appTypes/Decode';
import { Badge } from '@components/Badge';
import { Text } from '@components/Text';
import { WorkedBadge } from '@components/WorkedBadge';
import { createThemedStyles } from '@hooks/useTheme';
import { GUTTER, SPACING } from '@theme/layout';
import { MAX_DETAIL_FONT_SCALE } from '@theme/typography';
import { formatSigned, formatUtcTime } from '@utils/format';

import { MessageText } from './MessageText';
import type { DecodeDetails } from './useDecodeDetails';

const SIGNAL_BAR_MIN_DB = -26;
const SIGNAL_BAR_RANGE_DB = 34;
const DETAIL_PROPS = {
  variant: 'caption',
  color: 'textSecondary',
  maxFontSizeMultiplier: MAX_DETAIL_FONT_SCALE,
} as const;

export interface DecodeContentProps {
  readonly decode: Decode;
  readonly details: DecodeDetails;
}

export function DetailedDecode({ decode, details }: DecodeContentProps): ReactElement {
  const styles = useStyles();
  const { relation, mark, country, distance } = details;
  const strength = (decode.snrDb - SIGNAL_BAR_MIN_DB) / SIGNAL_BAR_RANGE_DB;
  const isDimmed = mark === 'worked' && relation === 'other';

  return (
    <View style={styles.content}>
      <View style={styles.signal}>
        <Text variant="control" isBold isTabular maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}>
          {formatSigned(decode.snrDb)}
        </Text>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${Math.min(Math.max(strength, 0.1), 1) * 100}%` }]} />
        </View>
      </View>
      <View style={styles.lines}>
        <View style={styles.line}>
          <MessageText
            decode={decode}
            variant="control"
            color={isDimmed ? 'textSecondary' : 'textPrimary'}
            style={styles.message}
          />
          {decode.isAssisted && <Badge label="AP" />}
          {relation === 'toMe' && <Badge label="To you" tone="mention" isSolid />}
          {relation !== 'toMe' && mark && <WorkedBadge mark={mark} />}
        </View>
        <View style={[styles.line, styles.detailLine]}>
          <Text {...DETAIL_PROPS} isTabular style={styles.timing}>
            {formatUtcTime(decode.slotStartMs)} · {formatSigned(decode.dtSec, 1)} s ·{' '}
            {decode.freqHz} Hz
          </Text>
          <Text {...DETAIL_PROPS} numberOfLines={1} style={styles.origin}>
            {[distance, country].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    content: {
      minHeight: 50,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingLeft: SPACING.md,
      paddingRight: GUTTER,
      paddingVertical: 6,
    },
    signal: { alignItems: 'flex-end', gap: 3 },
    track: { width: 30, height: 3, borderRadius: 2, backgroundColor: colors.surfaceElevated },
    bar: { height: 3, borderRadius: 2, backgroundColor: colors.accent },
    lines: { flex: 1, gap: 2 },
    // Badges and the origin move to a line of their own rather than break a callsign.
    line: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'flex-end',
      columnGap: SPACING.xs,
    },
    detailLine: { justifyContent: 'flex-start', columnGap: SPACING.sm },
    message: { flexGrow: 1, flexShrink: 1 },
    timing: { flexShrink: 1 },
    origin: { flex: 1, minWidth: 80, textAlign: 'right' },
  }),
);
