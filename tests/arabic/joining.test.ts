import { styleDigits } from '../../src/arabic/digits';
import { formInGap, splitAround, withGap } from '../../src/arabic/joining';
import { ALPHABET, formsOf } from '../../src/arabic/letters';

const shown = (pieces) => pieces.map((piece) => piece.replaceAll('\u200D', '-'));

test('pieces of a word carry joiners only where the letters join', () => {
  expect(shown(splitAround('قَلَم', [2, 4]))).toEqual(['قَ-', '-لَ-', '-م']);
  expect(shown(splitAround('وَرَق', [2, 4]))).toEqual(['وَ', 'رَ', 'ق']);
  expect(shown(splitAround('شَيْء', [0, 4]))).toEqual(['', 'شَيْ', 'ء']);
});

test('lam-alif is never cut in two', () => {
  expect(shown(splitAround('الْأَحَد', [0, 3]))).toEqual(['', 'الْأَ', 'حَد']);
  expect(shown(splitAround('الْأَحَد', [3, 5]))).toEqual(['ا', 'لْأَ', 'حَد']);
});

test('the letters around a gap keep their forms', () => {
  expect(withGap('نَ', 'حْ', 'لَة')).toEqual(['نَـ', ' ◌ ', 'ـلَة']);
  expect(withGap('قِ', 'رْ', 'د')).toEqual(['قِـ', ' ◌ ', 'د']);
  expect(withGap('', 'كَ', 'لْب')).toEqual(['', ' ◌ ', 'ـلْب']);
});

test.each([
  ['', 'بَ', 'قَرَة', 'بَـ'],
  ['ثَ', 'عْ', 'لَب', 'ـعْـ'],
  ['أَرْنَ', 'ب', '', 'ـب'],
  ['أَ', 'سَ', 'د', 'سَـ'],
  ['قِ', 'رْ', 'د', 'ـرْ'],
  ['خَرُو', 'ف', '', 'ف'],
  ['دِفْ', 'ء', '', 'ء'],
  ['', 'هِيَ', ' بِنْتٌ', 'هِيَ'],
])('between "%s", %s and "%s" the choice is offered as %s', (before, piece, after, form) => {
  expect(formInGap(before, piece, after)).toBe(form);
  expect(withGap(before, form, after)).toEqual(withGap(before, piece, after));
});

test('six letters never join onward, which leaves 100 shapes', () => {
  expect(formsOf('ع')).toEqual({ isolated: 'ع', initial: 'عـ', medial: 'ـعـ', final: 'ـع' });
  expect(ALPHABET.filter((letter) => formsOf(letter).initial === letter).join('')).toBe('ادذرزو');
  expect(new Set(ALPHABET.flatMap((letter) => Object.values(formsOf(letter)))).size).toBe(100);
});

test('digits follow the numeral style', () => {
  expect([styleDigits('1090%', 'arabic'), styleDigits(37, 'western')]).toEqual(['١٠٩٠٪', '37']);
});
