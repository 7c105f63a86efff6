import type { JSX } from 'react';
import type { ById } from '../../contracts/records';
import type { Item } from '../../contracts/topic';
import { usePage } from '../../hooks/usePage';
import { space, type Tint } from '../../theme';
import { LEAST_TAUGHT_SIZE } from '../visualLayout';
import { GRID_GAP, cellWidth } from '../Grid';
import { List } from '../List';
import { fittingSize } from '../textBox';
import { OverviewCell, WORD_HEIGHT } from './OverviewCell';

interface OverviewProps {
  items: readonly Item[];
  tint: Tint;
  seen: ById<string>;
  /** The card that was showing. The overview opens there, and rings it. */
  currentId: string;
  /** For topics whose pictures can't be told apart without their words. */
  showWords?: boolean;
  onPick: (itemId: string) => void;
}

/** Every picture of a topic, with a tick on those seen. */
export function Overview({ items, tint, seen, currentId, showWords, onPick }: OverviewProps): JSX.Element {
  const { width, roomy } = usePage();
  const most = Math.max(3, Math.floor(width / ((roomy ? 148 : 104) + GRID_GAP)));
  const holdsWords = (columns: number): boolean =>
    items.every(({ wordAr }) => fittingSize(wordAr, cellWidth(width, columns) - space.sm) >= LEAST_TAUGHT_SIZE);
  let columns = most;
  while (showWords && columns > 1 && !holdsWords(columns)) columns--;
  const side = cellWidth(width, most);
  return (
    <List
      items={items}
      columns={columns}
      rowHeight={side + (showWords ? WORD_HEIGHT : 0)}
      firstIndex={items.findIndex(({ id }) => id === currentId)}
      renderItem={(item) => (
        <OverviewCell
          item={item}
          seen={Boolean(seen[item.id])}
          current={item.id === currentId}
          picture={side - space.md}
          wordWidth={showWords ? cellWidth(width, columns) - space.sm : undefined}
          tint={tint}
          onPick={onPick}
        />
      )}
    />
  );
}
