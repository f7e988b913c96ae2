import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import type { ColorName } from '@theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@theme/layout';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  readonly icon: IconName;
  /** Read by screen readers. */
  readonly label: string;
  readonly color?: ColorName;
  readonly size?: number;
  readonly isOutlined?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'accent',
  size = 22,
  isOutlined = false,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, isOutlined && styles.outlined, style]}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
    },
    outlined: {
      borderRadius: RADIUS.button,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.background,
    },
  }),
);
