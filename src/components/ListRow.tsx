import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@theme/layout';

import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  readonly title: string;
  readonly subtitle?: string;
  readonly icon?: IconName;
  readonly value?: string;
  readonly isValueMono?: boolean;
  /** Shown at the end of the row, in place of the chevron. */
  readonly accessory?: ReactNode;
  /** Makes the row one option of a choice, with a check mark while it is selected. */
  readonly isSelected?: boolean;
  /** `action` and `destructive` rows act at once, so they have no chevron. */
  readonly kind?: 'link' | 'action' | 'destructive';
  readonly disabled?: boolean;
  readonly onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  isValueMono = false,
  accessory,
  isSelected,
  kind = 'link',
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const isOption = isSelected !== undefined;
  const isDestructive = kind === 'destructive';
  const hasChevron = onPress !== undefined && kind === 'link' && !isOption && !accessory;
  const content = (
    <>
      {icon && <Icon name={icon} color={isDestructive ? 'transmit' : 'textSecondary'} />}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <Text color={isDestructive ? 'transmit' : 'textPrimary'}>{title}</Text>
          {subtitle ? (
            <Text variant="caption" color="textSecondary">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text color="textSecondary" isMono={isValueMono} numberOfLines={2} style={styles.value}>
            {value}
          </Text>
        ) : null}
      </View>
      {accessory}
      {isSelected && <Icon name="check" color="accent" />}
      {hasChevron && <Icon name="chevronRight" size={20} />}
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      role={isOption ? 'radio' : 'button'}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  // A value that does not fit beside the title moves below it.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
  },
  labels: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1 },
});
