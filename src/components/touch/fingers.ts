import type { GestureResponderEvent, NativeTouchEvent, ScrollViewProps, ViewProps } from 'react-native';
import type { Point } from '../../hooks/useDropZones';
import { isShielded, noteTouch } from '../../hooks/useTapShield';

// Every finger is followed by itself. React Native's responder serves one view at a time, and a browser makes no
// click from a long, slipping or second touch, so neither can tell what a small child meant.

/** What a finger can press. */
export interface PressTarget {
  onLand: () => void;
  /** The finger has lifted or strayed. */
  onLeave: () => void;
  onTap: () => void;
}

/** One finger in a touch event. React Native types its number as a string. */
export interface Touch extends Pick<NativeTouchEvent, 'pageX' | 'pageY'> {
  identifier: string | number;
}

interface Finger {
  target: PressTarget;
  from: Point;
  since: number;
  landing: Touch;
}

/** How far a tap may slip. Past this it is a swipe, a scroll or a drag. */
export const SLIP = 32;
/** Longer than a small child's ordinary tap. */
export const HOLD_MS = 700;
/** A coasting list reports more often than this. */
const COAST_GAP_MS = 100;
/** How far a finger moves before Android scrolls. */
const SCROLL_SLOP = 8;

const fingers = new Map<Touch['identifier'], Finger>();
/** The press that a scrolling view took away, and where that view stood. */
let taken: { target: PressTarget; offset?: Point } | undefined;
let [draggedAt, coastedAt] = [-Infinity, -Infinity];

export const pointOf = ({ pageX, pageY }: Touch): Point => ({ x: pageX, y: pageY });
const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

function drop(id: Touch['identifier']): Finger | undefined {
  const finger = fingers.get(id);
  fingers.delete(id);
  finger?.target.onLeave();
  return finger;
}

/** Gives a finger that has just landed to a target. Of nested targets, the innermost asks first and keeps it. */
export function land(touch: Touch, target: PressTarget): void {
  const [from, since] = [pointOf(touch), performance.now()];
  const stopsList = since - coastedAt < COAST_GAP_MS;
  if (fingers.get(touch.identifier)?.landing === touch || stopsList || isShielded(from)) return;
  drop(touch.identifier);
  fingers.set(touch.identifier, { target, from, since, landing: touch });
  target.onLand();
}

export function move(touch: Touch): void {
  const finger = fingers.get(touch.identifier);
  if (finger && distance(finger.from, pointOf(touch)) > SLIP) drop(touch.identifier);
}

export function lift(touch: Touch): void {
  noteTouch(pointOf(touch));
  move(touch);
  drop(touch.identifier)?.target.onTap();
}

export function cancel(touch: Touch): void {
  taken = drop(touch.identifier) ?? taken;
}

export function forget(target: PressTarget): void {
  for (const [id, finger] of fingers) if (finger.target === target) drop(id);
}

/** A browser's list of touches is not an array. */
export const changedIn = (event: GestureResponderEvent): NativeTouchEvent[] =>
  Array.from(event.nativeEvent.changedTouches);

/** For any view that touches bubble through. An event may pass several. */
export const FOLLOWS_FINGERS = {
  onTouchStart: (): void => {
    taken = undefined;
    // A finger that has long been down when another lands is a resting thumb.
    for (const [id, { since }] of fingers) if (performance.now() - since > HOLD_MS) drop(id);
  },
  onTouchMove: (event): void => changedIn(event).forEach(move),
  onTouchEnd: (event): void => changedIn(event).forEach(lift),
  onTouchCancel: (event): void => changedIn(event).forEach(cancel),
} satisfies ViewProps;

/** For a scrolling view. Android cancels a touch as soon as it scrolls, so a slip shows only in how far the view moved. */
export const FORGIVES_SLIPS = {
  onScrollBeginDrag: ({ nativeEvent }): void => {
    if (taken) taken.offset = nativeEvent.contentOffset;
  },
  onScrollEndDrag: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }): void => {
    const end = { x: contentSize.width - layoutMeasurement.width, y: contentSize.height - layoutMeasurement.height };
    // At either end the view stops while the finger goes on.
    const isFree = distance(contentOffset, { x: 0, y: 0 }) >= 1 && distance(contentOffset, end) >= 1;
    const moved = taken?.offset ? distance(taken.offset, contentOffset) : 0;
    if (isFree && moved > 0 && moved <= SLIP - SCROLL_SLOP) taken?.target.onTap();
    taken = undefined;
  },
} satisfies ScrollViewProps;

/** For a view that scrolls freely, where a touch that only stops it coasting is no tap. */
export const SCROLLS = {
  ...FORGIVES_SLIPS,
  scrollEventThrottle: 16,
  onTouchMove: (): void => {
    if (fingers.size === 0) draggedAt = performance.now();
  },
  onScroll: (): void => {
    if (performance.now() - Math.max(draggedAt, coastedAt) < COAST_GAP_MS) coastedAt = performance.now();
  },
} satisfies ScrollViewProps;
