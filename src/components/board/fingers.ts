import type { Point, Stroke } from '../../contracts/guide';

/** A finger on the board that may yet turn out to be the one that draws. */
export interface Finger {
  id: number;
  points: Stroke;
  /** The furthest that it has been from where it landed, as a share of the board. */
  reach: number;
  /** Another finger made a dot while this one was down, so lifting this one makes none. */
  rested?: boolean;
}

/** A smaller move is a tremble. */
const LEAST_MOVE = 0.008;
/** A finger that reaches no further than this is making a dot, or resting. */
const STILL = 0.06;

/** The finger that draws: the one that has reached furthest or, of still ones, the last to land. */
export function penOf(fingers: readonly Finger[]): Finger | undefined {
  'worklet';
  return fingers.reduce((pen, finger) => (Math.max(finger.reach, STILL) >= pen.reach ? finger : pen), fingers[0]);
}

export function afterLanding(fingers: readonly Finger[], id: number, point: Point): Finger[] {
  'worklet';
  return [...fingers, { id, points: [point], reach: 0 }];
}

export function afterMove(fingers: readonly Finger[], id: number, point: Point): Finger[] {
  'worklet';
  const from = ({ x, y }: Point): number => Math.hypot(point.x - x, point.y - y);
  return fingers.map((finger) => {
    const { points, reach } = finger;
    if (finger.id !== id || from(points[points.length - 1]) < LEAST_MOVE) return finger;
    return { ...finger, points: [...points, point], reach: Math.max(reach, from(points[0])) };
  });
}

/** The fingers still in play, and the stroke that this one leaves. Whatever was down beside a line draws no more. */
export function afterLift(fingers: readonly Finger[], id: number): { fingers: Finger[]; stroke?: Stroke } {
  'worklet';
  const pen = penOf(fingers);
  const others = fingers.filter((finger) => finger.id !== id);
  if (pen?.id !== id) return { fingers: others };
  if (pen.reach > STILL) return { fingers: [], stroke: pen.points };
  if (pen.rested) return { fingers: others };
  return { fingers: others.map((finger) => ({ ...finger, rested: true })), stroke: pen.points };
}
