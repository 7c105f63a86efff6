import type { Day, Memory } from '../contracts/memory';
import { dueAmong, isKnown, recordOf, wasAsked } from './memory';

/** In one lesson or exercise. */
export const MOST_IN_PRINT = 2;

/** The least secure first. A word that was answered today with help is still due, but waits for tomorrow. */
export function dueWords(itemIds: readonly string[], skill: 'hear' | 'read', memory: Memory, today: Day): string[] {
  const things = itemIds.map((itemId) => ({ itemId, skill }));
  return dueAmong(things, memory, today)
    .filter((thing) => recordOf(memory, thing)?.askedOn !== today)
    .map(({ itemId }) => itemId);
}

/** Which of the words that a child can decode to ask in print: those due, then those known by ear and never read. */
export function wordsToRead(readable: readonly string[], memory: Memory, today: Day): string[] {
  const unread = readable.filter(
    (itemId) =>
      isKnown(recordOf(memory, { itemId, skill: 'hear' }), today) &&
      !wasAsked(recordOf(memory, { itemId, skill: 'read' })),
  );
  return [...dueWords(readable, 'read', memory, today), ...unread];
}
