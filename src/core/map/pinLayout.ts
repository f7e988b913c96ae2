import type { Coordinates } from '../grid';
import { getOffsetFromCenter, getWorldSize } from './camera';
import { projectToWorld, unprojectFromWorld } from './mercator';
import { createPin, type Pin } from './PinIndex';
import type { MapStation } from './stations';

/** The distance in points between centres at which a cluster clears a ring or a selected pin. */
const MIN_DISTANCE = 24;

/** Returns `pins` without the station that has `call`. */
function excludeStation(pins: readonly Pin[], call: string): Pin[] {
  return pins.flatMap(pin => {
    const others = pin.stations.filter(station => station.call !== call);
    if (others.length === pin.stations.length) {
      return pin;
    }
    if (others.length === 0) {
      return [];
    }
    return createPin(others, others.length === 1 ? others[0].location.position : pin.position);
  });
}

function separatePin(pin: Pin, fixedPosition: Coordinates, zoom: number): Pin {
  const offset = getOffsetFromCenter({ center: fixedPosition, zoom }, pin.position);
  if (Math.hypot(offset.x, offset.y) >= MIN_DISTANCE) {
    return pin;
  }
  const angle = Math.atan2(offset.y, offset.x);
  const radius = MIN_DISTANCE / getWorldSize(zoom);
  const { x, y } = projectToWorld(fixedPosition);
  const point = { x: (x + radius * Math.cos(angle) + 1) % 1, y: y + radius * Math.sin(angle) };
  return { ...pin, position: unprojectFromWorld(point) };
}

/** `home` and `selected` have markers of their own. Returns the other pins, moved clear of both. */
export function layOutPins(
  pins: readonly Pin[],
  home: Coordinates,
  selected: MapStation | null,
  zoom: number,
): Pin[] {
  const otherPins = selected
    ? excludeStation(pins, selected.call).map(pin =>
        separatePin(pin, selected.location.position, zoom),
      )
    : pins;
  return otherPins.map(pin => separatePin(pin, home, zoom));
}
