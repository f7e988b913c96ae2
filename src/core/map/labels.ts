import type { Coordinates } from '../grid';
import { getOffsetFromCenter } from './camera';
import type { Pin } from './PinIndex';
import type { MapCamera, Point } from './types';

/** Label geometry in points. A label is centred below its pin. */
export const LABEL_OFFSET = 17;
export const LABEL_HEIGHT = 14;
const CHARACTER_WIDTH = 7;
const PIN_RADIUS = 15;
/** Above this many pins, labels would only add clutter. */
const MAX_PIN_COUNT = 120;

interface Box extends Point {
  readonly halfWidth: number;
  readonly halfHeight: number;
}

export function getLabelWidth(label: string): number {
  return label.length * CHARACTER_WIDTH;
}

function isOverlapping(a: Box, b: Box): boolean {
  return (
    Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth &&
    Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight
  );
}

/** Returns the ids of the single-station pins whose callsign covers no other pin or label. */
export function selectLabeledPins(
  pins: readonly Pin[],
  home: Coordinates,
  camera: MapCamera,
): Set<string> {
  const labeledIds = new Set<string>();
  if (pins.length > MAX_PIN_COUNT) {
    return labeledIds;
  }
  const occupied: Box[] = [...pins.map(pin => pin.position), home].map(position => {
    const { x, y } = getOffsetFromCenter(camera, position);
    return { x, y, halfWidth: PIN_RADIUS, halfHeight: PIN_RADIUS };
  });
  pins.forEach((pin, index) => {
    if (pin.stations.length > 1) {
      return;
    }
    const ownBox = occupied[index];
    const label: Box = {
      x: ownBox.x,
      y: ownBox.y + LABEL_OFFSET,
      halfWidth: getLabelWidth(pin.stations[0].call) / 2,
      halfHeight: LABEL_HEIGHT / 2,
    };
    if (!occupied.some(box => box !== ownBox && isOverlapping(box, label))) {
      occupied.push(label);
      labeledIds.add(pin.id);
    }
  });
  return labeledIds;
}
