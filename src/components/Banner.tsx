import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useAnnouncement } from '@hooks/useAnnouncement';
import { useColors } from '@hooks/useTheme';
import { type Tone, TONE_COLORS } from '@theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE, MAX_DETAIL_FONT_SCALE } from '@theme/typography';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

type BannerKind = 'info' | 'success' | 'warning' | 'error';

const KIND_TONES: Record<BannerKind, Tone> = {
  info: 'neutral',
  success: 'accent',
  warning: 'mention',
  error: 'transmit',
};

export interface BannerProps {
  readonly kind: BannerKind;
  readonly title: string;
  readonly message?: string;
  /** Defaults to the icon of `kind`. */
  readonly icon?: IconName;
  readonly action?: { readonly label: string; onPress(): void };
  readonly onDismiss?: () => void;
  readonly style?: StyleProp<ViewStyle>;
}

export function Banner({
  kind,
  title,
  message,
  icon = kind,
  action,
  onDismiss,
  style,
}: BannerProps): ReactElement {
  const colors = useColors();
  const { foreground, tint } = TONE_COLORS[KIND_TONES[kind]];
  const hasControl = Boolean(action ?? onDismiss);
  useAnnouncement(title);
  return (
    <View style={[styles.banner, { backgroundColor: colors[tint] }, style]}>
      <Icon name={icon} color={foreground} />
      <View
        accessible
        role="alert"
        aria-live="polite"
        style={[styles.labels, !hasControl && styles.labelsWithoutControl]}
      >
        <Text variant="control" isBold maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}>
          {title}
        </Text>
        {message ? (
          <Text
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_DETAIL_FONT_SCALE}
          >
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text
            variant="control"
            color={foreground}
            isBold
            isCentered
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label={`Dismiss: ${title}`}
          color="textSecondary"
          size={18}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  labels: {
    flex: 1,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  labelsWithoutControl: { paddingRight: SPACING.sm },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '34%',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
