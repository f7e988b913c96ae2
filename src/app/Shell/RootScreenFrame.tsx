import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TransmitBar } from '@components/TransmitBar';
import { useIsKeyboardVisible } from '@hooks/useIsKeyboardVisible';

import { StationNotices } from './StationNotices';

/** Gives a screen outside the tabs what the tab bar provides: the TX bar and the bottom inset. */
export function RootScreenFrame({ children }: { readonly children: ReactNode }): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingBottom = useIsKeyboardVisible() ? 0 : insets.bottom;
  return (
    <View style={[styles.frame, { paddingBottom }]}>
      {children}
      <StationNotices />
      <TransmitBar />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
