import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@components/Text';
import { Touchable } from '@components/Touchable';
import type { MapLayer } from '@core/map/types';
import { createThemedStyles } from '@hooks/useTheme';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';
import { formatInteger } from '@utils/format';

import { LAYER_STYLES } from './layers';
import { LayerSymbol } from './LayerSymbol';
import type { LayerOption } from './useMapStations';

/** Below this window width, three chips need smaller text to share one row. */
const NARROW_WIDTH = 375;

interface LayerChipsProps {
  readonly options: readonly LayerOption[];
  onToggle(layer: MapLayer): void;
}

/** The map's legend. Each entry also shows or hides its layer. */
export function LayerChips({ options, onToggle }: LayerChipsProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <View style={styles.row}>
      {options.map(({ layer, count, isVisible }) => (
        <Touchable
          key={layer}
          role="checkbox"
          aria-checked={isVisible}
          onPress={() => onToggle(layer)}
          style={styles.target}
        >
          <View style={[styles.chip, isNarrow && styles.narrowChip]}>
            <LayerSymbol layer={layer} isHollow={!isVisible} />
            <Text
              variant={isNarrow ? 'caption' : 'control'}
              color={isVisible ? 'textPrimary' : 'textSecondary'}
              isTabular
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={!isVisible && styles.hidden}
            >
              {`${LAYER_STYLES[layer].label} ${formatInteger(count)}`}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6, pointerEvents: 'box-none' },
    target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
    chip: {
      minHeight: 32,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.sm + 2,
      borderRadius: RADIUS.pill,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    narrowChip: { gap: SPACING.xs, paddingHorizontal: SPACING.sm - 1 },
    hidden: { textDecorationLine: 'line-through' },
  }),
);
