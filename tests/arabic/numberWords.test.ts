import { numberInWords, readNumber } from '../../src/arabic/numberWords';
import { vowellingProblems } from '../../src/arabic/vowelling';

const codes = Array.from({ length: 900 }, (_, index) => index + 100).filter((code) => code % 100 > 20);

it.each([
  [347, 'ثَلَاثُمِئَةٍ وَسَبْعَةٌ وَأَرْبَعُونَ'],
  [222, 'مِئَتَانِ وَاثْنَانِ وَعِشْرُونَ'],
  [190, 'مِئَةٌ وَتِسْعُونَ'],
])('spells %d', (number, words) => {
  expect(numberInWords(number)).toBe(words);
});

it('spells every code differently', () => {
  expect(new Set(codes.map(numberInWords)).size).toBe(codes.length);
});

it('vowels every word', () => {
  expect(codes.flatMap((code) => vowellingProblems(numberInWords(code).normalize('NFC')))).toEqual([]);
});

it('reads either digit style, and nothing else', () => {
  expect(['347', '٣٤٧', '۳۴۷', ' 3٤7 '].map(readNumber)).toEqual([347, 347, 347, 347]);
  expect(['', '3e2', '0x15b', '3 47'].map(readNumber)).toEqual([NaN, NaN, NaN, NaN]);
});
