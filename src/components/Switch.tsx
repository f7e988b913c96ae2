import type { ReactElement } from 'react';
import { Switch as NativeSwitch } from 'react-native';

import { useColors } from '@hooks/useTheme';

export interface SwitchProps {
  readonly label: string;
  readonly value: boolean;
  readonly disabled?: boolean;
  onValueChange(value: boolean): void;
}

export function Switch({ label, ...props }: SwitchProps): ReactElement {
  const colors = useColors();
  // react-native-web colours the thumb of a switch that is on through its own prop.
  const thumbProps = { thumbColor: colors.onFill, activeThumbColor: colors.onFill };
  return (
    <NativeSwitch
      aria-label={label}
      trackColor={{ false: colors.switchTrack, true: colors.accentFill }}
      {...thumbProps}
      {...props}
    />
  );
}
