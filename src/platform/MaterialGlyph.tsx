import type { ReactElement } from 'react';
import MaterialCommunityIcons from 'react-native-vector-icons/MaterialCommunityIcons';

import type { IconGlyphProps } from './IconGlyph';

export function MaterialGlyph({ materialName, size, color }: IconGlyphProps): ReactElement {
  return <MaterialCommunityIcons name={materialName} size={size} color={color} />;
}
