import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Card } from '@components/Card';
import { Text } from '@components/Text';
import { Touchable } from '@components/Touchable';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatInteger } from '@utils/format';

/** The totals of contacts, countries and grids. With `onPress` they open the statistics. */
export function TotalTiles({ onPress }: { readonly onPress?: () => void }): ReactElement {
  const statistics = useStore(useServices().worked.store, state => state.statistics);
  const totals = [
    { name: 'Contacts', count: statistics?.contactCount },
    { name: 'Countries', count: statistics?.countryCount },
    { name: 'Grids', count: statistics?.gridCount },
  ].map(({ name, count }) => ({ name, value: count === undefined ? '–' : formatInteger(count) }));
  const summary = totals.map(({ name, value }) => `${name} ${value}`).join(', ');

  const tiles = totals.map(({ name, value }) => (
    <Card key={name} style={styles.tile}>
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
    flexGrow: 1,
    minWidth: '26%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
