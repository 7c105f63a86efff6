import { useLayoutEffect, useRef } from 'react';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { SLIP } from '../touch/fingers';
import { useSwipe } from '../touch/useSwipe';
import type { Pages, Paging } from './paging';

/** The list is moved from here, since a browser's own snapping lets a hard flick run past the next page. */
export function usePaging({ list, pages, first, width, onSettle }: Pages): Paging {
  const reducedMotion = useReducedMotion();
  const at = useRef(first);
  const scroll = (dragged: number, animated = false): void =>
    list.current?.scrollToOffset({ offset: at.current * width - dragged, animated });
  const turnTo = (page: number, animated: boolean): void => {
    if (pages[page]) at.current = page;
    scroll(0, animated);
    onSettle(pages[at.current].id);
  };
  const swipe = useSwipe(
    (step) => turnTo(at.current - step, !reducedMotion),
    (dragged) => {
      scroll(dragged);
      if (Math.abs(dragged) > SLIP) onSettle(null);
    },
  );
  // The list would wait for its layout, and show a blank frame meanwhile.
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: at.current * width, animated: false }), [list, width]);
  // A covered screen has no size, and may report offset 0. Only a real move tells the list its place again.
  const regainPlace = (): void => {
    scroll(1);
    scroll(0);
  };
  return {
    jumpTo: (page) => turnTo(page, false),
    listProps: { scrollEnabled: false, onLayout: regainPlace },
    frameProps: swipe,
  };
}
