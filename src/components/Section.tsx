import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '@hooks/useTheme';
import { SPACING } from '@theme/layout';

import { Card } from './Card';
import { Text } from './Text';

interface SectionProps {
  readonly title?: string;
  readonly footer?: string;
  /** Rows; a line separates each from the next. */
  readonly children: ReactNode;
}

export function Section({ title, footer, children }: SectionProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title ? (
        <Text role="heading" isBold>
          {title}
        </Text>
      ) : null}
      <Card>
        <View style={styles.rows}>
          {Children.map(children, row => row && <View style={styles.row}>{row}</View>)}
        </View>
      </Card>
      {footer ? (
        <Text variant="caption" color="textSecondary">
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    section: { gap: SPACING.sm },
    // The card clips the first row's separator.
    rows: { marginTop: -1 },
    row: { borderTopWidth: 1, borderTopColor: colors.border },
  }),
);
