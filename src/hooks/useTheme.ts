import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@theme/colors';

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

/** react-native-web's useColorScheme subscribes again on each render, and can miss a change. */
export function useIsDark(): boolean {
  return useSyncExternalStore(subscribeToAppearance, () => Appearance.getColorScheme() === 'dark');
}

export function useColors(): Colors {
  return useIsDark() ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet once per theme and returns the hook that selects the current one. */
export function createThemedStyles<Styles>(createStyles: (colors: Colors) => Styles): () => Styles {
  const darkStyles = createStyles(DARK_COLORS);
  const lightStyles = createStyles(LIGHT_COLORS);
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
