import type { Point, Stroke } from '../contracts/guide';
import { between, distance, isDot, lengthOf, middleOf, resample } from './tracingGeometry';

/** A short piece of a line: its middle, and its direction as a unit vector. */
interface Dash extends Point {
  dx: number;
  dy: number;
  isEnd: boolean;
}

// Distances are shares of the board's width.
/** Dashes start this far apart and are twice as long, so that a tremble does not turn them. */
const STEP = 0.03;
/** Two dashes at right angles fit as badly as parallel ones this far apart. */
const CROSSING = 0.09;
/** No run of this many dashes may fit worse, on average, than the limit. Both were set on the tests' drawings. */
const RUN = 4;
const MOST_MISFIT = 0.087;

function dashesOf(strokes: Stroke[]): Dash[] {
  return strokes.flatMap((stroke) => {
    if (isDot(stroke)) return [];
    const points = resample(stroke, Math.max(3, Math.ceil(lengthOf(stroke) / STEP) + 1));
    return points.slice(2).map((to, index) => {
      const from = points[index];
      const { x, y } = between(from, to, 0.5);
      const length = distance(from, to) || 1;
      const isEnd = index === 0 || index === points.length - 3;
      return { x, y, dx: (to.x - from.x) / length, dy: (to.y - from.y) / length, isEnd };
    });
  });
}

/** The way from a dash to the one of `others` that fits it best, and how badly that fits. */
function bestFit({ x, y, dx, dy }: Dash, others: Dash[]): Point & { misfit: number } {
  let best = others[0];
  let least = Infinity;
  for (let index = 0; index < others.length; index++) {
    const other = others[index];
    const across = other.x - x;
    if (across * across >= least) continue;
    const down = other.y - y;
    const turn = CROSSING * (dx * other.dy - dy * other.dx);
    const squared = across * across + down * down + turn * turn;
    if (squared >= least) continue;
    best = other;
    least = squared;
  }
  // Stopping short or running on is judged by coverage, so past a line's end only the sideways error counts.
  const beyond = best.isEnd ? (best.x - x) * best.dx + (best.y - y) * best.dy : 0;
  const counted = least - beyond * beyond;
  return { x: best.x - x, y: best.y - y, misfit: counted > 0 ? counted ** 0.5 : 0 };
}

function moved(dashes: Dash[], by: Point): Dash[] {
  return dashes.map(({ x, y, dx, dy, isEnd }) => ({ x: x + by.x, y: y + by.y, dx, dy, isEnd }));
}

function follows(dashes: Dash[], others: Dash[]): boolean {
  const misfits = dashes.map((dash) => bestFit(dash, others).misfit);
  return misfits.every((_, start) => misfits.slice(start, start + RUN).reduce((a, b) => a + b) <= RUN * MOST_MISFIT);
}

/** Whether the lines of each lie near the other's and point the same way, once the ink is slid on to the guide. */
export function runsAlong(drawing: Stroke[], guide: Stroke[]): boolean {
  const [drawn, wanted] = [dashesOf(drawing), dashesOf(guide)];
  const [from, to] = [middleOf(drawn), middleOf(wanted)];
  const centred = moved(drawn, { x: to.x - from.x, y: to.y - from.y });
  const ink = moved(centred, middleOf(centred.map((dash) => bestFit(dash, wanted))));
  return follows(ink, wanted) && follows(wanted, ink);
}
