import fc from 'fast-check';

import { soundsOf } from '../../src/arabic/sounds';
import { syllablesOf } from '../../src/arabic/syllables';

function sounds(text: string): string[] {
  return soundsOf(text).flatMap(({ words }) => words.flat().map(({ sound }) => sound));
}

it.each([
  ['قَلَم', 'قَ|لَم', 'قَ|لَمْ'],
  ['تُفَّاحَة', 'تُفَّ|فَّا|حَة', 'تُفْ|فَا|حَهْ'],
  ['دُبّ', 'دُبّ', 'دُبّ'],
  ['بِنْت', 'بِنْت', 'بِنْت'],
  ['كِتَاب', 'كِ|تَاب', 'كِ|تَاب'],
  ['قَلَمًا', 'قَ|لَ|مًا', 'قَ|لَ|مَنْ'],
  ['الشَّمْس', 'الشَّ|شَّمْس', 'أَشْ|شَمْس'],
  ['الْقَمَر', 'الْ|قَ|مَر', 'أَلْ|قَ|مَرْ'],
  ['اِثْنَان', 'اِثْ|نَان', 'إِثْ|نَان'],
  ['فِي الْبَيْتِ', 'فِي الْ|بَيْ|تِ', 'فِلْ|بَيْ|تِ'],
  ['مِرْآة', 'مِرْ|آة', 'مِرْ|آه'],
  ['لُؤْلُؤ', 'لُؤْ|لُؤ', 'لُؤْ|لُؤْ'],
  ['سُؤَال', 'سُ|ؤَال', 'سُ|آل'],
  ['قُوَّة', 'قُوَّ|وَّة', 'قُو|وَهْ'],
  ['بُنِّيّ', 'بُنِّ|نِّيّ', 'بُنْ|نِيّ'],
  ['هَٰذَا', 'هَٰ|ذَا', 'هَا|ذَا'],
  ['كَتَبُوا', 'كَ|تَ|بُوا', 'كَ|تَ|بُو'],
  ['مَاء', 'مَاء', 'مَاء'],
])('splits %s', (written, lit, spoken) => {
  const text = written.normalize('NFC');
  const syllables = syllablesOf(text);
  expect(syllables.map(({ span }) => text.slice(...span)).join('|')).toBe(lit.normalize('NFC'));
  expect(syllables.map((syllable) => syllable.spoken).join('|')).toBe(spoken);
});

it('lights every letter, and speaks syllables that add up to the word', () => {
  const consonant = fc.constantFrom(...'بتثجحخدذرزسشصضطظعغقمنه');
  const rhyme = fc.oneof(
    fc.constantFrom('َ', 'ِ', 'ُ', 'َا', 'ِي', 'ُو', 'َيْ', 'َوْ'),
    consonant.map((letter) => `َ${letter}ْ`),
  );
  const word = fc
    .array(fc.tuple(consonant, rhyme), { minLength: 1, maxLength: 4 })
    .map((parts) => parts.flat().join(''));
  fc.assert(
    fc.property(word, (text) => {
      const syllables = syllablesOf(text);
      expect(syllables.map(({ span }) => text.slice(...span)).join('')).toBe(text);
      expect(syllables.flatMap(({ spoken }) => sounds(spoken))).toEqual(sounds(text));
    }),
    { seed: 5 },
  );
});
