import { useRef } from 'react';
import { FORGIVES_SLIPS } from '../touch/fingers';
import type { Pages, Paging } from './paging';

const AT_REST = { itemVisiblePercentThreshold: 92 };

/** A phone pages the list itself, one page a swipe. Pages are reported by id, since phones may mirror indexes. */
export function usePaging({ list, pages, first, onSettle }: Pages): Paging {
  // Between a jump and its scroll event, the list still reports the page that was left.
  const jumping = useRef(false);
  // Laying out a right-to-left list, Android may undo the opening scroll and show page 0.
  const opening = useRef<number | null>(first);
  const onShown = (id: string | null): void => {
    const index = opening.current;
    if (!index || id !== pages[0].id) return onSettle(id);
    opening.current = null;
    list.current?.scrollToIndex({ index, animated: false });
  };
  return {
    jumpTo: (index) => {
      jumping.current = true;
      opening.current = null;
      list.current?.scrollToIndex({ index, animated: false });
      onSettle(pages[index].id);
    },
    listProps: {
      ...FORGIVES_SLIPS,
      pagingEnabled: true,
      disableIntervalMomentum: true,
      onScrollBeginDrag: (event) => {
        opening.current = null;
        FORGIVES_SLIPS.onScrollBeginDrag(event);
      },
      onScroll: () => (jumping.current = false),
      viewabilityConfig: AT_REST,
      onViewableItemsChanged: ({ viewableItems }) => jumping.current || onShown(viewableItems[0]?.item.id ?? null),
    },
  };
}
