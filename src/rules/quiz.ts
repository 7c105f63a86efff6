import type { Option, PickQuestion } from '../contracts/exercise';
import type { Progress } from '../contracts/records';
import type { Item } from '../contracts/topic';
import { faceOf } from './cards';
import { shuffled, type Random } from './random';
import { inAskingOrder } from './wordRecord';

const FEWEST_QUESTIONS = 5;
const MOST_QUESTIONS = 10;
const OPTIONS = 4;

export interface QuizSource {
  items: readonly Item[];
  showWords?: boolean;
  promptAr: string;
}

export function quizId(topicId: string): string {
  return `topic-${topicId}`;
}

/** Whether a child could fairly take one for the other. */
export function areAlike(a: Item, b: Item): boolean {
  return a.id === b.id || Boolean(a.alike?.includes(b.id) || b.alike?.includes(a.id));
}

/** The seen words that most need asking, topped up with the first unseen ones. */
export function wordsToAsk(
  items: readonly Item[],
  { seen, words }: Pick<Progress, 'seen' | 'words'>,
  random: Random,
): Item[] {
  const ids = items.map(({ id }) => id);
  // A top-up word that was missed comes back even if its card is still unseen.
  const due = shuffled(
    ids.filter((id) => seen[id] || words[id]?.missed),
    random,
  );
  const others = inAskingOrder(
    ids.filter((id) => !due.includes(id)),
    words,
  );
  const pool = [...due, ...others.slice(0, Math.max(0, FEWEST_QUESTIONS - due.length))];
  return inAskingOrder(pool, words)
    .slice(0, MOST_QUESTIONS)
    .map((id) => items[ids.indexOf(id)]);
}

/** Hear the word and tap its picture among four. */
export function topicQuestions(
  { items, showWords, promptAr }: QuizSource,
  progress: Pick<Progress, 'seen' | 'words'>,
  random: Random,
): PickQuestion[] {
  const optionOf = (item: Item): Option => ({ id: item.id, ...faceOf(item), ...(showWords && { label: item.wordAr }) });
  return wordsToAsk(items, progress, random).map((item) => {
    const distractors = shuffled(
      items.filter((other) => !areAlike(item, other)),
      random,
    ).slice(0, OPTIONS - 1);
    return {
      type: 'choose-one',
      promptAr,
      subject: { sayAr: item.wordAr },
      options: [item, ...distractors].map(optionOf),
      answer: item.id,
      tests: { itemId: item.id, skill: item.letter ? 'name' : 'hear' },
    };
  });
}
