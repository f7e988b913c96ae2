import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { useInteractionListener } from '@hooks/useInteractionListener';
import { DISABLED_OPACITY, PRESSED_OPACITY } from '@theme/layout';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  readonly style?: StyleProp<ViewStyle>;
}

/** A Pressable with the button role and the app's pressed and disabled states. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactElement {
  const reportInteraction = useInteractionListener();
  return (
    <Pressable
      role="button"
      {...props}
      onPress={event => {
        reportInteraction();
        onPress?.(event);
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: PRESSED_OPACITY },
  disabled: { opacity: DISABLED_OPACITY },
});
