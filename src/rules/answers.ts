import type { ArrangeQuestion, Option, Question } from '../contracts/exercise';
import { shuffled, type Random } from './random';

/** The chosen option's id, or the ids of arranged tiles in reading order. */
export type Answer = string | readonly string[];

function isArrangement(question: Question): question is ArrangeQuestion {
  return Array.isArray(question.answer);
}

export function spell({ options, spaced }: ArrangeQuestion, ids: readonly string[]): string {
  const textOf = (option?: Option): string | number | undefined => option?.label ?? option?.number ?? option?.id;
  return ids.map((id) => textOf(options.find((option) => option.id === id))).join(spaced ? ' ' : '');
}

/** Tiles are compared by what they spell, since a word with a repeated letter has two right orders. */
export function isRight(question: Question, answer: Answer): boolean {
  if (!isArrangement(question)) return answer === question.answer;
  return typeof answer !== 'string' && spell(question, answer) === spell(question, question.answer);
}

/** Shuffles the options. Bins keep their places, and tiles never start solved. */
export function deal(question: Question, random: Random): Question {
  if (question.type === 'classify') return question;
  const options = shuffled(question.options, random);
  if (!isArrangement(question)) return { ...question, options };
  const turns = options.map((_, by) => [...options.slice(by), ...options.slice(0, by)]);
  const unsolved = turns.find(
    (turn) =>
      !isRight(
        question,
        turn.slice(0, question.answer.length).map(({ id }) => id),
      ),
  );
  return { ...question, options: unsolved ?? options };
}

export interface Run {
  index: number;
  rightFirstTries: number;
  /** The wrong answers given to the current question. */
  misses: readonly Answer[];
  solved: boolean;
}

export const NEW_RUN: Run = { index: 0, rightFirstTries: 0, misses: [], solved: false };

/** The child may retry until right, but only the first try scores. */
export function afterTry(run: Run, question: Question, answer: Answer): Run {
  if (run.solved) return run;
  if (!isRight(question, answer)) return { ...run, misses: [...run.misses, answer] };
  return { ...run, solved: true, rightFirstTries: run.rightFirstTries + (run.misses.length ? 0 : 1) };
}

export function nextQuestion(run: Run): Run {
  return { ...run, index: run.index + 1, misses: [], solved: false };
}
