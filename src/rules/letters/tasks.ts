import type { Tested } from '../../contracts/answer';
import type { Question } from '../../contracts/exercise';
import { isLetterId } from '../../contracts/letter';
import type { LetterTask } from '../../contracts/letterPath';
import type { Primer } from '../../contracts/primer';
import { findQuestion, gapQuestion } from './shapeQuestions';
import { consonantQuestion, firstSoundQuestion, nameQuestion, vowelQuestion } from './soundQuestions';
import type { PathContext } from './source';
import { skillsOf, taughtBy } from './standing';
import { buildQuestion, readQuestion } from './wordQuestions';

/** What finishing a task saves, besides a question's first try. */
export interface TaskEffects {
  met: Tested[];
  /** A Level 1 lesson that is now done. */
  lessonId?: string;
  stopId?: string;
}

/** Nothing for a task that is not a question. */
export function questionOf(context: PathContext, task: LetterTask): Question | undefined {
  switch (task.type) {
    case 'name':
      return nameQuestion(context, task.letterId);
    case 'vowel':
      return vowelQuestion(context, task.letterId, task.vowel);
    case 'consonant':
      return consonantQuestion(context, task.letterId, task.vowel);
    case 'first-sound':
      return firstSoundQuestion(context, task.letterId);
    case 'find':
      return findQuestion(context, task.letterId);
    case 'gap':
      return gapQuestion(context, task.letterId);
    case 'read':
      return readQuestion(context, task.itemId);
    case 'build':
      return buildQuestion(context, task.itemId);
    default:
      return undefined;
  }
}

export function effectsOf({ stops }: Primer, task: LetterTask): TaskEffects {
  if (task.type !== 'slides') return { met: [], stopId: task.passes };
  const taught = taughtBy(stops.filter(({ lessonId }) => lessonId === task.lessonId));
  return { met: taught.filter(isLetterId).flatMap(skillsOf), lessonId: task.lessonId, stopId: task.passes };
}

/** A saved task may name content that has since been retired or changed. */
export function taskExists({ stops, words, nurseryWords }: Primer, task: LetterTask): boolean {
  switch (task.type) {
    case 'slides':
      return stops.some(({ lessonId }) => lessonId === task.lessonId);
    case 'read':
      return words.some(({ id }) => id === task.itemId);
    case 'blend':
      return [...nurseryWords, ...words].some(({ id, blends }) => id === task.itemId && blends);
    case 'build':
      return [...nurseryWords, ...words].some(({ id, builds }) => id === task.itemId && builds);
    default:
      return true;
  }
}
