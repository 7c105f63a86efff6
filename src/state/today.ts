import { letterTaskEffects } from '../content/letterPath';
import { isLetterTask, planLesson } from '../content/todayLesson';
import type { FirstTry } from '../contracts/answer';
import type { Task } from '../contracts/today';
import { byEar } from '../rules/memory';
import type { Random } from '../rules/random';
import { afterMiss, afterStep, lessonState } from '../rules/today/lesson';
import {
  changeProgress,
  finishLesson,
  getProgress,
  getToday,
  markAsked,
  markMet,
  passStop,
  recordFirstTry,
} from './progress';

/** Plans a lesson, unless one was left half way. */
export function beginLesson(random: Random): void {
  const [progress, today] = [getProgress(), getToday()];
  if (lessonState(progress.today, today) === 'begun') return;
  const lesson = planLesson(progress, today, random);
  changeProgress('today', () => lesson);
}

/** A question's return is not scored, nor is one that was missed just before the child left. */
export function recordStepTry(tried: FirstTry): void {
  const { steps, at } = getProgress().today;
  if (!steps[at]?.missed) recordFirstTry(tried);
}

/** Call it after `recordStepTry`. */
export function missStep(): void {
  changeProgress('today', afterMiss);
}

function saveTask(task: Task): void {
  // A card that is hurried past is not seen, but it still gives away the question that follows.
  if (task.type === 'card') markMet(byEar(task.itemId));
  // With sound off its question may have been left out, and the word must not be new for ever.
  if (task.type === 'hear') markAsked(byEar(task.itemId));
  if (!isLetterTask(task)) return;
  const { met, lessonId, stopId } = letterTaskEffects(task);
  met.forEach(markMet);
  if (lessonId) finishLesson(lessonId);
  if (stopId) passStop(stopId);
}

/** Names the step, so that one which ends twice can't end the next. */
export function endStep(index: number): void {
  const { steps, at } = getProgress().today;
  if (index !== at || !steps[at]) return;
  saveTask(steps[at].task);
  changeProgress('today', afterStep);
}
