import type { Day } from '../../contracts/memory';
import type { Step, TodayLesson } from '../../contracts/today';
import { WORD_QUESTIONS } from './planWords';

export type LessonState = 'waiting' | 'begun' | 'done';

/** A lesson that was left is carried on whatever the day. Finishing it then leaves the new day's own still to play. */
export function lessonState({ day, steps, at }: TodayLesson, today: Day): LessonState {
  if (at < steps.length) return 'begun';
  return day === today ? 'done' : 'waiting';
}

export function lessonPercent({ steps, at }: TodayLesson): number {
  return at < steps.length ? Math.floor((at * 100) / steps.length) : 100;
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
export function itemsLearnt({ steps }: TodayLesson): string[] {
  const traced = steps.flatMap(({ task }) => (task.type === 'trace' ? task.letterId : []));
  const words = (type: 'card' | 'read' | 'hear'): string[] =>
    steps.flatMap(({ task }) => (task.type === type ? task.itemId : []));
  return [...new Set([...words('card'), ...traced, ...words('read'), ...words('hear')])];
}
