import { useCallback, useEffect, useRef, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';

import { isCoveredByDrawnArea, panCamera, zoomCamera } from '@core/map/camera';
import type { MapCamera, Point } from '@core/map/types';
import { usePlatform } from '@hooks/usePlatform';
import type { CancelTimer } from '@platform/Clock';
import type { MapViewProps } from '@platform/MapView';

const MIN_PAN_DISTANCE = 6;
/** Wheel movement that doubles the scale. */
const WHEEL_DELTA_PER_ZOOM = 300;
/** The map is drawn again once it has been still for this long. */
const REDRAW_DELAY_MS = 150;

interface MapGestures {
  readonly gesture: ReturnType<typeof useSimultaneousGestures>;
  /** Where a gesture has moved the map since it was last drawn; otherwise the drawn camera. */
  readonly liveCamera: MapCamera;
  readonly hasMoved: () => boolean;
  zoomByWheel(deltaY: number, focus: Point): void;
}

export function useMapGestures({
  camera,
  size,
  onCameraChange,
}: Pick<MapViewProps, 'camera' | 'size' | 'onCameraChange'>): MapGestures {
  const { clock } = usePlatform();
  const [movedCamera, setMovedCamera] = useState<MapCamera | null>(null);
  // Several gesture events can arrive between two renders.
  const latestCamera = useRef(camera);
  const hasTouchMoved = useRef(false);
  const cancelRedraw = useRef<CancelTimer | null>(null);

  useEffect(() => {
    if (!cancelRedraw.current) {
      latestCamera.current = camera;
    }
  }, [camera]);
  useEffect(() => () => cancelRedraw.current?.(), []);

  function redrawMap(): void {
    cancelRedraw.current?.();
    cancelRedraw.current = null;
    // One React batch draws the new camera and removes the transform, so nothing flickers.
    setMovedCamera(null);
    onCameraChange(latestCamera.current);
  }

  function moveCamera(next: MapCamera): void {
    latestCamera.current = next;
    if (!isCoveredByDrawnArea(next, camera, size)) {
      redrawMap();
    }
    setMovedCamera(next);
    cancelRedraw.current?.();
    cancelRedraw.current = clock.startTimer(redrawMap, REDRAW_DELAY_MS);
  }

  const pan = usePanGesture({
    testID: 'map-pan',
    runOnJS: true,
    minDistance: MIN_PAN_DISTANCE,
    averageTouches: true,
    onBegin: () => {
      hasTouchMoved.current = false;
    },
    onUpdate: ({ changeX, changeY }) => {
      hasTouchMoved.current = true;
      moveCamera(panCamera(latestCamera.current, { x: changeX, y: changeY }, size));
    },
    onDeactivate: redrawMap,
  });
  const pinch = usePinchGesture({
    testID: 'map-pinch',
    runOnJS: true,
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      hasTouchMoved.current = true;
      moveCamera(zoomCamera(latestCamera.current, scaleChange, size, { x: focalX, y: focalY }));
    },
    onDeactivate: redrawMap,
  });

  return {
    gesture: useSimultaneousGestures(pan, pinch),
    liveCamera: movedCamera ?? camera,
    // Reading clears the flag: a keyboard or screen-reader press begins no gesture that would.
    hasMoved: useCallback(() => {
      const hasMoved = hasTouchMoved.current;
      hasTouchMoved.current = false;
      return hasMoved;
    }, []),
    zoomByWheel: (deltaY, focus) =>
      moveCamera(
        zoomCamera(latestCamera.current, 2 ** (-deltaY / WHEEL_DELTA_PER_ZOOM), size, focus),
      ),
  };
}
