const sharedColors = {
  accentFill: '#00795A',
  dangerFill: '#D0241B',
  /** Text and icons on `accentFill` and `dangerFill`. */
  onFill: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
  transparent: 'transparent',
};

export const DARK_COLORS = {
  ...sharedColors,
  background: '#000000',
  surface: '#161819',
  surfaceElevated: '#26292B',
  border: '#2C3032',
  /** The scrim cannot darken black, so this outline needs a contrast of 3 by itself. */
  sheetBorder: '#687075',
  textPrimary: '#FFFFFF',
  textSecondary: '#A9B1B5',
  accent: '#34D399',
  accentTint: '#0B2A20',
  mention: '#FBBF24',
  mentionTint: '#332707',
  transmit: '#FF6B63',
  transmitTint: '#381210',
  unworked: '#C4B5FD',
  unworkedTint: '#271F45',
  presence: '#7CC4FF',
  switchTrack: '#4A5054',
  mapWater: '#071019',
  mapLand: '#1D272D',
};

export type ColorName = keyof typeof DARK_COLORS;
export type Colors = Readonly<Record<ColorName, string>>;

export const LIGHT_COLORS: Colors = {
  ...sharedColors,
  background: '#FFFFFF',
  surface: '#F2F4F5',
  surfaceElevated: '#E3E7E9',
  border: '#DDE1E3',
  sheetBorder: '#DDE1E3',
  textPrimary: '#0B0D0E',
  textSecondary: '#566066',
  accent: '#007053',
  accentTint: '#DCF3EA',
  mention: '#855100',
  mentionTint: '#FFF1CC',
  transmit: '#BD1E16',
  transmitTint: '#FDE5E3',
  unworked: '#5B34C4',
  unworkedTint: '#ECE6FF',
  presence: '#0B62AD',
  switchTrack: '#B4BCC0',
  mapWater: '#D9E8F1',
  mapLand: '#FAFAF7',
};

/** From the noise floor to the strongest signals, in both themes. */
export const WATERFALL_RAMP = ['#040A14', '#0A2846', '#0C6E73', '#34D399', '#F0FAAA'] as const;

export type Tone = 'neutral' | 'accent' | 'mention' | 'transmit' | 'unworked';

/** The foreground and background of a tinted element. */
export const TONE_COLORS: Readonly<Record<Tone, { foreground: ColorName; tint: ColorName }>> = {
  neutral: { foreground: 'textSecondary', tint: 'surfaceElevated' },
  accent: { foreground: 'accent', tint: 'accentTint' },
  mention: { foreground: 'mention', tint: 'mentionTint' },
  transmit: { foreground: 'transmit', tint: 'transmitTint' },
  unworked: { foreground: 'unworked', tint: 'unworkedTint' },
};
