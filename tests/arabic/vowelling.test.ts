import { vowellingProblems } from '../../src/arabic/vowelling';

const problems = (text) => vowellingProblems(text.normalize('NFC'));

test.each(
  `مَكْتَب|دُبّ|بَاب|فِيل|نُور|بَيْت|مَوْز|الْقَمَر|الشَّمْس|اللَّيْل|اِثْنَان|الِاثْنَيْن|مُسْتَشْفَى|مِرْآة|هَٰذَا|هَٰؤُلَاءِ|شُكْرًا|كَتَبُوا|رَمَوْا
  |عَمْرو|أُولَٰئِكَ|مَانْجُو|شَاي|فُرْشَاةُ أَسْنَان|بِالْقَلَمِ|لِلشَّمْسِ|لِلْبَيْتِ|وَالِد|وَاسْمٌ|اِلْتَقَطَ|الَّذِي|فَتًى|بَ|بُنِّيّ
  |أَنْوِي الْوُضُوءَ وَأُسَمِّي اللَّهَ.|مَا اسْمُ هَٰذَا الْحَرْفِ؟|رَائِع! اِسْمِي سَامِي.`
    .split('|')
    .map((text) => text.trim()),
)('%s is fully vowelled', (text) => {
  expect(problems(text)).toEqual([]);
});

test.each([
  ['مَكتَب', 'no vowel or sukun'],
  ['باب', 'fatha before it'],
  ['فِيْل', 'long vowel is bare'],
  ['بَيت', 'diphthong'],
  ['القَمَر', 'moon lam'],
  ['الْشَمْس', 'sun lam'],
  ['الشَمْس', 'sun lam'],
  ['اثْنَان', 'helper vowel'],
  ['اَرْنَب', 'hamza'],
  ['هَٰذَا اِبْنِي', 'only at the start'],
  ['مُسْتَشْفى', 'alif maqsura'],
  ['مُسْتَشْفَي', 'diphthong'],
  ['شُكْراً', 'before the alif'],
  ['بْرُوكْلِي', 'cannot open'],
  ['كَٰتِب', 'dagger alif'],
  ['فُرْشَاة أَسْنَان', 'no vowel or sukun'],
  ['تُفَّاحِة', 'taa marbuta'],
  ['إَبْرَة', 'kasra'],
  ['قَُلَم', 'more than one'],
  ['ب', 'no vowel or sukun'],
  ['کِتَاب', 'U+06A9'],
  ['قَـلَم', 'U+0640'],
  ['\u064Eقَلَم', 'no letter'],
])('%s is refused: %s', (text, cause) => {
  expect(problems(text).join('\n')).toContain(cause);
});
