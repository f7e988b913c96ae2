import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY, PRESSED_OPACITY } from '@theme/layout';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled states. */
export function Touchable({ style, ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
