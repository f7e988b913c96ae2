import { Appearance } from 'react-native';
import { create } from 'zustand';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@theme/colors';

/**
 * One subscription for every component. With `useColorScheme`, each reads the system's value as it
 * renders, and in Chromium such a read can swallow the change event and leave the themes mixed.
 */
export const useIsDark = create<boolean>(set => {
  Appearance.addChangeListener(({ colorScheme }) => set(colorScheme === 'dark'));
  return Appearance.getColorScheme() === 'dark';
});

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
