import type { LetterGuide, Point, Stroke } from '../contracts/guide';
import type { Stars } from '../contracts/records';
import { starsFor } from './stars';
import { distance, isDot, lengthOf, middleOf, nearTo, resample } from './tracingGeometry';
import { runsAlong } from './tracingShape';

/** What kept a trace from three stars. */
export type Flaw = 'astray' | 'unfinished' | 'shape' | 'dots' | 'strokeCount';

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
  const middle = middleOf(points);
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
  // Length and shape are taken from the lines as they were drawn, since resampling cuts corners.
  const lines = drawing.filter((_, index) => !isDot(strokes[index]));
  // Coverage alone would give a dense scribble three stars.
  const isAttempt =
    lines.length > 0 &&
    inkOf(lines) <= MOST_INK * inkOf(guide.strokes) &&
    shareNear(strokes.flatMap(inPieces), guide.strokes, ON_TRACK) >= LEAST_ON_TRACK;
  if (!isAttempt) return { stars: 0, flaw: 'astray' };

  const stars = starsFor(shareNear(guide.strokes.flat(), strokes, COVERS), THRESHOLDS);
  if (stars < 3) return { stars, flaw: 'unfinished' };
  if (!runsAlong(lines, guide.strokes)) return { stars: 2, flaw: 'shape' };
  const [wantedDots, dots] = [guide.strokes, strokes].map((list) => list.filter(isDot).flat());
  if (!hasDots(wantedDots, dots)) return { stars: 2, flaw: 'dots' };
  if (strokes.length !== guide.strokes.length || dots.length !== wantedDots.length)
    return { stars: 2, flaw: 'strokeCount' };
  return { stars, flaw: null };
}

/** More ink can mend a letter that only lacks something. */
export function canMend({ flaw }: TraceScore): boolean {
  return flaw === 'unfinished' || flaw === 'dots';
}
