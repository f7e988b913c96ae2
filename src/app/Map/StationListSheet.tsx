import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@components/Button';
import { Section } from '@components/Section';
import { Sheet } from '@components/Sheet';
import { Text } from '@components/Text';
import { Touchable } from '@components/Touchable';
import { findCountry } from '@core/country';
import { LAYER_PRIORITY, type MapStation, sortFarthestFirst } from '@core/map/stations';
import { MIN_TOUCH_SIZE, SPACING } from '@theme/layout';
import { formatCount, formatDistance, formatInteger } from '@utils/format';

import { LAYER_STYLES } from './layers';
import { LayerSymbol } from './LayerSymbol';

const PAGE_SIZE = 30;

interface StationRowProps {
  readonly station: MapStation;
  onPress(): void;
}

function StationRow({ station, onPress }: StationRowProps): ReactElement {
  const { call, location } = station;
  const layers = LAYER_PRIORITY.filter(layer => station[layer]);
  const origin = [findCountry(call)?.name, location.grid].filter(Boolean).join(' · ');
  const distance = formatDistance(location.distanceKm);
  const label = [call, origin, distance, ...layers.map(layer => LAYER_STYLES[layer].label)];
  return (
    <Touchable aria-label={label.join(', ')} onPress={onPress} style={styles.row}>
      <View style={styles.identity}>
        <View style={styles.title}>
          <Text isMono isBold>
            {call}
          </Text>
          {layers.map(layer => (
            <LayerSymbol key={layer} layer={layer} size={8} />
          ))}
        </View>
        <Text variant="caption" color="textSecondary">
          {origin}
        </Text>
      </View>
      <Text variant="control" isTabular>
        {distance}
      </Text>
    </Touchable>
  );
}

/** The summary card counts only decoded stations. Returns null if `stations` has no others. */
function formatBreakdown(stations: readonly MapStation[]): string | null {
  const decodedCount = stations.filter(station => station.decoded).length;
  const otherCount = stations.length - decodedCount;
  if (otherCount === 0) {
    return null;
  }
  const others = `${formatInteger(otherCount)} that heard you or ${otherCount === 1 ? 'is' : 'are'} online`;
  return decodedCount === 0 ? others : `${formatInteger(decodedCount)} decoded, plus ${others}`;
}

interface StationListSheetProps {
  readonly stations: readonly MapStation[];
  onSelect(station: MapStation): void;
  onClose(): void;
}

export function StationListSheet({
  stations,
  onSelect,
  onClose,
}: StationListSheetProps): ReactElement {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const sorted = useMemo(() => sortFarthestFirst(stations), [stations]);
  const breakdown = formatBreakdown(stations);
  return (
    <Sheet isVisible title={formatCount(stations.length, 'station')} onClose={onClose}>
      {breakdown && (
        <Text variant="control" color="textSecondary">
          {breakdown}
        </Text>
      )}
      <Section>
        {sorted.slice(0, rowCount).map(station => (
          <StationRow key={station.call} station={station} onPress={() => onSelect(station)} />
        ))}
      </Section>
      {rowCount < sorted.length && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  identity: { flex: 1 },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
