import { spanOfWord } from '../../src/arabic/findWord';

function lit(word: string, sentence: string): string | undefined {
  const text = sentence.normalize('NFC');
  const span = spanOfWord(word.normalize('NFC'), text);
  return span && text.slice(...span);
}

test.each([
  ['a moon lam', 'أَرْنَب', 'الْأَرْنَبُ يُحِبُّ الْجَزَرَ.', 'الْأَرْنَبُ'],
  ['a sun lam', 'شَمْس', 'مَا أَجْمَلَ الشَّمْسَ!', 'الشَّمْسَ'],
  ['two prefixes', 'قَلَم', 'أَرْسُمُ وَبِالْقَلَمِ أَكْتُبُ.', 'وَبِالْقَلَمِ'],
  ['an article with no alif', 'فِيل', 'لِلْفِيلِ خُرْطُومٌ طَوِيلٌ.', 'لِلْفِيلِ'],
  ['an article lost in a lam', 'لَيْمُونَة', 'لِلَّيْمُونَةِ طَعْمٌ حَامِضٌ.', 'لِلَّيْمُونَةِ'],
  ['tanween and its alif', 'دُبّ', 'رَأَيْتُ دُبًّا كَبِيرًا.', 'دُبًّا'],
  ['a possessive', 'كِتَاب', 'تَقْرَأُ هِنْدُ كِتَابَهَا.', 'كِتَابَهَا'],
  ['an opened taa', 'قِطَّة', 'أَيْنَ قِطَّتِي الصَّغِيرَةُ؟', 'قِطَّتِي'],
  ['a hamza on a new seat', 'حِذَاء', 'أَرْبِطُ حِذَائِي بِنَفْسِي.', 'حِذَائِي'],
  ['a soft alif', 'مُرَبَّى', 'هَٰذَا مُرَبًّى لَذِيذٌ.', 'مُرَبًّى'],
  ['a long case vowel', 'أَخ', 'تَلْعَبُ مَعَ أَخِيهَا.', 'أَخِيهَا'],
  ['a joining alif', 'اِبْن', 'يُحِبُّ الْأَبُ ابْنَهُ.', 'ابْنَهُ'],
  ['a dual', 'رِئَتَان', 'أَنَا أَتَنَفَّسُ بِالرِّئَتَيْنِ.', 'بِالرِّئَتَيْنِ'],
  ['a dual with no noon', 'وَالِدَان', 'يُحِبُّ الْوَلَدُ وَالِدَيْهِ.', 'وَالِدَيْهِ'],
  ['a noon of its own', 'فُسْتَان', 'تَلْبَسُ فُسْتَانًا جَدِيدًا.', 'فُسْتَانًا'],
  ['a plural ending', 'عِشْرُون', 'أَعُدُّ إِلَى عِشْرِينَ.', 'عِشْرِينَ'],
  ['an article of its own', 'الِاثْنَيْن', 'أَسْبَحُ يَوْمَ الِاثْنَيْنِ.', 'الِاثْنَيْنِ'],
  ['a second word', 'فُرْشَاةُ أَسْنَان', 'هَٰذِهِ فُرْشَاةُ الْأَسْنَانِ.', 'فُرْشَاةُ الْأَسْنَانِ'],
  ['a look-alike before it', 'بَرَد', 'فِي الْبَرْدِ يَسْقُطُ الْبَرَدُ.', 'الْبَرَدُ'],
])('a word is found with %s', (_, word, sentence, expected) => {
  expect(lit(word, sentence)).toBe(expected.normalize('NFC'));
});

test.each([
  ['other vowels', 'رَجُل', 'هَٰذِهِ رِجْلُ الطَّاوِلَةِ.'],
  ['a longer word', 'عَمّ', 'جَاءَتْ عَمَّتِي الْيَوْمَ.'],
  ['the end of a word', 'مَاء', 'السَّمَاءُ زَرْقَاءُ صَافِيَةٌ.'],
  ['half a phrase', 'فُرْشَاةُ أَسْنَان', 'هَٰذِهِ فُرْشَاةُ رَسْمٍ.'],
  ['no word', '', 'هَٰذَا قَلَمٌ جَدِيدٌ.'],
])('%s is no match', (_, word, sentence) => {
  expect(lit(word, sentence)).toBeUndefined();
});
