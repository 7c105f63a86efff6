import type { LetterGuide, Point, Stroke } from '../contracts/guide';
import type { Stars } from '../contracts/records';
import { starsFor } from './stars';
import { distance, isDot, lengthOf, nearTo, resample } from './tracingGeometry';

/** What kept a trace from three stars. */
export type Flaw = 'astray' | 'unfinished' | 'dots' | 'strokeCount';

export interface TraceScore {
  stars: Stars;
  flaw: Flaw | null;
}

const POINTS_PER_STROKE = 64;
const THRESHOLDS = [0.4, 0.65, 0.85] as const;
// Distances are shares of the board's width.
const COVERS = 0.08;
const ON_TRACK = 0.12;
/** Small children rub a dot in, or circle it. A stroke that stays this near its middle is still a dot. */
const DOT_RADIUS = 0.06;
/** Ink is weighed in pieces of this length, and a dot is one piece. */
const PIECE = 0.05;
const MOST_INK = 3;
const LEAST_ON_TRACK = 0.8;

function simplified(stroke: Stroke): Stroke {
  if (isDot(stroke)) return stroke;
  const points = resample(stroke, POINTS_PER_STROKE);
  const mean = (axis: keyof Point): number => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const middle = { x: mean('x'), y: mean('y') };
  return points.every((point) => distance(point, middle) <= DOT_RADIUS) ? [middle] : points;
}

function inkOf(strokes: Stroke[]): number {
  return strokes.reduce((sum, stroke) => sum + lengthOf(stroke), 0);
}

function shareNear(points: Point[], strokes: Stroke[], reach: number): number {
  return points.filter(nearTo(strokes, reach)).length / points.length;
}

function inPieces(stroke: Stroke): Stroke {
  return isDot(stroke) ? stroke : resample(stroke, Math.ceil(lengthOf(stroke) / PIECE) + 1);
}

/** Whether each wanted dot has a drawn dot of its own. */
function hasDots([wanted, ...others]: Point[], drawn: Point[]): boolean {
  if (!wanted) return true;
  return drawn.some(
    (dot, taken) =>
      distance(dot, wanted) <= COVERS &&
      hasDots(
        others,
        drawn.filter((_, index) => index !== taken),
      ),
  );
}

export function scoreTrace(guide: LetterGuide, drawing: Stroke[]): TraceScore {
  const strokes = drawing.map(simplified);
  // Coverage alone would give a dense scribble three stars. The drawing's own length is used, as resampling cuts corners.
  const isAttempt =
    !strokes.every(isDot) &&
    inkOf(drawing.filter((_, index) => !isDot(strokes[index]))) <= MOST_INK * inkOf(guide.strokes) &&
    shareNear(strokes.flatMap(inPieces), guide.strokes, ON_TRACK) >= LEAST_ON_TRACK;
  if (!isAttempt) return { stars: 0, flaw: 'astray' };

  const stars = starsFor(shareNear(guide.strokes.flat(), strokes, COVERS), THRESHOLDS);
  if (stars < 3) return { stars, flaw: 'unfinished' };
  if (!hasDots(guide.strokes.filter(isDot).flat(), strokes.filter(isDot).flat())) return { stars: 2, flaw: 'dots' };
  if (strokes.length !== guide.strokes.length) return { stars: 2, flaw: 'strokeCount' };
  return { stars, flaw: null };
}

/** More ink can mend a letter that only lacks something. */
export function canMend({ flaw }: TraceScore): boolean {
  return flaw === 'unfinished' || flaw === 'dots';
}
