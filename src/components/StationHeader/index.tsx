import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findBandName } from '@core/band';
import { useSetting } from '@hooks/useProfile';
import { useServices } from '@hooks/useServices';
import { MODES } from '@modem/mode';
import { GUTTER, MIN_TOUCH_SIZE, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatBand, formatMHz } from '@utils/format';

import { Icon } from '../Icon';
import { SegmentedControl } from '../SegmentedControl';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { BandSheet } from './BandSheet';
import { SlotBar } from './SlotBar';

const MODE_OPTIONS = MODES.map(mode => ({ value: mode, label: mode }));

/** The band picker, mode switch and slot bar of Station and Waterfall. */
export function StationHeader(): ReactElement {
  const { tuning } = useServices();
  const mode = useSetting('defaultMode');
  const dialFreqHz = useSetting('dialFreqHz');
  const [isBandSheetVisible, setIsBandSheetVisible] = useState(false);
  const band = formatBand(findBandName(dialFreqHz) ?? '');
  const dial = `${formatMHz(dialFreqHz)} MHz`;

  return (
    <View style={styles.header}>
      <View style={styles.controls}>
        <Touchable
          aria-label={`Band: ${band}, ${dial}`}
          onPress={() => setIsBandSheetVisible(true)}
          style={styles.bandButton}
        >
          <View style={styles.bandLabels}>
            <Text variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              {band}
            </Text>
            <Text
              variant="control"
              color="textSecondary"
              isTabular
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {dial}
            </Text>
          </View>
          <Icon name="chevronDown" size={20} color="accent" />
        </Touchable>
        <SegmentedControl
          label="Mode"
          options={MODE_OPTIONS}
          value={mode}
          onChange={selectedMode => tuning.selectMode(selectedMode)}
        />
      </View>
      <SlotBar />
      <BandSheet isVisible={isBandSheetVisible} onClose={() => setIsBandSheetVisible(false)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingVertical: SPACING.xs },
  controls: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  bandButton: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  bandLabels: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
