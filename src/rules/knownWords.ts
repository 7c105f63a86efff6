import type { Day, Memory } from '../contracts/memory';
import { byEar, isKnown, recordOf } from './memory';

export function knownAmong(itemIds: readonly string[], memory: Memory, today: Day): string[] {
  return itemIds.filter((id) => isKnown(recordOf(memory, byEar(id)), today));
}

/** Rounded down like the seen ring, but a first word shows even in a topic of over a hundred. */
export function knownPercent(itemIds: readonly string[], memory: Memory, today: Day): number {
  const known = knownAmong(itemIds, memory, today).length;
  return known && Math.max(1, Math.floor((known * 100) / itemIds.length));
}

/** A word that was ever known keeps its sticker. */
export function stickersAmong(itemIds: readonly string[], memory: Memory): string[] {
  return itemIds.filter((id) => recordOf(memory, byEar(id))?.everKnown);
}
