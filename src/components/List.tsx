import { useLayoutEffect, useRef, useState, type JSX, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { usePage } from '../hooks/usePage';
import { space } from '../theme';
import { GRID_GAP, cellWidth } from './Grid';
import { SCROLLS } from './touch/fingers';

export interface ListProps<Entry> {
  items: readonly Entry[];
  /** Draws inside a cell of `cellWidth(page.width, columns)` by `rowHeight`. */
  renderItem: (item: Entry, index: number) => ReactNode;
  /** Without the gap between rows. */
  rowHeight: number;
  columns?: number;
  /** The item that is in view as the list opens. */
  firstIndex?: number;
  /** Scrolls with the rows, above them. */
  header?: { view: ReactNode; height: number };
}

/** Leaves room for the first row's shadow. */
const TOP = space.xs;
const MARGINS = { paddingHorizontal: space.md, paddingBottom: space.xs };
/** The screenfuls that stay mounted: the one in view, and as many on each side as a hard fling crosses. */
const WINDOW = 11;

/** A long list or grid, of which only the rows near the view are mounted. It fills a `<Screen body="list">`. */
export function List<Entry>({
  items,
  renderItem,
  rowHeight,
  columns = 1,
  firstIndex = 0,
  header,
}: ListProps<Entry>): JSX.Element {
  const page = usePage();
  const list = useRef<FlatList<number>>(null);
  const [pitch, top] = [rowHeight + GRID_GAP, TOP + (header?.height ?? 0)];
  const starts = Array.from({ length: Math.ceil(items.length / columns) }, (_, row) => row * columns);
  const cell = { width: cellWidth(page.width, columns), height: rowHeight };

  // The first row drawn. It is dropped once the list has moved, since no earlier row is drawn while it is set.
  const [opening, setOpening] = useState(() => {
    const [row, whole] = [Math.floor(firstIndex / columns), Math.max(1, Math.floor(page.height / pitch))];
    return top + (row + 1) * pitch <= page.height ? 0 : Math.max(0, Math.min(row, starts.length - whole));
  });
  // Counted in items, so that it outlasts a turn of the screen.
  const place = useRef(opening * columns);
  useLayoutEffect(() => {
    const row = Math.floor(place.current / columns);
    if (row > 0) list.current?.scrollToOffset({ offset: top + row * pitch - TOP, animated: false });
  }, [columns, pitch, top]);

  return (
    <FlatList
      ref={list}
      testID="list"
      data={starts}
      keyExtractor={String}
      contentContainerStyle={MARGINS}
      ListHeaderComponent={<View style={{ height: top, paddingTop: TOP }}>{header?.view}</View>}
      getItemLayout={(_, index) => ({ length: pitch, offset: top + index * pitch, index })}
      initialScrollIndex={opening}
      initialNumToRender={Math.ceil(page.height / pitch)}
      maxToRenderPerBatch={Math.ceil(page.height / pitch)}
      windowSize={WINDOW}
      {...SCROLLS}
      onScroll={({ nativeEvent }) => {
        SCROLLS.onScroll();
        place.current = Math.round((nativeEvent.contentOffset.y - top) / pitch) * columns;
        setOpening(0);
      }}
      renderItem={({ item: start }) => (
        <View style={{ flexDirection: 'row', gap: GRID_GAP, height: pitch }}>
          {items.slice(start, start + columns).map((item, column) => (
            <View key={column} style={cell}>
              {renderItem(item, start + column)}
            </View>
          ))}
        </View>
      )}
    />
  );
}
