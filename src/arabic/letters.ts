import type { LetterForms } from '../contracts/lesson';
import { LETTERS } from '../contracts/letter';
import { TATWEEL } from './marks';

export const ALPHABET: readonly string[] = Object.values(LETTERS);

const SUN_LETTERS = new Set('تثدذرزسشصضطظلن');
const JOINS_ONWARD = new Set(`بتثجحخسشصضطظعغفقكلمنهيئ${TATWEEL}`);
const JOINS_BACK = new Set([...JOINS_ONWARD, ...'اأإآدذرزوؤةى']);

export function isSunLetter(letter: string): boolean {
  return SUN_LETTERS.has(letter);
}

/** Whether two neighbouring letters hold hands. */
export function joins(first: string | undefined, second: string | undefined): boolean {
  return JOINS_ONWARD.has(first ?? '') && JOINS_BACK.has(second ?? '');
}

export function formsOf(letter: string): LetterForms {
  const before = joins(TATWEEL, letter) ? TATWEEL : '';
  const after = joins(letter, TATWEEL) ? TATWEEL : '';
  return { isolated: letter, initial: letter + after, medial: before + letter + after, final: before + letter };
}
