import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Decode } from '@appTypes/Decode';
import { Button } from '@components/Button';
import { IconButton } from '@components/IconButton';
import { Text } from '@components/Text';
import { WorkedBadge } from '@components/WorkedBadge';
import { findBandName } from '@core/band';
import { findCountry } from '@core/country';
import { isCurrentCq, LAYER_PRIORITY, type MapStation } from '@core/map/stations';
import type { MapLayer } from '@core/map/types';
import { useCorrectedTime } from '@hooks/useCorrectedTime';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@theme/layout';
import { formatBand, formatDistance, formatSigned, formatUtcTime } from '@utils/format';

import { type Figure, Figures } from './Figures';
import { LayerSymbol } from './LayerSymbol';

const CQ_CHECK_INTERVAL_MS = 5_000;

function listFigures({ location, decoded, heard, online }: MapStation): Figure[] {
  const snrDb = decoded?.lastDecode.snrDb ?? heard?.snrDb;
  const timeMs = decoded?.lastDecode.slotStartMs ?? heard?.timeMs ?? online?.lastSeenMs;
  return [
    { label: 'Grid', value: location.grid },
    { label: 'Distance', value: formatDistance(location.distanceKm) },
    ...(snrDb === undefined ? [] : [{ label: 'SNR', value: `${formatSigned(snrDb)} dB` }]),
    ...(timeMs === undefined ? [] : [{ label: 'UTC', value: formatUtcTime(timeMs) }]),
  ];
}

function describeLayers({ decoded, heard, online }: MapStation): Record<MapLayer, string | null> {
  const band = decoded && findBandName(decoded.lastDecode.dialFreqHz);
  return {
    heard: heard
      ? `Heard you at ${formatSigned(heard.snrDb)} dB, ${formatUtcTime(heard.timeMs)} UTC`
      : null,
    decoded: band ? `${decoded.lastDecode.message} · ${formatBand(band)}` : null,
    online: online ? 'Online in Faintwave' : null,
  };
}

function AnswerButton({ decode }: { readonly decode: Decode }): ReactElement | null {
  const { qso } = useServices();
  const navigation = useRootNavigation();
  const nowMs = useCorrectedTime(CQ_CHECK_INTERVAL_MS, useIsFocused());
  if (!isCurrentCq(decode, nowMs) || !qso.canAnswer(decode)) {
    return null;
  }

  function answerCq(): void {
    qso.answerDecode(decode);
    navigation.navigate('Tabs', { screen: 'Station' });
  }

  return <Button label="Answer CQ" onPress={answerCq} />;
}

interface StationCardProps {
  readonly station: MapStation;
  onClose(): void;
}

export function StationCard({ station, onClose }: StationCardProps): ReactElement {
  const { worked } = useServices();
  const mark = useStore(worked.store, () => worked.getMark(station.call, station.location.grid));
  const descriptions = describeLayers(station);
  return (
    <>
      <View style={styles.header}>
        <View style={styles.identity}>
          <Text role="heading" variant="heading" isMono isBold>
            {station.call}
          </Text>
          <Text variant="control" color="textSecondary">
            {findCountry(station.call)?.name}
          </Text>
          {mark && <WorkedBadge mark={mark} />}
        </View>
        <IconButton icon="close" label="Close" color="textSecondary" size={18} onPress={onClose} />
      </View>
      <Figures figures={listFigures(station)} />
      <View>
        {LAYER_PRIORITY.filter(layer => descriptions[layer]).map(layer => (
          <View key={layer} style={styles.layer}>
            <LayerSymbol layer={layer} size={8} />
            <Text variant="caption" color="textSecondary" style={styles.description}>
              {descriptions[layer]}
            </Text>
          </View>
        ))}
      </View>
      {station.decoded && <AnswerButton decode={station.decoded.lastDecode} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: -SPACING.sm,
    marginRight: -SPACING.md,
  },
  identity: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  layer: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingVertical: 1 },
  description: { flex: 1 },
});
