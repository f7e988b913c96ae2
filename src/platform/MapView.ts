import type { ComponentType, ReactElement } from 'react';

import type { Coordinates } from '@core/grid';
import type { MapCamera, Size } from '@core/map/types';

/** A touch target of this many points is centred on each marker's position. */
export const MARKER_SIZE = 44;

export interface MapMarker {
  /** Changes whenever `content` would look different. */
  readonly key: string;
  readonly position: Coordinates;
  readonly accessibilityLabel: string;
  readonly zIndex: number;
  /** Centred on `position`. May be wider than `MARKER_SIZE`. */
  readonly content: ReactElement;
  readonly onPress?: () => void;
}

export interface MapStroke {
  readonly key: string;
  /** No line crosses the antimeridian. */
  readonly lines: readonly (readonly Coordinates[])[];
  readonly color: string;
  readonly width: number;
  readonly dashPattern?: readonly number[];
}

export interface MapShade {
  readonly key: string;
  /** No polygon crosses the antimeridian or spans 180 degrees of longitude. */
  readonly polygons: readonly (readonly Coordinates[])[];
  readonly color: string;
}

/** A map only draws and reports gestures. Clustering, paths and selection are the caller's. */
export interface MapViewProps {
  readonly size: Size;
  /** The map moves to each new value. */
  readonly camera: MapCamera;
  readonly colorScheme: 'light' | 'dark';
  readonly isOffline: boolean;
  readonly shades: readonly MapShade[];
  readonly strokes: readonly MapStroke[];
  readonly markers: readonly MapMarker[];
  /** Called when the user has moved the map. The caller passes the value back as `camera`. */
  onCameraChange(camera: MapCamera): void;
  onBackgroundPress(): void;
}

export type MapView = ComponentType<MapViewProps>;
