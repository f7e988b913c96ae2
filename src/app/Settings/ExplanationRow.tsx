import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@components/Icon';
import type { IconName } from '@components/icons';
import { Text } from '@components/Text';
import type { ColorName } from '@theme/colors';
import { SPACING } from '@theme/layout';

interface ExplanationRowProps {
  readonly icon: IconName;
  readonly iconColor?: ColorName;
  readonly title: string;
  readonly text: string;
  /** Controls shown below the text. */
  readonly children?: ReactNode;
}

/** A row of a Section that holds a paragraph. */
export function ExplanationRow({
  icon,
  iconColor = 'accent',
  title,
  text,
  children,
}: ExplanationRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.content}>
        <Text isBold>{title}</Text>
        <Text variant="control" color="textSecondary">
          {text}
        </Text>
        {children ? <View style={styles.controls}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  content: { flex: 1, gap: 2 },
  controls: { marginTop: SPACING.sm },
});
