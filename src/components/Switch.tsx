import type { ReactElement } from 'react';
import { StyleSheet, Switch as NativeSwitch } from 'react-native';

import { useInteractionListener } from '@hooks/useInteractionListener';
import { useColors } from '@hooks/useTheme';
import { MIN_TOUCH_SIZE } from '@theme/layout';

const HEIGHT = 28;

export interface SwitchProps {
  readonly label: string;
  readonly value: boolean;
  readonly disabled?: boolean;
  onValueChange(value: boolean): void;
}

export function Switch({ label, onValueChange, ...props }: SwitchProps): ReactElement {
  const colors = useColors();
  const reportInteraction = useInteractionListener();
  return (
    <NativeSwitch
      aria-label={label}
      trackColor={{ false: colors.switchTrack, true: colors.accentFill }}
      thumbColor={colors.onFill}
      hitSlop={(MIN_TOUCH_SIZE - HEIGHT) / 2}
      {...props}
      onValueChange={value => {
        reportInteraction();
        onValueChange(value);
      }}
      style={styles.switch}
    />
  );
}

const styles = StyleSheet.create({
  // On iOS, the default alignment is the top of the row.
  switch: { height: HEIGHT, alignSelf: 'center' },
});
