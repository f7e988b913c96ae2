import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import { SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatSigned, formatUtcTime } from '@utils/format';

import type { DecodeContentProps } from './DetailedDecode';
import { MessageText } from './MessageText';

const COLUMN_TITLES = ['UTC', 'dB', 'DT', 'Hz'];
const COLUMN_WIDTHS = [44, 25, 28, 31];
const MARK_ICONS = { worked: 'check', newCountry: 'map', newGrid: 'grid' } as const;
const TEXT_PROPS = { variant: 'caption', maxFontSizeMultiplier: MAX_BAR_FONT_SCALE } as const;

function Columns({ values }: { readonly values: readonly string[] }): ReactElement[] {
  const scale = Math.min(useWindowDimensions().fontScale, MAX_BAR_FONT_SCALE);
  return values.map((value, index) => (
    <Text
      key={COLUMN_TITLES[index]}
      {...TEXT_PROPS}
      color="textSecondary"
      isTabular
      style={[index > 0 && styles.number, { minWidth: COLUMN_WIDTHS[index] * scale }]}
    >
      {value}
    </Text>
  ));
}

export function CompactColumnTitles(): ReactElement {
  return (
    <View aria-hidden style={[styles.content, styles.titles]}>
      <Columns values={COLUMN_TITLES} />
      <Text {...TEXT_PROPS} color="textSecondary" style={styles.message}>
        Message
      </Text>
    </View>
  );
}

export function CompactDecode({ decode, details: { mark } }: DecodeContentProps): ReactElement {
  const values = [
    formatUtcTime(decode.slotStartMs).replace(/:/g, ''),
    formatSigned(decode.snrDb),
    formatSigned(decode.dtSec, 1),
    String(decode.freqHz),
  ];
  return (
    <View style={styles.content}>
      <Columns values={values} />
      <MessageText {...TEXT_PROPS} decode={decode} style={styles.message} />
      {decode.isAssisted && (
        <Text {...TEXT_PROPS} color="textSecondary" isBold>
          AP
        </Text>
      )}
      {mark && (
        <Icon
          name={MARK_ICONS[mark]}
          size={14}
          color={mark === 'worked' ? 'textSecondary' : 'unworked'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    minHeight: 31,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
  titles: { minHeight: 20, marginLeft: 3 },
  number: { textAlign: 'right' },
  message: { flex: 1, marginLeft: SPACING.xs },
});
