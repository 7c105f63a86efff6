import { useImperativeHandle, useRef, useState, type JSX, type Ref } from 'react';
import { FlatList, I18nManager, Platform, type ViewStyle, type ViewToken } from 'react-native';
import type { Item } from '../../contracts/topic';
import { space } from '../../theme';
import { Direction } from '../Direction';

export interface PagerHandle {
  show: (index: number) => void;
}

interface PagerProps {
  items: readonly Item[];
  firstIndex: number;
  width: number;
  renderPage: (item: Item) => JSX.Element;
  /** Called with null while no page is at rest. It must keep its identity. */
  onSettle: (itemId: string | null) => void;
  ref: Ref<PagerHandle>;
}

const ONE_PAGE_A_FLICK =
  Platform.OS === 'web' ? ({ scrollSnapAlign: 'start', scrollSnapStop: 'always' } as ViewStyle) : null;
const AT_REST = { itemVisiblePercentThreshold: 92 };

/** Pages that are swiped, the next one to the left. They are tracked by id, since phones may mirror indexes. */
export function Pager({ items, firstIndex, width, renderPage, onSettle, ref }: PagerProps): JSX.Element {
  const list = useRef<FlatList<Item>>(null);
  const [initialIndex] = useState(firstIndex);
  const [onViewable] = useState(
    () =>
      ({ viewableItems }: { viewableItems: ViewToken<Item>[] }) =>
        onSettle(viewableItems[0]?.item.id ?? null),
  );
  useImperativeHandle(ref, () => ({ show: (index) => list.current?.scrollToIndex({ index, animated: false }) }));
  // The list mirrors its offsets by this flag alone. Where it is off, as in a browser, it runs left to right, inverted.
  const { isRTL } = I18nManager;
  return (
    <Direction dir={isRTL ? 'rtl' : 'ltr'} style={{ flex: 1 }}>
      <FlatList
        ref={list}
        testID="card-list"
        data={items}
        horizontal
        pagingEnabled
        inverted={!isRTL}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        initialScrollIndex={initialIndex}
        initialNumToRender={1}
        maxToRenderPerBatch={2}
        windowSize={5}
        removeClippedSubviews={false}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        viewabilityConfig={AT_REST}
        onViewableItemsChanged={onViewable}
        renderItem={({ item }) => (
          <Direction dir="rtl" style={[{ width, alignItems: 'center', paddingTop: space.md }, ONE_PAGE_A_FLICK]}>
            {renderPage(item)}
          </Direction>
        )}
      />
    </Direction>
  );
}
