import type { Day } from '../../contracts/memory';
import type { Step, TodayLesson } from '../../contracts/today';

/** Shared by the words to remember and the new ones. */
export const WORD_QUESTIONS = 20;

export type LessonState = 'waiting' | 'begun' | 'done';

/** A lesson that was left is carried on whatever the day. Finishing it then leaves the new day's own still to play. */
export function lessonState({ day, steps, at }: TodayLesson, today: Day): LessonState {
  if (at < steps.length) return 'begun';
  return day === today ? 'done' : 'waiting';
}

export function lessonPercent({ steps, at }: TodayLesson): number {
  return at < steps.length ? Math.floor((at * 100) / steps.length) : 100;
}

/** The words that a lesson shows on cards, or asks in one way. */
export function wordsIn({ steps }: TodayLesson, type: 'card' | 'read' | 'hear'): string[] {
  return steps.flatMap(({ task }) => (task.type === type ? task.itemId : []));
}

function itemOf({ task }: Step): string | undefined {
  return 'itemId' in task ? task.itemId : undefined;
}

/** Leaves the last word that has not come up yet for another day, so that misses do not lengthen the lesson. */
function withinLength(lesson: TodayLesson): TodayLesson {
  const isWord = ({ part }: Step): boolean => part !== 'letters';
  const questions = lesson.steps.filter((step) => isWord(step) && step.task.type !== 'card');
  if (questions.length <= WORD_QUESTIONS) return lesson;
  const begun = new Set(lesson.steps.slice(0, lesson.at + 1).map(itemOf));
  const spare = questions.map(itemOf).findLast((itemId) => !begun.has(itemId));
  return { ...lesson, steps: lesson.steps.filter((step) => !isWord(step) || itemOf(step) !== spare) };
}

/** The missed question returns once, at the end of its part. */
export function afterMiss(lesson: TodayLesson): TodayLesson {
  const step = lesson.steps.at(lesson.at);
  if (!step || step.missed) return lesson;
  const missed: Step = { ...step, missed: true };
  const steps = lesson.steps.map((each, index) => (index === lesson.at ? missed : each));
  steps.splice(steps.findLastIndex(({ part }) => part === step.part) + 1, 0, missed);
  return withinLength({ ...lesson, steps });
}

export function afterStep(lesson: TodayLesson): TodayLesson {
  return { ...lesson, at: Math.min(lesson.at + 1, lesson.steps.length) };
}

/** What a lesson ends by showing: its new words, the letter that was traced, then the words that were practised. */
export function itemsLearnt(lesson: TodayLesson): string[] {
  const traced = lesson.steps.flatMap(({ task }) => (task.type === 'trace' ? task.letterId : []));
  return [...new Set([...wordsIn(lesson, 'card'), ...traced, ...wordsIn(lesson, 'read'), ...wordsIn(lesson, 'hear')])];
}
