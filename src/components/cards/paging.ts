import type { FlatList, FlatListProps, ViewProps } from 'react-native';
import type { RefObject } from 'react';
import type { Item } from '../../contracts/topic';

/** What `usePaging` is given, on phones and in a browser. */
export interface Pages {
  list: RefObject<FlatList<Item> | null>;
  /** In the list's own order. */
  pages: readonly Item[];
  first: number;
  width: number;
  /** Called with null while no page is at rest. */
  onSettle: (itemId: string | null) => void;
}

export interface Paging {
  jumpTo: (page: number) => void;
  listProps: Partial<FlatListProps<Item>>;
  /** For the view that holds the list. */
  frameProps?: ViewProps;
}
