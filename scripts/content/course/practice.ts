import type { Exercise, Question } from '../../../src/contracts/exercise';
import { fieldsOf } from '../fields';
import type { LevelSource } from './schema';

/** The article doubles a sun letter, so a subject is looked for whatever its shaddas. */
const plain = (text: string): string => text.replaceAll('\u0651', '');

function holds(question: Question, text: string): boolean {
  return fieldsOf(question).some(({ value }) => plain(value).includes(plain(text)));
}

/** A lesson that borrows exercises says what they ask about, and each of them must ask about all of it. */
export function practiceProblems({ id, practice }: LevelSource[number], exercises: Exercise[]): string[] {
  if (!practice) return [];
  return practice.exerciseIds.flatMap((exerciseId) => {
    const exercise = exercises.find((other) => other.id === exerciseId);
    if (!exercise) return `${id} > practice: there is no exercise "${exerciseId}"`;
    const missing = practice.asks.filter((text) => !exercise.questions.some((question) => holds(question, text)));
    return missing.length ? `${id} > practice: no question of "${exerciseId}" holds ${missing.join(' or ')}` : [];
  });
}
