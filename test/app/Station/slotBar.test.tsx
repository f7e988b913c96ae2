import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderStation } from '@test/support/renderStation';
import { resetWindow, setWindow } from '@test/support/windowDimensions';

afterEach(resetWindow);

test.each([
  ['above', 320, 2],
  ['beside', 390, 1],
])(
  'shows the activity %s the time at width %d and font scale %d',
  async (position, width, fontScale) => {
    await setWindow({ width, fontScale });

    await renderStation();

    const style = StyleSheet.flatten(screen.getByText(/ · (Even|Odd)$/).props.style);
    expect(style.width === '100%' ? 'above' : 'beside').toBe(position);
  },
);
