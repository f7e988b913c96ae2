import { DARK_COLORS, LIGHT_COLORS } from './colors';

/** The colours of the base map, for the svg map and the bundled tiles. */
export const MAP_COLORS = {
  dark: {
    water: DARK_COLORS.mapWater,
    land: DARK_COLORS.mapLand,
    border: '#34424A',
    graticule: 'rgba(148, 175, 190, 0.11)',
    /** Drawn once per twilight band, so that the night darkens in steps. */
    night: 'rgba(0, 0, 0, 0.13)',
    terminator: 'rgba(170, 200, 225, 0.3)',
  },
  light: {
    water: LIGHT_COLORS.mapWater,
    land: LIGHT_COLORS.mapLand,
    border: '#C9D0D2',
    graticule: 'rgba(40, 80, 105, 0.1)',
    night: 'rgba(16, 28, 54, 0.065)',
    terminator: 'rgba(16, 28, 54, 0.18)',
  },
} as const;
