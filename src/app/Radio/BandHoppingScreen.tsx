import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useSettingsNavigation } from '@app/Settings/navigation';
import { StepperRow } from '@app/Settings/StepperRow';
import { Banner } from '@components/Banner';
import { Button } from '@components/Button';
import { Chip } from '@components/Chip';
import { ListRow } from '@components/ListRow';
import { Section } from '@components/Section';
import { Text } from '@components/Text';
import { listBandDials } from '@core/radio/bandHop';
import { DWELL_RANGE_SEC } from '@core/radio/settings';
import { useSetting } from '@hooks/useProfile';
import { useRootNavigation } from '@hooks/useRootNavigation';
import { useServices } from '@hooks/useServices';
import { SPACING } from '@theme/layout';
import { formatBand, formatCount } from '@utils/format';

import { RadioPage } from './RadioPage';
import { HOP_BLOCKERS } from './radioText';
import { useRadioSettings } from './useRadio';

function BandSection(): ReactElement {
  const { radioSettings } = useServices();
  const { hopBands, dwellSec } = useRadioSettings();
  const mode = useSetting('defaultMode');

  function toggleBand(band: string): void {
    const otherBands = hopBands.filter(other => other !== band);
    radioSettings.update({ hopBands: hopBands.includes(band) ? otherBands : [...hopBands, band] });
  }

  return (
    <Section title={`Bands for ${mode}`} footer="Choose bands that your radio and antenna cover.">
      <View style={styles.bands}>
        {listBandDials(mode).map(({ band }) => (
          <Chip
            key={band}
            role="checkbox"
            label={formatBand(band)}
            isSelected={hopBands.includes(band)}
            onPress={() => toggleBand(band)}
          />
        ))}
      </View>
      <StepperRow
        label="Time on each band"
        value={dwellSec}
        {...DWELL_RANGE_SEC}
        formatValue={seconds => `${seconds / 60} min`}
        onChange={seconds => radioSettings.update({ dwellSec: seconds })}
      />
    </Section>
  );
}

function DecodeCountSection(): ReactElement | null {
  const { isRunning, decodeCounts } = useStore(useServices().bandHop.store);
  const counts = Object.entries(decodeCounts).sort(([, first], [, second]) => second - first);
  if (counts.length === 0) {
    return null;
  }
  return (
    <Section title={isRunning ? 'Heard so far' : 'Heard in the last run'}>
      {counts.map(([band, count]) => (
        <ListRow key={band} title={formatBand(band)} value={formatCount(count, 'decode')} />
      ))}
    </Section>
  );
}

export function BandHoppingScreen(): ReactElement {
  const rootNavigation = useRootNavigation();
  const navigation = useSettingsNavigation();
  const { bandHop } = useServices();
  const { isRunning, blocker } = useStore(bandHop.store);
  const setUpAction = { label: 'Set up', onPress: () => navigation.navigate('RadioControl') };

  function startHopping(): void {
    bandHop.startHopping();
    rootNavigation.navigate('Tabs', { screen: 'Station' });
  }

  return (
    <RadioPage>
      <BandSection />
      {blocker && (
        <Banner
          kind="info"
          title={HOP_BLOCKERS[blocker].advice}
          action={blocker === 'radioOffline' ? setUpAction : undefined}
        />
      )}
      {isRunning ? (
        <Button
          label="Stop hopping"
          icon="stop"
          variant="dangerOutline"
          isLarge
          onPress={() => bandHop.stopHopping()}
        />
      ) : (
        <Button
          label="Start hopping"
          icon="play"
          isLarge
          disabled={blocker !== null}
          onPress={startHopping}
        />
      )}
      <Text variant="control" color="textSecondary">
        Hopping only listens, and waits while you call or work a station. Each hop turns TX Enable
        off, because your antenna may not be tuned for the new band.
      </Text>
      <DecodeCountSection />
    </RadioPage>
  );
}

const styles = StyleSheet.create({
  bands: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
});
