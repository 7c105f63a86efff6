import { DAMMA, FATHA, KASRA, SHADDA, SUKUN, lettersOf, type MarkedLetter } from '../../arabic/marks';
import { letterIdOf, type LetterId } from '../../contracts/letter';
import type { Sign, Stop } from '../../contracts/primer';

/** Undefined stands for what the path never teaches: tanween, the article, ى and silent letters. */
type Need = LetterId | Sign | undefined;

const LONG_AFTER: Record<string, string | undefined> = { ا: FATHA, ي: KASRA, و: DAMMA };

const NEEDS: Record<string, Need[] | undefined> = {
  [FATHA]: [],
  [KASRA]: [],
  [DAMMA]: [],
  [SUKUN]: ['sukun'],
  // A doubled letter is sounded out as one with sukun and one with a vowel.
  [SHADDA]: ['shadda', 'sukun'],
  أ: ['alif'],
  إ: ['alif'],
  آ: ['alif', 'long-vowels'],
  ء: ['hamza'],
  ؤ: ['hamza'],
  ئ: ['hamza'],
  ة: ['taa-marbuta'],
  ا: [undefined],
};

/** ا، و and ي are long vowels when they are bare and follow their own short vowel. */
export function isLongVowel({ letter, marks }: MarkedLetter, previous: MarkedLetter | undefined): boolean {
  const short = LONG_AFTER[letter];
  return Boolean(short && !marks && previous?.marks.includes(short));
}

/** The letters and signs that a child must know to sound out a single vowelled word. */
function needsOf(word: string): Need[] {
  const letters = lettersOf(word);
  if (letters.map(({ letter, marks }) => letter + marks).join('') !== word) return [undefined];
  return letters.flatMap((each, at): Need[] =>
    isLongVowel(each, letters[at - 1])
      ? ['long-vowels']
      : [each.letter, ...each.marks].flatMap((sign) => NEEDS[sign] ?? [letterIdOf(sign)]),
  );
}

/** How many of these stops a child must pass before she can decode a word: Infinity if they are not enough. */
export function stopsToDecode(word: string, stops: readonly Stop[]): number {
  const stopsFor = (need: Need): number => (need && stops.findIndex(({ teaches }) => teaches === need) + 1) || Infinity;
  return Math.max(...needsOf(word).map(stopsFor));
}

/** The letter whose sound opens a word. */
export function firstLetterOf(word: string): LetterId | undefined {
  return 'أإآ'.includes(word[0]) ? 'alif' : letterIdOf(word[0]);
}
