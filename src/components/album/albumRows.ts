import type { Memory } from '../../contracts/memory';
import type { TopicSummary } from '../../contracts/topic';
import { stickersAmong } from '../../rules/knownWords';

export interface AlbumRow {
  topic: TopicSummary;
  columns: number;
  /** Null is the topic's tab, which starts its first row. */
  itemIds: (string | null)[];
}

const LEAST_WIDTH = { picture: 94, withWord: 140 };
const MOST_COLUMNS = { picture: 6, withWord: 4 };

export function stickerColumns(width: number, showWords?: boolean): number {
  const kind = showWords ? 'withWord' : 'picture';
  return Math.min(MOST_COLUMNS[kind], Math.floor(width / LEAST_WIDTH[kind]));
}

export function albumRows(topics: readonly TopicSummary[], memory: Memory, width: number): AlbumRow[] {
  return topics.flatMap((topic) => {
    const stickers = stickersAmong(topic.itemIds, memory);
    const cells = stickers.length ? [null, ...stickers] : [];
    const columns = stickerColumns(width, topic.showWords);
    return cells.flatMap((_, at) => (at % columns ? [] : { topic, columns, itemIds: cells.slice(at, at + columns) }));
  });
}
