import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import { useColors } from './useTheme';

/** The header style that every native stack shares. */
export function useStackScreenOptions(): NativeStackNavigationOptions {
  const colors = useColors();
  return {
    headerBackButtonDisplayMode: 'minimal',
    headerShadowVisible: false,
    headerTintColor: colors.accent,
    headerTitleStyle: { color: colors.textPrimary, fontFamily: 'System', fontWeight: '600' },
  };
}
