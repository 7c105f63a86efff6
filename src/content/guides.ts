import { ALPHABET } from '../arabic/letters';
import type { LetterGuide } from '../contracts/guide';
import type { LetterForm } from '../contracts/lesson';
import guides from './generated/guides.json';
import { itemsOf } from './topics';

export const GUIDES = guides as LetterGuide[];

export function guideOf(letter: string, form: LetterForm): LetterGuide {
  const guide = GUIDES.find((each) => each.letter === letter && each.form === form);
  if (!guide) throw new Error(`There is no guide for the ${form} form of "${letter}"`);
  return guide;
}

export function letterName(letter: string): string {
  return itemsOf('alphabet')[ALPHABET.indexOf(letter)].wordAr;
}
