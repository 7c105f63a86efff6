import type { Point, Stroke } from '../contracts/guide';

export function distance(a: Point, b: Point): number {
  const dx = a.x - b.x;
  const dy = a.y - b.y;
  return (dx * dx + dy * dy) ** 0.5;
}

export function between(a: Point, b: Point, share: number): Point {
  return { x: a.x + (b.x - a.x) * share, y: a.y + (b.y - a.y) * share };
}

export function middleOf(points: readonly Point[]): Point {
  const mean = (axis: keyof Point): number => points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  return { x: mean('x'), y: mean('y') };
}

export function lengthOf(stroke: Stroke): number {
  let length = 0;
  for (let i = 1; i < stroke.length; i++) length += distance(stroke[i - 1], stroke[i]);
  return length;
}

/** `count` points, two or more, evenly spaced from the stroke's start to its end. */
export function resample(stroke: Stroke, count: number): Stroke {
  const step = lengthOf(stroke) / (count - 1);
  const points = [stroke[0]];
  let walked = 0;
  for (let i = 1; i < stroke.length; i++) {
    const piece = distance(stroke[i - 1], stroke[i]);
    while (points.length < count - 1 && points.length * step < walked + piece) {
      points.push(between(stroke[i - 1], stroke[i], (points.length * step - walked) / piece));
    }
    walked += piece;
  }
  while (points.length < count) points.push(stroke[stroke.length - 1]);
  return points;
}

export function isDot(stroke: Stroke): boolean {
  return stroke.length === 1;
}

/** Gives a test of whether a point lies within `reach` of any of the strokes, taken as polylines. */
export function nearTo(strokes: Stroke[], reach: number): (point: Point) => boolean {
  const pieces = strokes.flatMap((stroke) =>
    stroke.map((from, index) => {
      const to = stroke[index + 1] ?? from;
      return { x: from.x, y: from.y, dx: to.x - from.x, dy: to.y - from.y, span: distance(from, to) + reach };
    }),
  );
  // Points are asked about in order along a line, so the search starts at the piece that answered last.
  let last = 0;
  return ({ x, y }) => {
    for (let tried = 0; tried < pieces.length; tried++) {
      const index = (last + tried) % pieces.length;
      const piece = pieces[index];
      const px = x - piece.x;
      const py = y - piece.y;
      if (px * px + py * py > piece.span * piece.span) continue;
      const { dx, dy } = piece;
      const foot = (px * dx + py * dy) / (dx * dx + dy * dy);
      const along = foot > 1 ? 1 : foot > 0 ? foot : 0;
      if ((px - along * dx) ** 2 + (py - along * dy) ** 2 > reach * reach) continue;
      last = index;
      return true;
    }
    return false;
  };
}
