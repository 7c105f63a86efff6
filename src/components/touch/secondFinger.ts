import { createContext, use, useEffect, type RefObject } from 'react';
import { Platform, type GestureResponderEvent, type View } from 'react-native';
import { land, type PressTarget, type Touch } from './fingers';

/** Everything that can be pressed on one screen or dialog. */
export type Surface = Map<PressTarget, RefObject<View | null>>;

export const SurfaceContext = createContext<Surface | null>(null);

/** From the bottom of the stack to the top. */
const surfaces = new Set<Surface>();

export function addSurface(surface: Surface): () => void {
  surfaces.add(surface);
  return () => void surfaces.delete(surface);
}

/** Lets a second finger find the target, for as long as it is given. */
export function useFindable(target: PressTarget | null, view: RefObject<View | null>): void {
  const surface = use(SurfaceContext);
  useEffect(() => {
    if (!target) return;
    surface?.set(target, view);
    return () => void surface?.delete(target);
  }, [surface, target, view]);
}

/** Android sends every later finger to the view under the first, and iOS mixes up fingers that land together. */
export function isMisdirected({ nativeEvent }: GestureResponderEvent): boolean {
  return Platform.OS !== 'web' && nativeEvent.touches.length > 1;
}

/** Gives a new finger to the smallest target under it, which is the inner one where two overlap. */
export function landByPosition(touch: Touch): void {
  const under: { target: PressTarget; area: number }[] = [];
  [...surfaces].at(-1)?.forEach((view, target) =>
    // On phones this calls back at once.
    view.current?.measure((_x, _y, width, height, left, top) => {
      const [x, y] = [touch.pageX - left, touch.pageY - top];
      if (x >= 0 && x <= width && y >= 0 && y <= height) under.push({ target, area: width * height });
    }),
  );
  const [smallest] = under.sort((a, b) => a.area - b.area);
  if (smallest) land(touch, smallest.target);
}
