import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, useWindowDimensions } from 'react-native';

const MAX_HEIGHT_FRACTION = 0.3;

/** A column of banners that scrolls rather than push the controls off the screen. */
export function BannerStack(props: Omit<ScrollViewProps, 'style'>): ReactElement {
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      persistentScrollbar
      {...props}
      style={[styles.stack, { maxHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  stack: { flexGrow: 0 },
});
