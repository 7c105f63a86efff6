import fc from 'fast-check';
import { isRude, piecesOf, rudeWordFrom } from '../../src/arabic/rude';
import type { Question } from '../../src/contracts/exercise';
import { rudeTextIn } from '../../src/rules/rudeQuestion';

test.each(['كُسْ', 'زُبْ', 'زِبّ', 'كس', 'كُسْـ', 'الطِّيز', 'زُبًّا', 'خَرَى', 'هَٰذَا زَقٌّ.'])('%s is rude', (text) => {
  expect(isRude(text.normalize('NFC'))).toBe(true);
});

test.each(['كُسْكُس', 'زُبْدَة', 'خَرُوف', 'خُرْ', 'بَزْ', 'كُ', 'ال', '؟', ''])('"%s" is not rude', (text) => {
  expect(isRude(text)).toBe(false);
});

test.each(['كُسْكُس', 'زُبْدَة', 'زَقْزَقَة', 'يَخْبِز'])('%s stays whole', (word) => {
  expect(piecesOf(word)).toEqual([]);
});

test('any other word comes apart, and a doubled letter closes one piece and opens the next', () => {
  expect(piecesOf('تُفَّاحَة').map(({ written, spoken }) => [written, spoken])).toEqual([
    ['تُفْ', 'تُفْ'],
    ['فَا', 'فَا'],
    ['حَة', 'حَهْ'],
  ]);
});

test('tiles are refused exactly when some row of them is rude', () => {
  const rows = (tiles: string[]): string[] =>
    tiles.flatMap((tile, at) => [tile, ...rows(tiles.filter((_, other) => other !== at)).map((rest) => tile + rest)]);
  const tile = fc.constantFrom('كُ', 'سَ', 'زُ', 'ب', 'طِ', 'ي', 'خَ', 'رَا', 'مَ', 'دَة', 'نِ', 'قَ');
  fc.assert(
    fc.property(fc.array(tile, { maxLength: 4 }), (tiles) => {
      expect(rudeWordFrom(tiles) !== undefined).toBe(rows(tiles).some(isRude));
    }),
    { seed: 13 },
  );
});

describe('a question', () => {
  const asked = (...labels: string[]) => ({ promptAr: '', options: labels.map((label) => ({ id: label, label })) });
  const gap = (before: string, after: string, ...labels: string[]): Question => {
    return { type: 'missing-letter', before, after, answer: labels[0], ...asked(...labels) };
  };

  test.each<[string, Question, string | undefined]>([
    ['a wrong choice', { type: 'choose-one', answer: 'مَكْ', ...asked('مَكْ', 'كُسْ') }, 'كُسْ'],
    ['a wrong filling', gap('', 'يك', 'دِ', 'نِـ'), 'نِيك'],
    ['what its gap leaves', gap('زُبْ', 'ة', 'ـدَ', 'ـمَـ'), 'زُبْ'],
    ['tiles in a wrong order', { type: 'order-letters', answer: [], ...asked('خُ', 'بْ', 'ز') }, 'زب'],
    ['nothing', gap('', 'قَرَة', 'بَـ', 'نَـ'), undefined],
  ])('is rude by %s', (_, question, text) => {
    expect(rudeTextIn(question)).toBe(text);
  });
});
