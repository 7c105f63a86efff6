import { withoutJoins } from '../../../src/arabic/joining';
import { PATH, canRead } from '../../../src/content/letterPath';
import { TOPICS, itemById } from '../../../src/content/topics';
import { LETTERS, isLetterId } from '../../../src/contracts/letter';
import { stretchBlend, wordBlend } from '../../../src/rules/letters/blends';
import { stopsToDecode } from '../../../src/rules/letters/decoding';
import { learnerAfter } from '../../support/letters';

const ITEM_IDS = TOPICS.flatMap(({ itemIds }) => itemIds);

describe('decoding', () => {
  it.each([
    ['دَم', 'daal meem'],
    ['بَاب', 'baa long-vowels'],
    ['لَامَا', 'laam meem long-vowels'],
    ['فِيل', 'faa laam long-vowels'],
    ['نُور', 'noon raa long-vowels'],
    ['وَلَد', 'waaw laam daal'],
    ['مَوْز', 'meem waaw zaay sukun'],
    ['دَلْو', 'daal laam waaw sukun'],
    ['بَيْت', 'baa yaa taa sukun'],
    ['شَاي', 'sheen long-vowels yaa'],
    ['بُنِّيّ', 'baa noon yaa shadda sukun'],
    ['أَسَد', 'alif seen daal'],
    ['إِبْرَة', 'alif baa raa sukun taa-marbuta'],
    ['آب', 'alif long-vowels baa'],
    ['مَاء', 'meem long-vowels hamza'],
    ['بِئْر', 'baa raa hamza sukun'],
  ])('%s needs each of %s, and no more', (word, needs) => {
    const stops = PATH.stops.filter(({ teaches = '' }) => needs.split(' ').includes(teaches));
    expect(stopsToDecode(word, stops)).toBe(stops.length);
    for (const without of stops)
      expect(
        stopsToDecode(
          word,
          stops.filter((stop) => stop !== without),
        ),
      ).toBe(Infinity);
  });

  it.each(['الْقَمَر', 'شُكْرًا', 'حَلْوَى', 'هَٰذَا', 'اِبْن', 'كُرَةُ قَدَم'])('%s is beyond the path', (word) => {
    expect(stopsToDecode(word, PATH.stops)).toBe(Infinity);
  });

  it('calls a word readable, after each stop, only if striking out what was taught leaves nothing', () => {
    const signs = { alif: 'أإآ', sukun: '\u0652', shadda: '\u0651', 'taa-marbuta': 'ة', hamza: 'ءؤئ' };
    const long = /(?<=\u064E\u0651?)ا|(?<=\u064F\u0651?)و(?!\p{M})|(?<=\u0650\u0651?)ي(?!\p{M})/gu;
    for (let passed = 0; passed <= PATH.stops.length; passed++) {
      const taught = PATH.stops.slice(0, passed).map(({ teaches = '' }) => teaches);
      const known = taught.map((each) => signs[each as keyof typeof signs] ?? (isLetterId(each) ? LETTERS[each] : ''));
      const marks = new RegExp(`[\u064E-\u0650${known.join('')}]`, 'g');
      const learner = learnerAfter(passed);
      const words = ITEM_IDS.filter((id) => canRead(id, learner)).map((id) => itemById(id).wordAr);
      const untaught = (word: string) =>
        (taught.includes('long-vowels') ? word.replace(long, '') : word).replace(marks, '');
      expect(words.filter(untaught)).toEqual([]);
    }
  });

  it('ends with 700 pictured words in print, and none that a picture does not tell apart', () => {
    const reader = learnerAfter(PATH.stops.length);
    expect(ITEM_IDS.filter((id) => canRead(id, reader)).length).toBeGreaterThanOrEqual(700);
    const unpictured = TOPICS.filter(({ id, showWords }) => showWords || id === 'alphabet');
    expect(unpictured.flatMap(({ itemIds }) => itemIds).filter((id) => canRead(id, reader))).toEqual([]);
  });

  it('takes nothing as taught beyond a stop that was never passed', () => {
    const { baa, ...path } = learnerAfter(PATH.stops.length).path;
    expect([canRead('door', { path }), canRead('door', { path: { ...path, baa } })]).toEqual([false, true]);
  });
});

describe('blending', () => {
  it('joins the pieces of every word into exactly that word', () => {
    const blends = PATH.words.filter((word) => word.blends).map(({ id }) => wordBlend(itemById(id)));
    const joined = blends.map(({ pieces }) => withoutJoins(pieces.map((piece) => piece.joined).join('')));
    expect(joined).toEqual(blends.map(({ wholeAr }) => wholeAr));
    expect(joined).not.toContain('زُبْدَة');
  });

  it('writes a doubled letter on both tiles, and once in the word', () => {
    const { pieces } = wordBlend(itemById('cat'));
    expect(pieces.map(({ alone, joined }) => `${alone} ${joined}`)).toEqual(['قِطْ قِـ', 'طَة ـطَّة']);
  });

  it.each([
    ['baa', 'uu', 'بُـ ـو بُو'],
    ['daal', 'ii', 'دِ ي دِي'],
    ['laam', 'aa', 'لَـ ـا لَا'],
    ['alif', 'aa', 'أَ ا آ'],
  ] as const)('stretches %s with %s', (letterId, vowel, shown) => {
    const { pieces, wholeAr } = stretchBlend(PATH, letterId, vowel);
    expect([...pieces.map(({ joined }) => joined), wholeAr].join(' ')).toBe(shown);
  });
});
