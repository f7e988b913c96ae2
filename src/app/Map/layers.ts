import type { MapLayer } from '@core/map/types';
import type { ColorName } from '@theme/colors';

/** Each layer has its own shape as well as its own colour; see LayerSymbol. */
export const LAYER_STYLES: Record<MapLayer, { label: string; color: ColorName }> = {
  decoded: { label: 'Decoded', color: 'accent' },
  heard: { label: 'Heard me', color: 'mention' },
  online: { label: 'Online', color: 'presence' },
};
