import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { MapLayer } from '@core/map/types';
import { useColors } from '@hooks/useTheme';
import { RADIUS } from '@theme/layout';

import { LAYER_STYLES } from './layers';

interface LayerSymbolProps {
  readonly layer: MapLayer;
  readonly size?: number;
  readonly isHollow?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

/** A circle, a diamond or a square. */
export function LayerSymbol({
  layer,
  size = 10,
  isHollow = false,
  style,
}: LayerSymbolProps): ReactElement {
  const colors = useColors();
  const color = colors[LAYER_STYLES[layer].color];
  const paint = isHollow ? [styles.hollow, { borderColor: color }] : { backgroundColor: color };
  return <View style={[{ width: size, height: size }, paint, styles[layer], style]} />;
}

const styles = StyleSheet.create({
  decoded: { borderRadius: RADIUS.pill },
  heard: { borderRadius: 2, transform: [{ rotate: '45deg' }, { scale: 0.92 }] },
  online: { borderRadius: 2, transform: [{ scale: 0.92 }] },
  hollow: { borderWidth: 1.5 },
});
