import { useMemo, useState } from 'react';

import type { Coordinates } from '@core/grid';
import {
  centerCamera,
  createHomeCamera,
  fitCamera,
  isInView,
  MAX_ZOOM,
  type Padding,
  zoomCamera,
} from '@core/map/camera';
import type { MapCamera, Size } from '@core/map/types';

/** The layer chips above, and the station card or the summary and buttons below. */
const PADDING: Padding = { top: 80, bottom: 220, horizontal: 28 };
const HOME_TOLERANCE_DEGREES = 1e-6;

export interface MapCameraControls {
  setCamera(camera: MapCamera): void;
  showHome(): void;
  showPositions(positions: readonly Coordinates[]): void;
  /** Shows the path from home to `position`, unless `position` is in view already. */
  revealPosition(position: Coordinates): void;
  zoomBy(scale: number): void;
}

export function useMapCamera(home: Coordinates, size: Size): [MapCamera, MapCameraControls] {
  const [chosenCamera, setChosenCamera] = useState<MapCamera | null>(null);
  const homeCamera = useMemo(() => createHomeCamera(home, size), [home, size]);

  const controls = useMemo<MapCameraControls>(
    () => ({
      setCamera: setChosenCamera,
      showHome: () => setChosenCamera(null),
      showPositions: positions => setChosenCamera(fitCamera(positions, size, PADDING)),
      revealPosition: position =>
        setChosenCamera(current =>
          isInView(current ?? homeCamera, position, size, PADDING)
            ? current
            : fitCamera([home, position], size, PADDING),
        ),
      zoomBy: scale =>
        setChosenCamera(current => {
          const camera = current ?? homeCamera;
          // A pinch on Apple Maps can exceed MAX_ZOOM.
          if (scale > 1 && camera.zoom >= MAX_ZOOM) {
            return current;
          }
          // At a low zoom the edges of the world keep home away from the vertical centre.
          const isAtHome =
            Math.abs(camera.center.longitude - home.longitude) < HOME_TOLERANCE_DEGREES;
          return isAtHome
            ? centerCamera(home, camera.zoom + Math.log2(scale), size)
            : zoomCamera(camera, scale, size);
        }),
    }),
    [home, homeCamera, size],
  );
  return [chosenCamera ?? homeCamera, controls];
}
