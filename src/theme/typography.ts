export const TEXT_VARIANTS = {
  title: { fontSize: 30, lineHeight: 36, fontWeight: '700' },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  control: { fontSize: 14, lineHeight: 19, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MONO_FONT = 'JetBrainsMono-Regular';
export const MONO_BOLD_FONT = 'JetBrainsMono-Bold';

export const MAX_FONT_SCALE = 2;
/** For bars that must leave room for the content between them. */
export const MAX_BAR_FONT_SCALE = 1.3;
/** For banners and details that share a narrow row with other content. */
export const MAX_DETAIL_FONT_SCALE = 1.5;
