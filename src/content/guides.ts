import type { LetterGuide } from '../contracts/guide';
import type { LetterForm } from '../contracts/lesson';
import type { LetterId } from '../contracts/letter';
import guides from './generated/guides.json';
import { itemById } from './topics';

export const GUIDES = guides as LetterGuide[];

export function guideOf(letterId: LetterId, form: LetterForm): LetterGuide {
  const guide = GUIDES.find((each) => each.letterId === letterId && each.form === form);
  if (!guide) throw new Error(`There is no guide for the ${form} form of "${letterId}"`);
  return guide;
}

export function letterName(letterId: LetterId): string {
  return itemById(letterId).wordAr;
}
