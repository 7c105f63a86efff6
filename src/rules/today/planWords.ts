import type { Day, Memory } from '../../contracts/memory';
import type { Progress } from '../../contracts/records';
import type { Part, Step } from '../../contracts/today';
import { isKnown, recordOf, wasMissed } from '../memory';
import { shuffled, type Random } from '../random';
import { MOST_IN_PRINT, dueWords, wordsToRead } from '../review';
import { WORD_QUESTIONS } from './lesson';
import { NEW_WORDS, newWordSets, type WordOrder } from './newWords';
import { isQuick } from './pace';

const FEWEST_WHEN_QUICK = 2;

interface Vocabulary extends WordOrder {
  canRead: (itemId: string) => boolean;
}

function stepsOf(part: Part, type: 'card' | 'hear' | 'read', itemIds: readonly string[]): Step[] {
  return itemIds.map((itemId) => ({ part, task: { type, itemId } }));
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
  const sets = newWordSets(vocabulary, progress, room);
  const heard = sets.length || !room ? byEar : toppedUp(byEar, longestUnasked(vocabulary.order, memory), room);
  return [
    ...stepsOf('remember', 'hear', heard),
    ...stepsOf('remember', 'read', toppedUp(inPrint, toRead, left - room).slice(0, MOST_IN_PRINT)),
    ...sets.flatMap((set) => [
      ...stepsOf('newWords', 'card', set),
      ...stepsOf('newWords', 'hear', shuffled(set, random)),
    ]),
  ];
}
