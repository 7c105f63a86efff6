import { useEffect, useEffectEvent } from 'react';

/** Android takes a swipe from the edge as it begins, and sends its Back when the finger lifts. */
const EDGE_SWIPE_MS = 4000;

const handlers: (() => boolean)[] = [];
let swipeTakenAt = -Infinity;

/** Offers the system's Back to `onBack` before the navigator. It answers whether it took it. The newest is asked first. */
export function useSystemBack(onBack: () => boolean): void {
  const take = useEffectEvent(onBack);
  useEffect(() => {
    const handler = (): boolean => take();
    handlers.unshift(handler);
    return () => void handlers.splice(handlers.indexOf(handler), 1);
  }, []);
}

/** Call it when the system takes a stroke away: the Back that follows is the child's drawing, not her wish to leave. */
export function ignoreEdgeSwipe(): void {
  swipeTakenAt = performance.now();
}

/** Whether this press of Back was used up before reaching the navigator. */
export function offerBack(): boolean {
  const wasStroke = performance.now() - swipeTakenAt < EDGE_SWIPE_MS;
  swipeTakenAt = -Infinity;
  return wasStroke || handlers.some((handler) => handler());
}
