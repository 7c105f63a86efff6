import type { ChildProfile } from '../contracts/records';

export const MAX_PROFILES = 6;
export const AVATAR_COUNT = 12;
const MAX_CHARACTERS = 20;
/** Room for twenty of the longest emoji, but not for an endless pile of marks on one letter. */
const MAX_CODE_UNITS = 320;

export type NameProblem = 'empty' | 'tooLong' | 'taken';

/** Controls, direction marks and blank fillers. The two joiners stay, since they shape letters and emoji. */
const STRAY =
  /[\p{Cc}\u00AD\u061C\u115F\u1160\u180E\u200B\u200E\u200F\u202A-\u202E\u2060-\u206F\u2800\u3164\uFEFF\uFFA0]/gu;
/** Joiners, variation selectors, tatweel and Arabic vowel marks. */
const NOT_SPELLING = /[\u200C\u200D\u0640]|[\uFE00-\uFE0F]|[\u064B-\u0652\u0670]|\u034F/g;
/** A flag, or a base with its marks, skin tones and joined emoji. Hermes has no `Intl.Segmenter`. */
const CHARACTER =
  /[\u{1F1E6}-\u{1F1FF}]{2}|\u200D[\u2190-\u2BFF\u{1F300}-\u{1FAFF}]|[^\p{M}\p{Cf}\u{1F3FB}-\u{1F3FF}]/gu;

/** The name as it is stored and shown. */
export function tidyName(typed: string): string {
  return typed
    .replace(/[\t\n\r]/g, ' ')
    .replace(STRAY, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

/** Two names are the same name when this is equal. */
export function bareName(name: string): string {
  const spelling = tidyName(tidyName(name).normalize('NFKC').replace(NOT_SPELLING, '')).toLowerCase();
  // People leave the hamza off an alif, and a Persian keyboard has its own yaa and kaaf.
  return spelling
    .replace(/[أإآ]/g, 'ا')
    .replace(/\u06CC/g, 'ي')
    .replace(/\u06A9/g, 'ك');
}

function visibleLength(name: string): number {
  return (name.match(CHARACTER) ?? []).filter((piece) => !piece.startsWith('\u200D')).length;
}

export function nameProblem(typed: string, siblings: readonly Pick<ChildProfile, 'name'>[]): NameProblem | null {
  const name = tidyName(typed);
  const bare = bareName(name);
  if (visibleLength(bare) === 0) return 'empty';
  if (name.length > MAX_CODE_UNITS || visibleLength(name) > MAX_CHARACTERS) return 'tooLong';
  return siblings.some((sibling) => bareName(sibling.name) === bare) ? 'taken' : null;
}
