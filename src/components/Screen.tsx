import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@hooks/useTheme';
import { CONTENT_COLUMN, GUTTER, MIN_TOUCH_SIZE, SPACING } from '@theme/layout';
import { MAX_BAR_FONT_SCALE } from '@theme/typography';

import { Text } from './Text';

interface ScreenProps {
  readonly title?: string;
  /** Buttons beside the title. */
  readonly actions?: ReactNode;
  /** Aligns the title with the column of a ScrollContent in a wide window. */
  readonly isColumn?: boolean;
  readonly children: ReactNode;
}

/** The frame of a screen that has no native header. It keeps content below the status bar. */
export function Screen({ title, actions, isColumn, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {title ? (
        <View style={[styles.header, isColumn && CONTENT_COLUMN]}>
          <Text
            role="heading"
            variant="title"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          {actions}
        </View>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    header: {
      minHeight: MIN_TOUCH_SIZE + SPACING.md,
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: GUTTER,
      paddingRight: SPACING.sm,
      paddingTop: SPACING.xs,
    },
    title: { flex: 1 },
  }),
);
