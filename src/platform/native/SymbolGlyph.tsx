import type { ReactElement } from 'react';
import { SFSymbol } from 'react-native-sfsymbols';

import type { IconGlyphProps } from '@platform/IconGlyph';

export function SymbolGlyph({ symbolName, size, color }: IconGlyphProps): ReactElement {
  // A symbol has no intrinsic layout size, and a wide one would overflow its point size.
  return (
    <SFSymbol
      name={symbolName}
      size={size}
      color={color}
      resizeMode="scale-aspect-fit"
      style={{ width: size, height: size }}
    />
  );
}
