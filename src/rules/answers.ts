import type { FirstTry } from '../contracts/answer';
import type { ArrangeQuestion, Option, Question } from '../contracts/exercise';
import { shuffled, type Random } from './random';

/** The chosen option's id, or the ids of arranged tiles in reading order. */
export type Answer = string | readonly string[];

export function isArrangement(question: Question): question is ArrangeQuestion {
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

export function fitsPlace(question: ArrangeQuestion, id: string | undefined, place: number): boolean {
  return id !== undefined && place >= 0 && spell(question, [id]) === spell(question, [question.answer[place]]);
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

/** What the child has done with one question. She may try until she is right. */
export interface Tries {
  misses: readonly Answer[];
  solved: boolean;
}

export const NO_TRIES: Tries = { misses: [], solved: false };
const MISSES_BEFORE_HINT = 2;

export function afterTry(tries: Tries, question: Question, answer: Answer): Tries {
  if (tries.solved) return tries;
  return isRight(question, answer) ? { ...tries, solved: true } : { ...tries, misses: [...tries.misses, answer] };
}

/** The option to point at after two misses. Among tiles, it is the one for the first place that `placed` has wrong. */
export function hintedOption(
  question: Question,
  { misses, solved }: Tries,
  placed: readonly (string | undefined)[] = [],
): string | undefined {
  if (solved || misses.length < MISSES_BEFORE_HINT) return undefined;
  if (!isArrangement(question)) return question.answer;
  const place = question.answer.findIndex((_, at) => !fitsPlace(question, placed[at], at));
  const isWanted = (id: string): boolean =>
    fitsPlace(question, id, place) && !fitsPlace(question, id, placed.indexOf(id));
  return question.options.map(({ id }) => id).find(isWanted);
}

/** How many different rows of `length` these tiles make. */
function rowCount(tiles: readonly string[], length: number): number {
  if (!length) return 1;
  const without = (tile: string): string[] => tiles.filter((_, at) => at !== tiles.indexOf(tile));
  return [...new Set(tiles)].reduce((sum, tile) => sum + rowCount(without(tile), length - 1), 0);
}

function choicesIn(question: Question): number {
  if (!isArrangement(question)) return question.options.length;
  const tiles = question.options.map(({ id }) => spell(question, [id]));
  return rowCount(tiles, question.answer.length);
}

/** What a first answer says about the child, if the question tests a word or a letter. */
export function firstTryAt(question: Question, answer: Answer, helped: boolean): FirstTry | undefined {
  if (!question.tests) return undefined;
  const right = isRight(question, answer);
  const picked = question.options.find(({ id }) => id === answer)?.itemId;
  const mistakenFor = right || picked === question.tests.itemId ? undefined : picked;
  return { ...question.tests, right, choices: choicesIn(question), helped, mistakenFor };
}
