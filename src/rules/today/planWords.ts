import type { Day, Memory } from '../../contracts/memory';
import type { Progress } from '../../contracts/records';
import type { Part, Step, TodayLesson } from '../../contracts/today';
import { nearestDays } from '../days';
import { isKnown, recordOf, wasAsked, wasMissed } from '../memory';
import { shuffled, type Random } from '../random';
import { MOST_IN_PRINT, dueWords, wordsToRead } from '../review';

/** Shared by the words to remember and the new ones. */
export const WORD_QUESTIONS = 20;
const NEW_WORDS = 5;
const FEWEST_WHEN_QUICK = 2;
/** A short set is filled from its topic, but only from this far along the order, so that rare words keep their turn. */
const LOOK_AHEAD = 100;
const QUICK = { days: 3, tries: 30, share: 0.9 };

export interface Vocabulary {
  /** Every word's id, in the order of teaching. */
  order: readonly string[];
  topicOf: (itemId: string) => string | undefined;
  canRead: (itemId: string) => boolean;
}

/** Nearly always right over the last few days of answering. */
export function isQuick({ days }: Pick<Progress, 'days'>, today: Day): boolean {
  const recent = nearestDays(days, today)
    .map(([, day]) => day)
    .filter(({ tries }) => tries > 0)
    .slice(0, QUICK.days);
  const total = (count: 'tries' | 'right'): number => recent.reduce((sum, day) => sum + day[count], 0);
  return total('tries') >= QUICK.tries && total('right') >= QUICK.share * total('tries');
}

function stepsOf(part: Part, type: 'card' | 'hear' | 'read', itemIds: readonly string[]): Step[] {
  return itemIds.map((itemId) => ({ part, task: { type, itemId } }));
}

/** The next words of one topic, which is not the last one taught while there is another. */
function nextSet(waiting: readonly string[], lastTaught: string, size: number, { topicOf }: Vocabulary): string[] {
  const near = waiting.slice(0, LOOK_AHEAD);
  const first = near.find((id) => topicOf(id) !== topicOf(lastTaught)) ?? near[0];
  return near.filter((id) => topicOf(id) === topicOf(first)).slice(0, size);
}

/** Cards that were only browsed wait their turn here, but every other day give way to words that are new to her. */
function waitingWords({ order }: Vocabulary, { memory, seen }: Progress, today: Day): string[] {
  const unasked = order.filter((itemId) => !wasAsked(recordOf(memory, { itemId, skill: 'hear' })));
  const near = unasked.slice(0, LOOK_AHEAD);
  return today % 2 && near.some((id) => !seen[id]) ? unasked.filter((id) => !seen[id]) : unasked;
}

function newWordSteps(
  vocabulary: Vocabulary,
  waiting: string[],
  last: TodayLesson,
  room: number,
  random: Random,
): Step[] {
  const lastTaught = last.steps.flatMap(({ task }) => (task.type === 'card' ? task.itemId : [])).at(-1) ?? '';
  const first = nextSet(waiting, lastTaught, Math.min(room, NEW_WORDS), vocabulary);
  const others = waiting.filter((id) => !first.includes(id));
  const second = room > NEW_WORDS ? nextSet(others, first[0], room - NEW_WORDS, vocabulary) : [];
  return [first, second].flatMap((set) => [
    ...stepsOf('newWords', 'card', set),
    ...stepsOf('newWords', 'hear', shuffled(set, random)),
  ]);
}

/** For a child with little due and nothing left to meet. */
function longestUnasked(order: readonly string[], memory: Memory): string[] {
  return order
    .flatMap((itemId) => {
      const askedOn = recordOf(memory, { itemId, skill: 'hear' })?.askedOn;
      return askedOn === undefined ? [] : { itemId, askedOn };
    })
    .sort((a, b) => a.askedOn - b.askedOn)
    .map(({ itemId }) => itemId);
}

function toppedUp(itemIds: readonly string[], others: readonly string[], by: number): string[] {
  return [...new Set([...itemIds, ...others])].slice(0, itemIds.length + by);
}

/** The first two parts of a lesson. */
export function planWords(vocabulary: Vocabulary, progress: Progress, today: Day, random: Random): Step[] {
  const { memory } = progress;
  const quick = isQuick(progress, today);
  const due = dueWords(vocabulary.order, 'hear', memory, today);
  const toRead = wordsToRead(vocabulary.order.filter(vocabulary.canRead), memory, today);
  // Reading a known word reviews it too, so that question costs no new word its place. Other reading waits for room.
  const pressing = (itemId: string): boolean =>
    wasMissed(recordOf(memory, { itemId, skill: 'read' })) ||
    (isKnown(recordOf(memory, { itemId, skill: 'hear' }), today) && due.includes(itemId));
  const inPrint = toRead.filter(pressing).slice(0, MOST_IN_PRINT);
  // With sound off nothing steps up, so a child who is always right must not wait for her review to shrink.
  const mostToHear = WORD_QUESTIONS - inPrint.length - (quick ? FEWEST_WHEN_QUICK : 0);
  const byEar = due.filter((id) => !inPrint.includes(id)).slice(0, mostToHear);

  const left = WORD_QUESTIONS - inPrint.length - byEar.length;
  const room = Math.min(left, NEW_WORDS * (quick ? 2 : 1));
  const fresh = newWordSteps(vocabulary, waitingWords(vocabulary, progress, today), progress.today, room, random);
  return [
    ...stepsOf(
      'remember',
      'hear',
      fresh.length || !room ? byEar : toppedUp(byEar, longestUnasked(vocabulary.order, memory), room),
    ),
    ...stepsOf('remember', 'read', toppedUp(inPrint, toRead, left - room).slice(0, MOST_IN_PRINT)),
    ...fresh,
  ];
}
