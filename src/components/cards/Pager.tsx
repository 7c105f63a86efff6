import { memo, useImperativeHandle, useMemo, useRef, useState, type JSX, type Ref } from 'react';
import { FlatList, I18nManager } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { Room } from '../../contracts/activity';
import type { Item } from '../../contracts/topic';
import { space } from '../../theme';
import { Direction } from '../Direction';
import { usePaging } from './usePaging';

export interface PagerHandle {
  show: (index: number) => void;
}

interface PagerProps extends Room {
  items: readonly Item[];
  /** Read only as the pager mounts. */
  firstIndex: number;
  renderPage: (item: Item) => JSX.Element;
  /** Called with null while no page is at rest. */
  onSettle: (itemId: string | null) => void;
  ref: Ref<PagerHandle>;
}

/** The list reaches this far outside its room, so that it cuts off no card's shadow. */
const AIR = { across: space.md, down: space.sm };

const Page = memo(function Page({
  item,
  width,
  renderPage,
}: Pick<PagerProps, 'width' | 'renderPage'> & { item: Item }): JSX.Element {
  return (
    <Direction dir="rtl" style={{ width, alignItems: 'center', paddingTop: AIR.down }}>
      {renderPage(item)}
    </Direction>
  );
});

function sameButForFirstIndex(before: PagerProps, after: PagerProps): boolean {
  return shallow({ ...before, firstIndex: after.firstIndex }, after);
}

/** Pages that are swiped, the next one to the left. */
export const Pager = memo(function Pager({
  items,
  firstIndex,
  renderPage,
  onSettle,
  ref,
  ...room
}: PagerProps): JSX.Element {
  const list = useRef<FlatList<Item>>(null);
  const [width, height] = [room.width + 2 * AIR.across, room.height + 2 * AIR.down];
  // The list mirrors its offsets by this flag alone. Where it is off, as in a browser, the pages are reversed instead.
  const { isRTL } = I18nManager;
  const pages = useMemo(() => (isRTL ? items : [...items].reverse()), [isRTL, items]);
  const placeOf = (index: number): number => (isRTL ? index : items.length - 1 - index);
  // Dropped once the list has got there, since a browser's list draws nothing new at offset 0 while it is set.
  const [opening, setOpening] = useState<number | undefined>(placeOf(firstIndex));
  const { jumpTo, listProps, frameProps } = usePaging({ list, pages, first: placeOf(firstIndex), width, onSettle });
  useImperativeHandle(ref, () => ({ show: (index) => jumpTo(placeOf(index)) }));
  return (
    <Direction
      dir={isRTL ? 'rtl' : 'ltr'}
      {...frameProps}
      style={{ width, height, marginHorizontal: -AIR.across, marginVertical: -AIR.down }}
    >
      <FlatList
        ref={list}
        testID="card-list"
        data={pages}
        horizontal
        {...listProps}
        onScroll={(event) => {
          setOpening(undefined);
          listProps.onScroll?.(event);
        }}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        initialScrollIndex={opening}
        initialNumToRender={opening === undefined ? 0 : 1}
        maxToRenderPerBatch={2}
        windowSize={5}
        removeClippedSubviews={false}
        getItemLayout={(_, index) => ({ length: width, offset: width * index, index })}
        renderItem={({ item }) => <Page item={item} width={width} renderPage={renderPage} />}
      />
    </Direction>
  );
}, sameButForFirstIndex);
