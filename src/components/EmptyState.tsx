import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useIsShortWindow } from '@hooks/useIsShortWindow';
import { useColors } from '@hooks/useTheme';
import { type Tone, TONE_COLORS } from '@theme/colors';
import { RADIUS, SPACING } from '@theme/layout';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';

interface EmptyStateProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message?: string;
  readonly tone?: Tone;
  /** Buttons for the next step. */
  readonly children?: ReactNode;
}

/** Fills its parent where there is nothing to list, or where loading failed. */
export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  const colors = useColors();
  const isShortWindow = useIsShortWindow();
  const { foreground, tint } = TONE_COLORS[tone];
  return (
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      {!isShortWindow && (
        <View style={[styles.circle, { backgroundColor: colors[tint] }]}>
          <Icon name={icon} size={34} color={foreground} />
        </View>
      )}
      <Text isBold isCentered style={styles.text}>
        {title}
      </Text>
      {message ? (
        <Text variant="control" color="textSecondary" isCentered style={styles.text}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  circle: {
    width: 72,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  text: { maxWidth: 280 },
  actions: { gap: SPACING.sm, marginTop: SPACING.sm },
});
