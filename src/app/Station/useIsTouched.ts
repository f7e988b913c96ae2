import { useState } from 'react';
import type { ViewProps } from 'react-native';

/** Tracks whether a finger or pointer is down inside the view that gets `touchHandlers`. */
export function useIsTouched(): { isTouched: boolean; touchHandlers: ViewProps } {
  const [isTouched, setIsTouched] = useState(false);
  const beginTouch = (): void => setIsTouched(true);
  const endTouch = (): void => setIsTouched(false);
  return {
    isTouched,
    touchHandlers: {
      onTouchStart: beginTouch,
      onTouchEnd: endTouch,
      onTouchCancel: endTouch,
      onPointerDown: beginTouch,
      onPointerUp: endTouch,
      onPointerLeave: endTouch,
    },
  };
}
