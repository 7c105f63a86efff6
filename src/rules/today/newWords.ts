import type { Progress } from '../../contracts/records';
import type { TodayLesson } from '../../contracts/today';
import { recordOf, wasAsked } from '../memory';
import { wordsIn } from './lesson';

/** In one set. */
export const NEW_WORDS = 5;
/** Words are taken only from this far along the order, so that rare ones keep their turn. */
const LOOK_AHEAD = 100;

export interface WordOrder {
  /** Every word's id, in the order of teaching. */
  order: readonly string[];
  topicOf: (itemId: string) => string | undefined;
}

/**
 * Cards that were only browsed take turns with words that the child has never seen. The turn passes with each lesson
 * that taught words, not with the date: a full review often leaves room only every other day.
 */
export function unseenGoFirst(last: TodayLesson): boolean {
  return wordsIn(last, 'card').length ? !last.unseenFirst : Boolean(last.unseenFirst);
}

function waitingWords({ order }: WordOrder, { memory, seen, today: last }: Progress): string[] {
  const unasked = order.filter((itemId) => !wasAsked(recordOf(memory, { itemId, skill: 'hear' })));
  const isUnseen = (itemId: string): boolean => !seen[itemId];
  return unseenGoFirst(last) && unasked.slice(0, LOOK_AHEAD).some(isUnseen) ? unasked.filter(isUnseen) : unasked;
}

/** The next words of one topic, which is not the last one taught while there is another. */
function nextSet({ topicOf }: WordOrder, waiting: readonly string[], size: number, lastTaught?: string): string[] {
  const near = waiting.slice(0, LOOK_AHEAD);
  const lastTopic = lastTaught && topicOf(lastTaught);
  const first = near.find((id) => topicOf(id) !== lastTopic) ?? near[0];
  return near.filter((id) => topicOf(id) === topicOf(first)).slice(0, size);
}

/** Up to `room` words that have never been asked, in one set or two. */
export function newWordSets(words: WordOrder, progress: Progress, room: number): string[][] {
  const waiting = waitingWords(words, progress);
  const first = nextSet(words, waiting, Math.min(room, NEW_WORDS), wordsIn(progress.today, 'card').at(-1));
  const others = waiting.filter((id) => !first.includes(id));
  const second = nextSet(words, others, Math.max(0, room - NEW_WORDS), first[0]);
  return [first, second].filter((set) => set.length > 0);
}
