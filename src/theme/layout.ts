export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const GUTTER = SPACING.lg;
export const RADIUS = { badge: 6, button: 8, card: 12, sheet: 20, pill: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.45;

/** From this window width, screens show their panels side by side. */
export const WIDE_LAYOUT_MIN_WIDTH = 900;
/** Up to this window height, screens omit decoration and start with their panels collapsed. */
export const SHORT_WINDOW_MAX_HEIGHT = 660;
/** Forms and settings lists stop growing at this width. */
export const MAX_CONTENT_WIDTH = 640;
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const;
