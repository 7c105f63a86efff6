import { KINDS } from '../../../../scripts/content/course/kinds';

const kind = (rule: string, text: string) => KINDS[rule]!(text.normalize('NFC'));

test.each([
  ['lam', 'اللَّيْل', 'sun'],
  ['lam', 'الْجَمَل', 'moon'],
  ['lam', 'أَلْوَان', undefined],
  ['lam', 'اِلْتَقَطَ', undefined],
  ['madd', 'بَيْت', 'none'],
  ['madd', 'وَلَد', 'none'],
  ['madd', 'قُوَّة', 'none'],
  ['madd', 'رُمَّان', 'alif'],
  ['madd', 'بِطِّيخ', 'yaa'],
  ['madd', 'صَابُون', undefined],
  ['noon', 'حِصَانٌ', 'noon'],
  ['noon', 'قَلَمًا', 'tanween'],
  ['tanween-alif', 'جُزْءًا', 'with'],
  ['tanween-alif', 'مَاءً', 'without'],
  ['syllables', 'تُفَّاحَة', '3'],
  ['syllables', 'كِتَاب', undefined],
  ['tanween-alif', 'فَتًى', 'without'],
  ['weight', 'قَ', 'heavy'],
  ['weight', 'كَ', 'light'],
  ['weight', 'رَ', undefined],
  ['punctuation', 'أَنَا أَكْتُبُ.', undefined],
  ['punctuation', 'نَعَمْ، أَنَا أَكْتُبُ؟', 'stop'],
  ['silent-letter', 'يَدْعُو', 'spoken'],
  ['silent-letter', 'كَتَبُوا', 'silent'],
  ['punctuation', 'مَا أَجْمَلَ الْقَمَرَ؟', 'wonder'],
  ['punctuation', 'مَا اسْمُكَ!', 'question'],
])('%s: %s is %s', (rule, text, expected) => {
  expect(kind(rule, text)).toBe(expected);
});

test.each([
  ['سُ_ِلَ', 'yaa'],
  ['سُ_َال', 'waw'],
  ['مَسْ_َلَة', 'alif'],
  ['هَيْ_َة', 'yaa'],
  ['مُرُو_َة', 'line'],
  ['تَفَا_ُل', 'waw'],
  ['قَرَ_َ', 'alif'],
  ['شَاطِ_ٌ', 'yaa'],
  ['شَيْ_', 'line'],
])('the vowels of %s give the seat %s, however the hamza is written', (pattern, seat) => {
  for (const hamza of 'أؤئء') expect(kind('hamza-seat', pattern.replace('_', hamza))).toBe(seat);
});
