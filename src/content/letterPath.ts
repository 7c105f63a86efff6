import type { Question } from '../contracts/exercise';
import type { LetterId } from '../contracts/letter';
import type { LetterTask } from '../contracts/letterPath';
import type { Day } from '../contracts/memory';
import type { Primer } from '../contracts/primer';
import { planLetters } from '../rules/letters/plan';
import { letterTasks } from '../rules/letters/practice';
import type { Learner, PathSource } from '../rules/letters/source';
import { stopsPassed } from '../rules/letters/standing';
import { effectsOf, questionOf, taskExists, type TaskEffects } from '../rules/letters/tasks';
import type { Random } from '../rules/random';
import { CONFUSED_SOUNDS } from './confusedSounds';
import compiled from './generated/primer.json';
import { labels } from './labels';
import { itemById, topicOfItem } from './topics';

const primer = compiled as Primer;

export const PATH: PathSource = {
  ...primer,
  confusedSounds: CONFUSED_SOUNDS,
  prompts: labels.letters,
  itemOf: (itemId) => primer.nurseryWords.find(({ id }) => id === itemId) ?? itemById(itemId),
  topicOf: topicOfItem,
};

const STOPS_TO_READ = new Map(primer.words.map(({ id, stops }) => [id, stops]));

/** Whether a word is pictured, and holds only letters and signs that the child has been taught. */
export function canRead(itemId: string, { path }: Pick<Learner, 'path'>): boolean {
  return (STOPS_TO_READ.get(itemId) ?? Infinity) <= stopsPassed(PATH.stops, path);
}

/** `quick` is a child who is nearly always right. */
export function planLetterTasks(learner: Learner, today: Day, quick: boolean, random: Random): LetterTask[] {
  return planLetters({ source: PATH, learner, random }, today, quick);
}

export function letterQuestion(task: LetterTask, learner: Learner, random: Random): Question | undefined {
  return questionOf({ source: PATH, learner, random }, task);
}

/** The questions on a letter's Level 1 summary: the same as at its stop. */
export function letterQuiz(letterId: LetterId, learner: Learner, random: Random): Question[] {
  const context = { source: PATH, learner, random };
  return letterTasks(context, letterId).flatMap((task) => questionOf(context, task) ?? []);
}

export function letterTaskEffects(task: LetterTask): TaskEffects {
  return effectsOf(PATH, task);
}

export function letterTaskExists(task: LetterTask): boolean {
  return taskExists(PATH, task);
}
