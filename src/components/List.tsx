import { memo, useEffect, useLayoutEffect, useRef, useState, type JSX, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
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
/** Rows out of sight wait this long, so that the first screenful's pictures come first. */
const OPENING_MS = 400;
/** Few enough that mounting them holds up no touch. Rows in view are never held back. */
const ROWS_AT_ONCE = 2;

type RowProps<Entry> = Required<Pick<ListProps<Entry>, 'items' | 'renderItem' | 'rowHeight' | 'columns'>> & {
  start: number;
  width: number;
};

function Cells<Entry>({ items, renderItem, rowHeight, columns, start, width }: RowProps<Entry>): JSX.Element {
  const cell = { width: cellWidth(width, columns), height: rowHeight };
  return (
    <View style={styles.row}>
      {items.slice(start, start + columns).map((item, column) => (
        <View key={column} style={cell}>
          {renderItem(item, start + column)}
        </View>
      ))}
    </View>
  );
}

/** A list draws all its mounted rows again each time it adds one. */
const Row = memo(Cells) as typeof Cells;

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
  const [windowSize, setWindowSize] = useState(1);
  useEffect(() => {
    const timer = setTimeout(() => setWindowSize(WINDOW), OPENING_MS);
    return () => clearTimeout(timer);
  }, []);
  // The list runs on under the page's bottom margin.
  const roomForRows = Math.max(0, page.height + space.md - (opening ? TOP : top));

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
      initialNumToRender={Math.ceil(roomForRows / pitch)}
      maxToRenderPerBatch={ROWS_AT_ONCE}
      windowSize={windowSize}
      {...SCROLLS}
      onScroll={({ nativeEvent }) => {
        SCROLLS.onScroll();
        place.current = Math.round((nativeEvent.contentOffset.y - top) / pitch) * columns;
        setOpening(0);
      }}
      renderItem={({ item: start }) => <Row {...{ items, renderItem, rowHeight, columns, start }} width={page.width} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GRID_GAP, paddingBottom: GRID_GAP },
});
