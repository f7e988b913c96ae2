import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { CONTENT_COLUMN, GUTTER, SPACING } from '@theme/layout';

/** The scrolling column of a form or settings page, with gutters and a maximum width. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: 20,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xl,
  },
});
