import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePlatform } from '@hooks/usePlatform';
import { useColors } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';

import { type IconName, ICONS } from './icons';

interface IconProps {
  readonly name: IconName;
  readonly size?: number;
  readonly color?: ColorName;
}

/** Decorative: the control or text beside an icon carries its meaning for screen readers. */
export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps): ReactElement {
  const { IconGlyph } = usePlatform();
  const colors = useColors();
  const [symbolName, materialName] = ICONS[name];
  return (
    <View aria-hidden>
      <IconGlyph
        symbolName={symbolName}
        materialName={materialName}
        size={size}
        color={colors[color]}
      />
    </View>
  );
}
