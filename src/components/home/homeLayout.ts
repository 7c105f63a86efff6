import type { Room } from '../../contracts/activity';
import { GRID_GAP, cellWidth } from '../Grid';

export interface HomeLayout {
  today: Room;
  topics: Room;
  tile: Room;
}

const LEAST_TILE_HEIGHT = 88;

/** Upright, the words have a row of their own over two rows of three. Sideways, all seven share one row. */
export function homeLayout({ width, height }: Room): HomeLayout {
  if (width > height) {
    const tile = { width: cellWidth(width, 7), height: Math.max(LEAST_TILE_HEIGHT, Math.min(height * 0.44, 170)) };
    return { today: { width, height: height - tile.height - GRID_GAP }, topics: tile, tile };
  }
  const shared = height - 3 * GRID_GAP;
  const tile = { width: cellWidth(width, 3), height: Math.max(LEAST_TILE_HEIGHT, Math.floor(shared * 0.21)) };
  const topics = { width, height: Math.floor(shared * 0.17) };
  return { today: { width, height: shared - topics.height - 2 * tile.height }, topics, tile };
}
