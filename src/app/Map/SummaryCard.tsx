import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import { Touchable } from '@components/Touchable';
import { type MapStation, summarizeDecodes } from '@core/map/stations';
import { MIN_TOUCH_SIZE, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatCount, formatDistance } from '@utils/format';

interface SummaryCardProps {
  readonly stations: readonly MapStation[];
  readonly isDecodedLayerVisible: boolean;
  onListPress(): void;
}

/** The last hour in one line; opens the station list. */
export function SummaryCard({
  stations,
  isDecodedLayerVisible,
  onListPress,
}: SummaryCardProps): ReactElement {
  const { stationCount, gridCount, farthest } = useMemo(
    () => summarizeDecodes(stations),
    [stations],
  );
  let title = 'No stations decoded yet';
  let detail = 'Each station that sends its grid stays here for 60 minutes.';
  if (farthest) {
    title = `${formatCount(stationCount, 'station')} in ${formatCount(gridCount, 'grid')}`;
    detail = `Farthest in 60 min: ${farthest.call}, ${formatDistance(farthest.location.distanceKm)}`;
  } else if (!isDecodedLayerVisible) {
    title = 'Decoded stations are hidden';
    detail = 'Tap Decoded to show them again.';
  }

  const labels = (
    <View style={styles.labels}>
      <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} isBold isTabular>
        {title}
      </Text>
      <Text
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        variant="caption"
        color="textSecondary"
        isTabular
      >
        {detail}
      </Text>
    </View>
  );
  if (stations.length === 0) {
    return <View style={styles.row}>{labels}</View>;
  }
  return (
    <Touchable onPress={onListPress} style={styles.row}>
      {labels}
      <Text maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} variant="control" color="accent" isBold>
        List
      </Text>
      <Icon name="chevronRight" size={20} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.xs,
  },
  labels: { flex: 1, paddingRight: SPACING.sm },
});
