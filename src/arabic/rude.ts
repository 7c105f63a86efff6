import { lettersOf } from './marks';
import { syllablesOf, type Syllable } from './syllables';

/**
 * Obscene or lavatory words of Egypt, the Levant, Iraq, the Gulf and the Maghreb. The list is model-labelled.
 * A letter with no vowel matches any, so the first row is refused however it is marked: the eye reads those at once.
 */
const RUDE_WORDS = `
  كس زب طيز نيك طز خرا قحبة شرموط شرموطة منيوك منيك متناك سكس
  تِيز أَيْر إِير عَيْر زُبْر زِبْر زَبْر بَظْر بِزّ بُزّ زُكّ طَبُّون تِرْمَة مَكْوَة بَعْبُوص
  نَاك نِكْ زِنَا عَرْص خَوَل لُوطِي زَامِل قَوَّاد دَيُّوث أَحَا
  خَرَ خَرَة خَرَاء خَرْيَة زَقّ زُقّ شَخّ شُخّ كَاكَا فُسّ فُصّ فَسَا فَسْوَة ضَرَط ضَرْطَة`;

/** Letters that dialects write for one another. */
const PLAIN_LETTER: Record<string, string | undefined> = { ى: 'ا', ة: 'ه' };

type Spelling = { letter: string; vowel?: string }[];

function spellingOf(text: string): Spelling {
  return lettersOf(text).map(({ letter, marks }) => ({
    letter: PLAIN_LETTER[letter] ?? letter,
    vowel: /[\u064E-\u0650\u0652]/.exec(marks)?.[0],
  }));
}

const RUDE = RUDE_WORDS.trim()
  .split(/\s+/)
  .map((word) => ({ word, spelling: spellingOf(word) }));

function opens(word: Spelling, tile: Spelling): boolean {
  return tile.every(
    ({ letter, vowel }, at) => letter === word[at]?.letter && (!vowel || !word[at].vowel || vowel === word[at].vowel),
  );
}

function canSpell(word: Spelling, tiles: Spelling[]): boolean {
  if (!word.length) return true;
  return tiles.some((tile, at) => {
    return opens(word, tile) && canSpell(word.slice(tile.length), [...tiles.slice(0, at), ...tiles.slice(at + 1)]);
  });
}

/** A rude word that some of the tiles show when they are put side by side, in any order. */
export function rudeWordFrom(tiles: readonly string[]): string | undefined {
  const spellings = tiles.map(spellingOf).filter(({ length }) => length);
  return RUDE.find(({ spelling }) => canSpell(spelling, spellings))?.word;
}

/** Whether any whole word of the text is rude, whatever its article or ending. A word that only holds one is not. */
export function isRude(text: string): boolean {
  return text.split(/\s/).some((word) => rudeWordFrom([word.replace(/^الْ?|\u064B\u0651?ا/g, '')]));
}

/** The syllables in which a text may be sounded out or tiled. If one is rude alone there are none: it stays whole. */
export function piecesOf(text: string): Syllable[] {
  const syllables = syllablesOf(text);
  return syllables.some(({ spoken, written }) => isRude(spoken) || isRude(written)) ? [] : syllables;
}
