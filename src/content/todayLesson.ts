import type { Question } from '../contracts/exercise';
import type { LetterTask } from '../contracts/letterPath';
import type { Day } from '../contracts/memory';
import type { Progress } from '../contracts/records';
import type { Step, Task, TodayLesson } from '../contracts/today';
import type { Random } from '../rules/random';
import { unseenGoFirst } from '../rules/today/newWords';
import { isQuick } from '../rules/today/pace';
import { planWords } from '../rules/today/planWords';
import wordOrder from './generated/wordOrder.json';
import { canRead, letterQuestion, letterTaskExists, planLetterTasks } from './letterPath';
import { wordQuestion } from './questions';
import { topicOfItem } from './topics';

const ORDER = wordOrder.flat();

export function planLesson(progress: Progress, today: Day, random: Random): TodayLesson {
  const vocabulary = {
    order: ORDER,
    topicOf: (itemId: string) => topicOfItem(itemId)?.id,
    canRead: (itemId: string) => canRead(itemId, progress),
  };
  const letters = planLetterTasks(progress, today, isQuick(progress, today), random);
  const steps = [
    ...planWords(vocabulary, progress, today, random),
    ...letters.map((task): Step => ({ part: 'letters', task })),
  ];
  return { day: today, steps, at: 0, unseenFirst: unseenGoFirst(progress.today) };
}

export function isLetterTask(task: Task): task is LetterTask {
  return task.type !== 'card' && task.type !== 'hear';
}

/** A saved lesson may name a word that an update has since retired. */
export function taskExists(task: Task): boolean {
  return isLetterTask(task) ? letterTaskExists(task) : topicOfItem(task.itemId) !== undefined;
}

/** Nothing for a task that is not a question. */
export function taskQuestion(task: Task, progress: Progress, random: Random): Question | undefined {
  if (isLetterTask(task)) return letterQuestion(task, progress, random);
  return task.type === 'hear' ? wordQuestion(task.itemId, progress, random) : undefined;
}
