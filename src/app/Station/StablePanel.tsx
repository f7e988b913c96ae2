import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsTouched } from './useIsTouched';

interface StablePanelProps {
  readonly header: ReactNode;
  readonly children: ReactNode;
}

/** Fixes the height of `header` while `children` are touched, so that no banner moves them. */
export function StablePanel({ header, children }: StablePanelProps): ReactElement {
  const { isTouched, touchHandlers } = useIsTouched();
  const [height, setHeight] = useState<number>();
  return (
    <View style={styles.panel}>
      <View
        onLayout={event => setHeight(event.nativeEvent.layout.height)}
        style={[styles.header, isTouched && { height }]}
      >
        {header}
      </View>
      <View style={styles.panel} {...touchHandlers}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // With the keyboard open, the panel gives up its height to the contact card.
  panel: { flex: 1, overflow: 'hidden' },
  header: { flexShrink: 1, overflow: 'hidden' },
});
