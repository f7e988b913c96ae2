import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@components/Text';
import { getLabelWidth, LABEL_HEIGHT, LABEL_OFFSET } from '@core/map/labels';
import type { MapLayer } from '@core/map/types';
import { createThemedStyles, useColors } from '@hooks/useTheme';
import { MARKER_SIZE } from '@platform/MapView';
import { RADIUS } from '@theme/layout';
import { formatInteger } from '@utils/format';

import { LAYER_STYLES } from './layers';
import { LayerSymbol } from './LayerSymbol';

const BOX_HEIGHT = 2 * LABEL_OFFSET + LABEL_HEIGHT;
const SYMBOL_SIZE = 14;
const EXTRA_SYMBOL_SIZE = 9;
const CLUSTER_SIZE = 24;

interface PinViewProps {
  readonly mainLayer: MapLayer;
  readonly secondLayer?: MapLayer;
  readonly thirdLayer?: MapLayer;
  readonly stationCount: number;
  readonly label: string | null;
  readonly isSelected: boolean;
}

/** One station, or a count. Further layers show as small symbols at the upper corners. */
export const PinView = memo(function PinViewContent({
  mainLayer,
  secondLayer,
  thirdLayer,
  stationCount,
  label,
  isSelected,
}: PinViewProps): ReactElement {
  const styles = useStyles();
  const colorName = LAYER_STYLES[mainLayer].color;
  const color = useColors()[colorName];
  const width = Math.max(MARKER_SIZE, getLabelWidth(label ?? ''));
  return (
    <View style={[styles.box, { width }]}>
      {isSelected && <View style={[styles.halo, { backgroundColor: color }]} />}
      <View>
        {stationCount === 1 ? (
          <LayerSymbol layer={mainLayer} size={SYMBOL_SIZE} style={styles.outline} />
        ) : (
          <View style={[styles.cluster, { borderColor: color }]}>
            <Text color={colorName} isBold isTabular allowFontScaling={false} style={styles.text}>
              {formatInteger(stationCount)}
            </Text>
          </View>
        )}
        {secondLayer && (
          <LayerSymbol layer={secondLayer} size={EXTRA_SYMBOL_SIZE} style={styles.second} />
        )}
        {thirdLayer && (
          <LayerSymbol layer={thirdLayer} size={EXTRA_SYMBOL_SIZE} style={styles.third} />
        )}
      </View>
      {label && (
        <Text isMono isCentered allowFontScaling={false} style={[styles.text, styles.label]}>
          {label}
        </Text>
      )}
    </View>
  );
});

export function HomePinView(): ReactElement {
  return <View style={useStyles().home} />;
}

const useStyles = createThemedStyles(colors => {
  const outline = { borderWidth: 1.5, borderColor: colors.background };
  return StyleSheet.create({
    box: {
      height: BOX_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
      pointerEvents: 'none',
    },
    halo: { position: 'absolute', width: 30, height: 30, borderRadius: RADIUS.pill, opacity: 0.3 },
    outline,
    second: { ...outline, borderWidth: 1, position: 'absolute', top: -4, right: -4 },
    third: { ...outline, borderWidth: 1, position: 'absolute', top: -4, left: -4 },
    cluster: {
      minWidth: CLUSTER_SIZE,
      height: CLUSTER_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      paddingHorizontal: 3,
      borderRadius: RADIUS.pill,
      borderWidth: 1.5,
      backgroundColor: colors.background,
    },
    text: { fontSize: 11, lineHeight: LABEL_HEIGHT },
    label: {
      position: 'absolute',
      bottom: 0,
      left: 0,
      right: 0,
      textShadowColor: colors.mapWater,
      textShadowRadius: 3,
    },
    home: {
      width: 16,
      height: 16,
      borderRadius: RADIUS.pill,
      borderWidth: 3.5,
      borderColor: colors.textPrimary,
      backgroundColor: colors.background,
    },
  });
});
