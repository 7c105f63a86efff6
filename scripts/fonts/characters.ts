import { TATWEEL } from '../../src/arabic/marks';

function span(first: string, last: string): string[] {
  const [from, to] = [first.charCodeAt(0), last.charCodeAt(0)];
  return Array.from({ length: to - from + 1 }, (_, step) => String.fromCharCode(from + step));
}

const LETTERS = [...span('ء', 'غ'), ...span('ف', 'ي')];
const [FATHA, KASRA, SHADDA, SUKUN, DAGGER_ALIF, DOTTED_RING] = '\u064E\u0650\u0651\u0652\u0670\u25CC';

/** What the app writes, and what a child's name is likely to hold. The system's font draws any other. */
export const CHARACTERS = [
  ...LETTERS,
  ...span('\u064B', '\u0655'),
  ...span('٠', '٬'),
  ...span(' ', '~'),
  ...span('À', 'ÿ'),
  `${TATWEEL}${DAGGER_ALIF}${DOTTED_RING}،؛؟«»…\u00A0\u200C\u200D`,
  'ٱپچژڤکگی',
].join('');

function joined(...choices: string[][]): string[] {
  return choices.reduce((starts, ends) => starts.flatMap((start) => ends.map((end) => start + end)));
}

/** Every form of every letter, with each marking that spelling gives it, before every letter. */
export function markedForms(): string[] {
  const [join, doubled] = [TATWEEL, SHADDA].map((sign) => ['', sign]);
  const [vowels, tanwins] = [span(FATHA, KASRA), span('\u064B', '\u064D')];
  const within = [SUKUN, ...joined(doubled, ['', ...vowels])];
  const carriers = [...LETTERS.filter((letter) => !'آأإ'.includes(letter)), TATWEEL, DOTTED_RING];
  const hamzas = ['آ', ...joined(['أ', 'إ'], ['', SUKUN, ...vowels, ...tanwins])];
  return [
    ...joined(join, carriers, within, ['', ...carriers], join),
    ...joined(join, carriers, doubled, tanwins),
    ...joined(join, carriers, doubled, [tanwins[0]], ['ا', 'ى', TATWEEL]),
    ...joined(join, ['', ...joined(['ل'], ['', SUKUN, ...vowels])], hamzas),
    ...joined(join, [...'ذلمه'], [FATHA + DAGGER_ALIF], join),
    // The font has shapes of its own for الله.
    ...joined(['ال', 'لِ'], ['لَّه'], ['', ...vowels]),
  ];
}
