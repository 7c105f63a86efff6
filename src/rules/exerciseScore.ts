import type { Question } from '../contracts/exercise';

/** How a question went the first time that it was asked. */
export type Outcome = 'right' | 'missed' | 'left-out';

export interface ExerciseScore {
  /** Questions answered rightly at the first try. */
  right: number;
  /** Questions that could fairly be asked. It may be 0. */
  total: number;
  missed: Question[];
}

/** `outcomes` belong to the first questions, in order. */
export function scoreOf(questions: readonly Question[], outcomes: readonly Outcome[]): ExerciseScore {
  const right = outcomes.filter((outcome) => outcome === 'right').length;
  const missed = questions.filter((_, index) => outcomes[index] === 'missed');
  return { right, total: right + missed.length, missed };
}

/** How many questions are behind the child. A missed one counts half until it has returned, so the bar only grows. */
export function questionsDone(outcomes: readonly Outcome[], returned: number): number {
  return outcomes.length - (outcomes.filter((outcome) => outcome === 'missed').length - returned) / 2;
}
