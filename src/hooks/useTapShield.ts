import { useLayoutEffect } from 'react';
import { create } from 'zustand';
import type { Point } from './useDropZones';

/** `finger` covers the place last touched. `everywhere` is for what appears by itself while a child is tapping. */
export type ShieldReach = 'finger' | 'everywhere';

/** Longer than the gap in a small child's double tap; and long enough for her to see that a game has ended. */
const SHIELD_MS: Record<ShieldReach, number> = { finger: 500, everywhere: 800 };
/** How far from the first tap the second may land. */
export const SHIELD_RADIUS = 44;

/** Where touches are being ignored: around a point in the window, everywhere, or nowhere. */
export const useShield = create<{ over: Point | 'everywhere' | null }>(() => ({ over: null }));

let lastTouch: Point | null = null;
let lowering: ReturnType<typeof setTimeout> | undefined;

export function noteTouch(at: Point): void {
  lastTouch = at;
}

export function isShielded({ x, y }: Point): boolean {
  const { over } = useShield.getState();
  if (over === null) return false;
  return over === 'everywhere' || Math.max(Math.abs(x - over.x), Math.abs(y - over.y)) < SHIELD_RADIUS;
}

export function raiseShield(reach: ShieldReach): void {
  const over = reach === 'everywhere' ? reach : lastTouch;
  if (over === null || useShield.getState().over === 'everywhere') return;
  useShield.setState({ over });
  clearTimeout(lowering);
  lowering = setTimeout(() => useShield.setState({ over: null }), SHIELD_MS[reach]);
}

/** Keeps the second half of a double tap off what has just appeared: on mounting, and whenever `scene` changes. */
export function useTapShield(scene?: unknown, reach: ShieldReach = 'finger'): void {
  useLayoutEffect(() => raiseShield(reach), [scene, reach]);
}
