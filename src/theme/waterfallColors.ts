import { DARK_COLORS, WATERFALL_RAMP } from './colors';

/** The waterfall is dark in both themes, so what is drawn on it does not follow the theme. */
export const WATERFALL_COLORS = {
  background: WATERFALL_RAMP[0],
  slotLine: 'rgba(255, 255, 255, 0.3)',
  labelBackground: 'rgba(2, 6, 12, 0.82)',
  text: DARK_COLORS.textPrimary,
  textSecondary: DARK_COLORS.textSecondary,
  textOnMarker: DARK_COLORS.background,
  mention: DARK_COLORS.mention,
  receive: DARK_COLORS.accent,
  receiveTint: 'rgba(52, 211, 153, 0.16)',
  transmit: DARK_COLORS.transmit,
  transmitTint: 'rgba(255, 107, 99, 0.24)',
} as const;
