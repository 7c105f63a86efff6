import {
  memo,
  useCallback,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type JSX,
  type Ref,
} from 'react';
import { FlatList, I18nManager, Platform, type ViewStyle, type ViewToken } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { Item } from '../../contracts/topic';
import { space } from '../../theme';
import { Direction } from '../Direction';
import { Later } from '../Later';
import { SnapPoints } from './SnapPoints';

export interface PagerHandle {
  show: (index: number) => void;
}

interface PagerProps {
  items: readonly Item[];
  /** Read only as the pager mounts. */
  firstIndex: number;
  width: number;
  renderPage: (item: Item) => JSX.Element;
  /** Called with null while no page is at rest. It must keep its identity. */
  onSettle: (itemId: string | null) => void;
  ref: Ref<PagerHandle>;
}

const SNAPPING = { scrollSnapType: 'x mandatory' } as ViewStyle;
const AT_REST = { itemVisiblePercentThreshold: 92 };

const Page = memo(function Page({
  item,
  width,
  renderPage,
}: Pick<PagerProps, 'width' | 'renderPage'> & { item: Item }): JSX.Element {
  return (
    <Direction dir="rtl" style={{ width, alignItems: 'center', paddingTop: space.md }}>
      {renderPage(item)}
    </Direction>
  );
});

function sameButForFirstIndex(before: PagerProps, after: PagerProps): boolean {
  return shallow({ ...before, firstIndex: after.firstIndex }, after);
}

/** Pages that are swiped, the next one to the left. They are tracked by id, since phones may mirror indexes. */
export const Pager = memo(function Pager({
  items,
  firstIndex,
  width,
  renderPage,
  onSettle,
  ref,
}: PagerProps): JSX.Element {
  const list = useRef<FlatList<Item>>(null);
  // The list mirrors its offsets by this flag alone. Where it is off, as in a browser, the pages are reversed instead.
  // `inverted` won't do: Chromium sends a quick flick on a flipped list back to the page that it left.
  const { isRTL } = I18nManager;
  const pages = useMemo(() => (isRTL ? items : [...items].reverse()), [isRTL, items]);
  const placeOf = (index: number): number => (isRTL ? index : items.length - 1 - index);
  // Dropped once the list has got there, since a browser's list draws nothing new at offset 0 while it is set.
  const [opening, setOpening] = useState<number | undefined>(placeOf(firstIndex));
  // Between a jump and its scroll event, the list still reports the page that was left.
  const jumping = useRef(false);
  const onViewable = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Item>[] }) => {
      setOpening(undefined);
      if (!jumping.current) onSettle(viewableItems[0]?.item.id ?? null);
    },
    [onSettle],
  );
  const scrollTo = (index: number): void => list.current?.scrollToIndex({ index, animated: false });
  useImperativeHandle(ref, () => ({
    show: (index) => {
      jumping.current = true;
      scrollTo(placeOf(index));
    },
  }));
  // The list would wait for its layout, and show a blank frame meanwhile.
  useLayoutEffect(() => {
    if (!isRTL && opening) scrollTo(opening);
  }, [isRTL, opening]);
  const paging =
    Platform.OS === 'web'
      ? {
          style: SNAPPING,
          ListHeaderComponent: (
            <Later>
              <SnapPoints count={items.length} width={width} />
            </Later>
          ),
        }
      : { pagingEnabled: true };
  return (
    <Direction dir={isRTL ? 'rtl' : 'ltr'} style={{ flex: 1 }}>
      <FlatList
        ref={list}
        testID="card-list"
        data={pages}
        horizontal
        {...paging}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={() => (jumping.current = false)}
        initialScrollIndex={opening}
        initialNumToRender={opening === undefined ? 0 : 1}
        maxToRenderPerBatch={2}
        windowSize={5}
        removeClippedSubviews={false}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        viewabilityConfig={AT_REST}
        onViewableItemsChanged={onViewable}
        renderItem={({ item }) => <Page item={item} width={width} renderPage={renderPage} />}
      />
    </Direction>
  );
}, sameButForFirstIndex);
