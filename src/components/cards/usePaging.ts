import { useRef } from 'react';
import { FORGIVES_SLIPS } from '../touch/fingers';
import type { Pages, Paging } from './paging';

const AT_REST = { itemVisiblePercentThreshold: 92 };

/** A phone pages the list itself, one page a swipe. Pages are reported by id, since phones may mirror indexes. */
export function usePaging({ list, pages, onSettle }: Pages): Paging {
  // Between a jump and its scroll event, the list still reports the page that was left.
  const jumping = useRef(false);
  return {
    jumpTo: (index) => {
      jumping.current = true;
      list.current?.scrollToIndex({ index, animated: false });
      onSettle(pages[index].id);
    },
    listProps: {
      ...FORGIVES_SLIPS,
      pagingEnabled: true,
      disableIntervalMomentum: true,
      onScroll: () => (jumping.current = false),
      viewabilityConfig: AT_REST,
      onViewableItemsChanged: ({ viewableItems }) => jumping.current || onSettle(viewableItems[0]?.item.id ?? null),
    },
  };
}
