import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '@components/Badge';
import { Button } from '@components/Button';
import { Card } from '@components/Card';
import { Icon } from '@components/Icon';
import { Text } from '@components/Text';
import { findBandName } from '@core/band';
import { listHopDials } from '@core/radio/bandHop';
import { useCorrectedTime } from '@hooks/useCorrectedTime';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { GUTTER, SPACING } from '@theme/layout';
import { formatBand, formatCount, formatCountdown, formatInteger } from '@utils/format';

import { HOP_BLOCKERS } from './radioText';
import { useRadioSettings } from './useRadio';

const REFRESH_INTERVAL_MS = 1000;

function HopProgress(): ReactElement {
  const { blocker, nextHopMs } = useStore(useServices().bandHop.store);
  const nowMs = useCorrectedTime(REFRESH_INTERVAL_MS);
  return (
    <Text variant="caption" color="textSecondary" isTabular>
      {blocker
        ? HOP_BLOCKERS[blocker].summary
        : `Next band in ${formatCountdown((nextHopMs ?? nowMs) - nowMs)}`}
    </Text>
  );
}

function BandCounts(): ReactElement {
  const decodeCounts = useStore(useServices().bandHop.store, state => state.decodeCounts);
  const dials = listHopDials(useRadioSettings().hopBands, useSetting('defaultMode'));
  const currentBand = findBandName(useSetting('dialFreqHz'));
  return (
    <View style={styles.counts}>
      {dials.map(({ band }) => {
        const count = decodeCounts[band] ?? 0;
        const isCurrent = band === currentBand;
        const name = isCurrent ? `Now ${formatBand(band)}` : formatBand(band);
        return (
          <View key={band} accessible aria-label={`${name}, ${formatCount(count, 'decode')}`}>
            <Badge
              label={`${name} · ${formatInteger(count)}`}
              tone={isCurrent ? 'accent' : 'neutral'}
            />
          </View>
        );
      })}
    </View>
  );
}

/** Shows on Station that the dial moves by itself, and how many decodes each band has given. */
export function BandHopStatus(): ReactElement | null {
  const { bandHop } = useServices();
  if (!useStore(bandHop.store, state => state.isRunning)) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Icon name="bandHop" color="accent" />
      <View style={styles.content}>
        <View style={styles.labels}>
          <Text variant="control" isBold>
            Band hopping
          </Text>
          <HopProgress />
        </View>
        <BandCounts />
      </View>
      <Button
        label="Stop"
        aria-label="Stop band hopping"
        variant="plain"
        onPress={() => bandHop.stopHopping()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: GUTTER,
    marginTop: SPACING.xs,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  labels: { minWidth: 150 },
  counts: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs },
});
