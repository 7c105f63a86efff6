import type { JSX } from 'react';
import { usePage } from '../../hooks/usePage';
import { List, type ListProps } from '../List';
import { rowLayout } from './rowLayout';

/** A list of `ListRow`s, in two columns on a phone held sideways. */
export function RowList<Entry>(props: Omit<ListProps<Entry>, 'rowHeight' | 'columns'>): JSX.Element {
  const { height, columns } = rowLayout(usePage());
  return <List {...props} rowHeight={height} columns={columns} />;
}
