import type { Question } from '../contracts/exercise';
import type { Day } from '../contracts/memory';
import type { Progress } from '../contracts/records';
import { MOST_IN_PRINT, wordsToRead } from '../rules/review';
import { hearQuestion, wordsToAsk } from '../rules/quiz';
import type { Random } from '../rules/random';
import { CONFUSED_SOUNDS } from './confusedSounds';
import { labels } from './labels';
import { canRead, letterQuestion } from './letterPath';
import { itemById, itemsOf, topicOfItem } from './topics';

export function wordQuestion(itemId: string, { memory }: Progress, random: Random): Question {
  const item = itemById(itemId);
  const { id, showWords } = topicOfItem(itemId)!;
  const source = {
    items: itemsOf(id),
    showWords,
    promptAr: labels.runner.findPicture,
    confusedSounds: CONFUSED_SOUNDS,
  };
  return hearQuestion(item, source, memory, random);
}

/** A few of the words that the child knows and can decode are asked in print. */
export function topicQuestions(topicId: string, progress: Progress, today: Day, random: Random): Question[] {
  const itemIds = wordsToAsk(itemsOf(topicId), progress, today, random).map(({ id }) => id);
  const readable = itemIds.filter((itemId) => canRead(itemId, progress));
  const inPrint = wordsToRead(readable, progress.memory, today).slice(0, MOST_IN_PRINT);
  return itemIds.map(
    (itemId) =>
      (inPrint.includes(itemId) && letterQuestion({ type: 'read', itemId }, progress, random)) ||
      wordQuestion(itemId, progress, random),
  );
}
