import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/Text';
import { createThemedStyles } from '@hooks/useTheme';
import type { Transmission } from '@services/station/transmitTypes';
import { GUTTER, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatCount, formatUtcTime } from '@utils/format';

const CAPTION_PROPS = {
  variant: 'caption',
  color: 'textSecondary',
  isTabular: true,
  maxFontSizeMultiplier: MAX_BAR_FONT_SCALE,
} as const;

interface SlotHeaderProps {
  readonly title: string;
  readonly decodeCount: number;
}

export function SlotHeader({ title, decodeCount }: SlotHeaderProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, styles.slot]}>
      <Text role="heading" {...CAPTION_PROPS} style={styles.main}>
        {title}
      </Text>
      <Text {...CAPTION_PROPS}>{formatCount(decodeCount, 'decode')}</Text>
    </View>
  );
}

interface TransmissionRowProps {
  readonly transmission: Transmission;
}

export function TransmissionRow({ transmission }: TransmissionRowProps): ReactElement {
  const styles = useStyles();
  const time = formatUtcTime(transmission.slotStartMs);
  return (
    <View
      accessible
      aria-label={`Sent ${transmission.text}, ${time}`}
      style={[styles.row, styles.transmission]}
    >
      <Text {...CAPTION_PROPS} color="transmit" isBold style={styles.marker}>
        TX
      </Text>
      <Text variant="control" isMono style={styles.main}>
        {transmission.text}
      </Text>
      <Text {...CAPTION_PROPS}>{time}</Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      paddingHorizontal: GUTTER,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
    },
    slot: { minHeight: 24, backgroundColor: colors.surface },
    transmission: { minHeight: 32, backgroundColor: colors.transmitTint },
    marker: { minWidth: 29, marginRight: 2, textAlign: 'right' },
    main: { flex: 1 },
  }),
);
