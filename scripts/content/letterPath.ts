import * as v from 'valibot';
import { DAMMA, FATHA, KASRA } from '../../src/arabic/marks';
import { piecesOf, rudeWordFrom } from '../../src/arabic/rude';
import { vowellingProblems } from '../../src/arabic/vowelling';
import { slugSchema, textSchema } from '../../src/contracts/fields';
import type { Lesson } from '../../src/contracts/lesson';
import { LETTERS, LETTER_IDS, type LetterId } from '../../src/contracts/letter';
import { VOWELS, type Vowel } from '../../src/contracts/letterPath';
import { SIGNS, type Primer, type PrimerLetter, type PrimerWord } from '../../src/contracts/primer';
import type { Item, Topic } from '../../src/contracts/topic';
import { soundAlike, type ConfusedSounds } from '../../src/rules/confusedSounds';
import { firstLetterOf, stopsToDecode } from '../../src/rules/letters/decoding';
import { placesOf } from '../../src/rules/letters/shapeQuestions';
import { taughtBy } from '../../src/rules/letters/standing';
import { readContent } from './read';
import { whileClean } from './report';

const FILE = 'content/letter-path.json';
const MOST_SYLLABLES = 4;
const TAUGHT = [...LETTER_IDS, ...SIGNS];
const SPELLING: Record<Vowel, string> = {
  a: FATHA,
  i: KASRA,
  u: DAMMA,
  aa: `${FATHA}ا`,
  ii: `${KASRA}ي`,
  uu: `${DAMMA}و`,
};

const pathSchema = v.strictObject({
  stops: v.array(
    v.strictObject({
      id: slugSchema,
      teaches: v.optional(v.picklist(TAUGHT, `write a letter's id, or one of ${SIGNS.join(', ')}`)),
      lessonId: v.optional(slugSchema),
    }),
  ),
  lookAlikes: v.array(v.pipe(v.string(), v.regex(/^[ا-ي]( [ا-ي])+$/, 'write bare letters with spaces between them'))),
  nurseryWords: v.array(v.strictObject({ id: slugSchema, wordAr: textSchema, pictureOf: slugSchema })),
  plainTopics: v.array(slugSchema),
  neverInPieces: v.array(slugSchema),
});

export type PathFile = v.InferOutput<typeof pathSchema>;

const NO_PATH: PathFile = { stops: [], lookAlikes: [], nurseryWords: [], plainTopics: [], neverInPieces: [] };

/** The content that the path draws on. */
interface Bank {
  topics: Topic[];
  lessons: Lesson[];
  confusedSounds: ConfusedSounds;
}

function letterOf({ lookAlikes }: PathFile, id: LetterId, card: Item | undefined): PrimerLetter {
  const glyph = card?.letter?.glyph ?? LETTERS[id];
  const syllable = (vowel: Vowel): string =>
    (glyph + SPELLING[vowel]).replace(`أ${KASRA}`, `إ${KASRA}`).replace(`أ${FATHA}ا`, 'آ');
  const rows = lookAlikes.filter((row) => row.includes(LETTERS[id])).join();
  return {
    glyph,
    nameAr: card?.wordAr ?? '',
    syllables: Object.fromEntries(
      VOWELS.map((vowel) => [vowel, { sayAr: syllable(vowel) }]),
    ) as PrimerLetter['syllables'],
    lookAlikes: LETTER_IDS.filter((other) => other !== id && rows.includes(LETTERS[other])),
  };
}

function puzzlesOf(text: string, confusedSounds: ConfusedSounds): Pick<PrimerWord, 'blends' | 'builds'> {
  const pieces = piecesOf(text);
  if (pieces.length < 2 || pieces.length > MOST_SYLLABLES) return {};
  const tiles = pieces.map(({ written }) => written);
  const blurred = pieces.some((a) => pieces.some((b) => soundAlike(a.spoken, b.spoken, confusedSounds)));
  // A doubled letter is written on two tiles, which side by side would misspell the word.
  return tiles.join('') === text && !blurred && !rudeWordFrom(tiles)
    ? { blends: true, builds: true }
    : { blends: true };
}

export function compilePath(file: PathFile, { topics, confusedSounds }: Bank, wordOrder: string[][]): Primer {
  const cards = new Map(topics.flatMap((topic) => topic.items.map((item) => [item.id, { item, topic }] as const)));
  const wordOf = (id: string, text: string, isPlain: boolean): PrimerWord[] => {
    const stops = stopsToDecode(text, file.stops);
    // Wrong marks are reported with their card, and can't be cut into syllables.
    if (stops > file.stops.length || vowellingProblems(text).length) return [];
    if (file.neverInPieces.includes(id)) return [{ id, text, stops }];
    return [{ id, text, stops, ...(isPlain && { plain: true }), ...puzzlesOf(text, confusedSounds) }];
  };
  return {
    stops: file.stops,
    letters: Object.fromEntries(
      LETTER_IDS.map((id) => [id, letterOf(file, id, cards.get(id)?.item)]),
    ) as Primer['letters'],
    words: wordOrder
      .flat()
      .flatMap((id) => cards.get(id) ?? [])
      .filter(({ topic }) => !topic.showWords)
      .flatMap(({ item, topic }) => wordOf(item.id, item.wordAr, file.plainTopics.includes(topic.id))),
    nurseryWords: file.nurseryWords.flatMap(({ id, wordAr, pictureOf }) => {
      const image = cards.get(pictureOf)?.item.image;
      return image ? wordOf(id, wordAr, false).map((word) => ({ ...word, wordAr, image })) : [];
    }),
  };
}

export function pathProblems(file: PathFile, { topics, lessons }: Bank, { words }: Primer): string[] {
  const items = topics.flatMap((topic) => topic.items);
  const strays = (field: string, ids: (string | undefined)[], known: { id: string }[]): string[] =>
    ids.flatMap((id) => (id && !known.some((each) => each.id === id) ? `${field}: there is no "${id}"` : []));
  const taught = taughtBy(file.stops);
  const letterCards = items.filter(({ letter }) => letter).map(({ id }) => id);
  const firstStops = file.stops.slice(
    0,
    file.stops.findIndex(({ teaches }) => teaches === 'long-vowels'),
  );
  const problems = [
    ...file.stops.flatMap(({ id, teaches, lessonId }, at) => [
      ...(file.stops.findIndex((other) => other.id === id) < at ? [`stops > ${id}: the id is used twice`] : []),
      ...(teaches && !lessonId ? [`stops > ${id}: a stop that teaches needs a lessonId`] : []),
      ...strays(`stops > ${id} > lessonId`, [lessonId], lessons),
    ]),
    ...TAUGHT.filter((each) => taught.filter((other) => other === each).length !== 1).map(
      (each) => `stops: exactly one stop must teach "${each}"`,
    ),
    ...(firstStops.length >= 3 && firstStops.every(({ teaches }) => LETTER_IDS.some((id) => id === teaches))
      ? []
      : ['stops: the path must open with three letters or more, and then the long vowels']),
    ...strays(
      'nurseryWords > pictureOf',
      file.nurseryWords.map(({ pictureOf }) => pictureOf),
      items,
    ),
    ...strays('plainTopics', file.plainTopics, topics),
    ...strays('neverInPieces', file.neverInPieces, items),
    ...LETTER_IDS.filter(
      (id) => !placesOf(words, id).length || !words.some(({ plain, text }) => plain && firstLetterOf(text) === id),
    ).map(
      (id) => `plainTopics: they need a word that starts with ${LETTERS[id]}, and a short one in which it is joined`,
    ),
  ].map((problem) => `${FILE}: ${problem}`);
  if (letterCards.join() === LETTER_IDS.join()) return problems;
  return [...problems, `content/topics/alphabet.json: items: the ids must be ${LETTER_IDS.join(', ')}, in that order`];
}

export function loadPrimer(bank: Bank, wordOrder: string[][], problems: string[]): Primer {
  const file = readContent(FILE, pathSchema, problems) ?? NO_PATH;
  const primer = compilePath(file, bank, wordOrder);
  whileClean(problems).push(...pathProblems(file, bank, primer));
  return primer;
}
