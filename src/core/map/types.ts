import type { Coordinates } from '../grid';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface MapCamera {
  readonly center: Coordinates;
  /** The Web Mercator world is 256 * 2^zoom points wide. */
  readonly zoom: number;
}

export type MapLayer = 'decoded' | 'heard' | 'online';
