import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { useColors } from '@hooks/useTheme';

/** The bar heights follow the Costas array of FT8. */
const COSTAS_TONES = [3, 1, 4, 0, 6, 5, 2];

export function Logo({ size }: { readonly size: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Rect width={96} height={96} rx={22} fill={colors.accentFill} />
        {COSTAS_TONES.map((tone, index) => {
          const height = 18 + tone * 7.2;
          return (
            <Rect
              key={tone}
              x={14.5 + index * 10}
              y={48 - height / 2}
              width={7}
              height={height}
              rx={3.5}
              fill={colors.onFill}
              opacity={0.34 + index * 0.11}
            />
          );
        })}
      </Svg>
    </View>
  );
}
