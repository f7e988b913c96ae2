import { memo, type ReactElement } from 'react';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { getDrawnArea, getWorldSize, OVERSCAN } from '@core/map/camera';
import { OUTLINE_WORLD_SIZE } from '@core/map/outline';
import { findWorldCopies, formatPathData } from '@core/map/scene';
import type { MapViewProps } from '@platform/MapView';
import { MAP_COLORS } from '@theme/mapColors';

import outlines from '../../../../assets/map/outlines.generated.json';

const LINE_WIDTH = 0.6;
/** Antarctica continues below the world's edge; this overlap hides the seam. */
const POLAR_OVERLAP = 80;

type WorldLayerProps = Pick<MapViewProps, 'size' | 'camera' | 'colorScheme' | 'shades' | 'strokes'>;

/** Path data stays constant while the camera moves, so only the view box changes. */
export const WorldLayer = memo(function WorldLayerContent({
  size,
  camera,
  colorScheme,
  shades,
  strokes,
}: WorldLayerProps): ReactElement {
  const colors = MAP_COLORS[colorScheme];
  const unitsPerPoint = OUTLINE_WORLD_SIZE / getWorldSize(camera.zoom);
  const { min, max } = getDrawnArea(camera, size);
  const viewBox = [min.x, min.y, max.x - min.x, max.y - min.y]
    .map(value => value * OUTLINE_WORLD_SIZE)
    .join(' ');
  const copies = findWorldCopies(outlines, camera, size);
  const getTranslation = (index: number): string => `translate(${index * OUTLINE_WORLD_SIZE} 0)`;

  return (
    <Svg width={size.width + 2 * OVERSCAN} height={size.height + 2 * OVERSCAN} viewBox={viewBox}>
      <Rect
        x={min.x * OUTLINE_WORLD_SIZE}
        y={OUTLINE_WORLD_SIZE - POLAR_OVERLAP}
        width={(max.x - min.x) * OUTLINE_WORLD_SIZE}
        height={2 * OUTLINE_WORLD_SIZE}
        fill={colors.land}
      />
      {copies.map(({ index, cells }) => (
        <G key={index} transform={getTranslation(index)} fill={colors.land}>
          {cells.map(cell => (cell.land ? <Path key={cell.key} d={cell.land} /> : null))}
        </G>
      ))}
      {copies.map(({ index, cells }) => (
        <G
          key={`lines:${index}`}
          transform={getTranslation(index)}
          fill="none"
          strokeLinejoin="round"
        >
          <G stroke={colors.border} strokeWidth={LINE_WIDTH * unitsPerPoint}>
            {cells.map(cell => (cell.borders ? <Path key={cell.key} d={cell.borders} /> : null))}
            <Path d={outlines.graticule} stroke={colors.graticule} />
          </G>
          {shades.map(({ key, polygons, color }) => (
            <Path key={key} d={formatPathData(polygons)} fill={color} />
          ))}
          {strokes.map(({ key, lines, color, width, dashPattern }) => (
            <Path
              key={key}
              d={formatPathData(lines)}
              stroke={color}
              strokeWidth={width * unitsPerPoint}
              strokeDasharray={dashPattern?.map(length => length * unitsPerPoint)}
            />
          ))}
        </G>
      ))}
    </Svg>
  );
});
