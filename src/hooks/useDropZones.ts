import { useState } from 'react';
import type { View } from 'react-native';

export interface Point {
  x: number;
  y: number;
}

export interface DropZones {
  /** Spread onto the view that is the zone. */
  zone: (id: string) => { ref: (view: View | null) => void; collapsable: false };
  /** Calls back with the zone under a point in the window. A drop outside every zone does nothing. */
  dropAt: (at: Point, onZone: (id: string) => void) => void;
}

/** Less than half the gap between zones, so that no point lies in two. */
const SLACK = 3;

export function useDropZones(): DropZones {
  const [views] = useState(() => new Map<string, View | null>());
  const within = (value: number, start: number, length: number): boolean =>
    value >= start - SLACK && value <= start + length + SLACK;
  return {
    zone: (id) => ({ ref: (view) => void views.set(id, view), collapsable: false }),
    dropAt: ({ x, y }, onZone) =>
      views.forEach((view, id) =>
        view?.measureInWindow(
          (left, top, width, height) => within(x, left, width) && within(y, top, height) && onZone(id),
        ),
      ),
  };
}
