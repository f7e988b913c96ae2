import { useWindowDimensions } from 'react-native';

import { SHORT_WINDOW_MAX_HEIGHT } from '@theme/layout';

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height <= SHORT_WINDOW_MAX_HEIGHT;
}
