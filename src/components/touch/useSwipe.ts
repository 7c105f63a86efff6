import { useState } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, ViewProps } from 'react-native';
import type { Point } from '../../hooks/useDropZones';
import { SLIP, changedIn, pointOf } from './fingers';

/** A resting thumb trembles less than this. */
const FOLLOW_FROM = 10;

/**
 * Props for a view that is turned like a page, by whichever finger moves. `onEnd` gets 1 for a swipe to the right, where
 * the next page comes from the left, -1 for the other way, and 0 for a drag that turns nothing.
 */
export function useSwipe(onEnd: (step: number) => void, onDrag?: (rightwards: number) => void): ViewProps {
  const [fingers] = useState(() => new Map<NativeTouchEvent['identifier'], { from: Point; drags: boolean }>());
  const lift = (event: GestureResponderEvent, turns: boolean): void => {
    for (const { identifier, pageX, pageY } of changedIn(event)) {
      const finger = fingers.get(identifier);
      if (!finger) continue;
      fingers.delete(identifier);
      const [across, down] = [pageX - finger.from.x, pageY - finger.from.y];
      if (turns && Math.abs(across) > Math.max(SLIP, Math.abs(down))) onEnd(Math.sign(across));
      else if (finger.drags) onEnd(0);
    }
  };
  return {
    onTouchStart: (event) => {
      for (const touch of changedIn(event)) fingers.set(touch.identifier, { from: pointOf(touch), drags: false });
    },
    onTouchMove: (event) => {
      for (const { identifier, pageX } of changedIn(event)) {
        const finger = fingers.get(identifier);
        if (!finger || (!finger.drags && Math.abs(pageX - finger.from.x) < FOLLOW_FROM)) continue;
        fingers.set(identifier, { ...finger, drags: true });
        onDrag?.(pageX - finger.from.x);
      }
    },
    onTouchEnd: (event) => lift(event, true),
    onTouchCancel: (event) => lift(event, false),
  };
}
