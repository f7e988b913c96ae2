import { type ReactElement, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@components/Card';
import { Text } from '@components/Text';
import { Touchable } from '@components/Touchable';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatInteger } from '@utils/format';

const DIGIT_WIDTH = 14;
const LABEL_WIDTH = 58;

/** Tiles are equally wide unless a long number needs more. */
function getMinTileWidth(value: string, fontScale: number): number {
  const textWidth = Math.max(value.length * DIGIT_WIDTH, LABEL_WIDTH);
  return textWidth * Math.min(fontScale, MAX_BAR_FONT_SCALE) + 2 * SPACING.md;
}

/** The totals of contacts, countries and grids. With `onPress` they open the statistics. */
export function TotalTiles({ onPress }: { readonly onPress?: () => void }): ReactElement {
  const { worked } = useServices();
  const statistics = useStore(worked.store, state => state.statistics);
  // A list that mounts during an import already has the rows of the stored batches.
  useEffect(() => worked.publishStatistics(), [worked]);
  const { fontScale } = useWindowDimensions();
  const totals = [
    { name: 'Contacts', count: statistics?.contactCount },
    { name: 'Countries', count: statistics?.countryCount },
    { name: 'Grids', count: statistics?.gridCount },
  ].map(({ name, count }) => ({ name, value: count === undefined ? '–' : formatInteger(count) }));
  const summary = totals.map(({ name, value }) => `${name} ${value}`).join(', ');

  const tiles = totals.map(({ name, value }) => (
    <Card key={name} style={[styles.tile, { minWidth: getMinTileWidth(value, fontScale) }]}>
      <Text variant="heading" isTabular maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {value}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {name}
      </Text>
    </Card>
  ));

  if (!onPress) {
    return (
      <View accessible aria-label={summary} style={styles.tiles}>
        {tiles}
      </View>
    );
  }
  return (
    <Touchable aria-label={`Statistics: ${summary}`} onPress={onPress} style={styles.tiles}>
      {tiles}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
