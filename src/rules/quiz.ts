import type { Tested } from '../contracts/answer';
import type { Option, PickQuestion } from '../contracts/exercise';
import type { Day, Memory } from '../contracts/memory';
import type { Progress } from '../contracts/records';
import type { Item } from '../contracts/topic';
import { visualOf } from './cards';
import { soundAlike, type ConfusedSounds } from './confusedSounds';
import { byEar, dueAmong, recordOf } from './memory';
import { shuffled, type Random } from './random';

const FEWEST_QUESTIONS = 5;
const MOST_QUESTIONS = 10;
/** How many choices a question made by rule offers. */
export const OPTIONS = 4;

export interface QuizSource {
  items: readonly Item[];
  showWords?: boolean;
  promptAr: string;
  confusedSounds: ConfusedSounds;
}

type Learner = Pick<Progress, 'seen' | 'memory'>;

export function quizId(topicId: string): string {
  return `topic-${topicId}`;
}

/** Whether a child could fairly take one for the other. */
export function areAlike(a: Item, b: Item): boolean {
  return a.id === b.id || Boolean(a.alike?.includes(b.id) || b.alike?.includes(a.id));
}

/** Up to half are due words. Then come seen words, the longest unasked first, topped up with the first unseen ones. */
export function wordsToAsk(items: readonly Item[], { seen, memory }: Learner, today: Day, random: Random): Item[] {
  const things = items.map((item) => ({ ...byEar(item.id), item }));
  const askedOn = (thing: Tested): Day => recordOf(memory, thing)?.askedOn ?? 0;
  const missedToday = (thing: Tested): boolean => recordOf(memory, thing)?.missedOn === today;
  const longestUnasked = (list: typeof things): typeof things => list.sort((a, b) => askedOn(a) - askedOn(b));

  const mixed = shuffled(things, random);
  const due = [...dueAmong(mixed, memory, today), ...mixed.filter(missedToday)];
  const met = longestUnasked(mixed.filter(({ itemId }) => seen[itemId]));
  const wanted = new Set([...due.slice(0, MOST_QUESTIONS / 2), ...met, ...due]);
  const count = Math.min(Math.max(wanted.size, FEWEST_QUESTIONS), MOST_QUESTIONS);
  return [...new Set([...wanted, ...longestUnasked(things)])].slice(0, count).map(({ item }) => item);
}

/** Hear the word and tap its picture among four of its topic. */
export function hearQuestion(item: Item, source: QuizSource, memory: Memory, random: Random): PickQuestion {
  const { items, showWords, promptAr, confusedSounds } = source;
  const optionOf = (shown: Item): Option => ({
    id: shown.id,
    itemId: shown.id,
    ...visualOf(shown, showWords),
  });
  const others = items.filter(
    (other) => !areAlike(item, other) && !soundAlike(item.wordAr, other.wordAr, confusedSounds),
  );
  // Among pictures that she has never seen, the one that she has met would be right without listening.
  const mixed = shuffled(others, random);
  const rivals = [...new Set([...mixed.filter(({ id }) => recordOf(memory, byEar(id))), ...mixed])];
  return {
    type: 'choose-one',
    promptAr,
    subject: { sayAr: item.wordAr },
    options: [item, ...rivals.slice(0, OPTIONS - 1)].map(optionOf),
    answer: item.id,
    tests: byEar(item.id),
  };
}
