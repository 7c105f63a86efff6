export type Point = readonly [x: number, y: number];

export const add = (a: Point, b: Point): Point => [a[0] + b[0], a[1] + b[1]];
export const times = (a: Point, factor: number): Point => [a[0] * factor, a[1] * factor];
const minus = (a: Point, b: Point): Point => add(a, times(b, -1));
export const dot = (a: Point, b: Point): number => a[0] * b[0] + a[1] * b[1];
export const distance = (a: Point, b: Point): number => Math.hypot(...minus(a, b));
export const between = (a: Point, b: Point, share: number): Point => add(a, times(minus(b, a), share));

/** Angles are degrees, clockwise from pointing right, as in SVG. */
export const heading = (from: Point, to: Point): number =>
  (Math.atan2(to[1] - from[1], to[0] - from[0]) * 180) / Math.PI;

export function turn([x, y]: Point, degrees: number): Point {
  const [cos, sin] = [Math.cos((degrees * Math.PI) / 180), Math.sin((degrees * Math.PI) / 180)];
  return [x * cos - y * sin, x * sin + y * cos];
}

export const step = (from: Point, degrees: number, length: number): Point => add(from, turn([length, 0], degrees));

/** Where two bones that join `root` to `end` meet, on the side that `towards` points to. Too short, they stretch. */
export function joint(root: Point, end: Point, [upper, lower]: readonly [number, number], towards: Point): Point {
  const span = distance(root, end);
  if (span >= upper + lower) return between(root, end, upper / (upper + lower));
  const cosine = span ? (upper ** 2 + span ** 2 - lower ** 2) / (2 * upper * span) : 0;
  const opening = (Math.acos(Math.max(-1, Math.min(1, cosine))) * 180) / Math.PI;
  const [one, other] = [1, -1].map((sign) => step(root, heading(root, end) + sign * opening, upper));
  return dot(minus(one, other), towards) >= 0 ? one : other;
}
