/** Points (x, y) in rising order of x. */
export type Curve = readonly (readonly [number, number])[];

export function clamp(value: number, low = 0, high = 1): number {
  return Math.min(high, Math.max(low, value));
}

/** Straight lines between the points, and level beyond the ends. */
export function along(curve: Curve, x: number): number {
  const next = curve.findIndex(([at]) => at >= x);
  if (next <= 0) return curve[next === 0 ? 0 : curve.length - 1][1];
  const [before, after] = [curve[next - 1], curve[next]];
  return before[1] + ((after[1] - before[1]) * (x - before[0])) / (after[0] - before[0]);
}

/** 1 between `from` and `to` and 0 outside, with ramps centred on the two edges. */
export function gate(time: number, from: number, to: number, rise: number, fall = rise): number {
  return clamp((time - from) / rise + 0.5) * clamp((to - time) / fall + 0.5);
}
