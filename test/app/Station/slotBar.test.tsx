import { act, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';

import { renderStation } from '@test/support/renderStation';

const INITIAL_WINDOW = Dimensions.get('window');

afterEach(() => act(() => Dimensions.set({ window: INITIAL_WINDOW })));

test.each([
  ['above', 320, 2],
  ['beside', 390, 1],
])(
  'shows the activity %s the time at width %d and font scale %d',
  async (position, width, fontScale) => {
    Dimensions.set({ window: { ...INITIAL_WINDOW, width, fontScale } });

    await renderStation();

    const style = StyleSheet.flatten(screen.getByText(/ · (Even|Odd)$/).props.style);
    expect(style.width === '100%' ? 'above' : 'beside').toBe(position);
  },
);
