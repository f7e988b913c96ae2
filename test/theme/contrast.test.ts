import { hex as getContrastRatio } from 'wcag-contrast';

import { DARK_COLORS, LIGHT_COLORS, TONE_COLORS } from '@theme/colors';

const TEXT_COLORS = ['textPrimary', 'textSecondary', 'accent', 'mention', 'transmit', 'unworked'];
const BACKGROUNDS = [
  'background',
  'surface',
  ...Object.values(TONE_COLORS).map(({ tint }) => tint),
];
const PAIRS = [
  ...TEXT_COLORS.flatMap(text => BACKGROUNDS.map(background => [text, background])),
  ['onFill', 'accentFill'],
  ['onFill', 'dangerFill'],
];

test.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('text has a contrast of at least 4.5 in the %s theme', (_name, colors) => {
  const lowContrastPairs = PAIRS.filter(
    ([text, background]) => getContrastRatio(colors[text], colors[background]) < 4.5,
  );

  expect(lowContrastPairs).toEqual([]);
});
