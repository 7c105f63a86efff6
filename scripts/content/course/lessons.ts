import { formsOf, joins } from '../../../src/arabic/letters';
import { DAMMA, FATHA, KASRA, TATWEEL, lettersOf, stripMarks } from '../../../src/arabic/marks';
import { isRude } from '../../../src/arabic/rude';
import type { Visual } from '../../../src/contracts/visual';
import type { Lesson, Slide } from '../../../src/contracts/lesson';
import { LETTERS, isLetterId } from '../../../src/contracts/letter';
import type { Item } from '../../../src/contracts/topic';
import { fail, inPart } from './faults';
import type { Lexicon } from './lexicon';
import { keepLamAlifWhole, parseWord, writtenSyllables } from './notation';
import type { LettersSource, LevelSource, SlideSource } from './schema';

/** A lesson before it has its place in a list. */
export type LessonBody = Omit<Lesson, 'kind' | 'level' | 'order'>;

/** `@picture` is a picture, and anything else is shown large as it is. */
export function coverOf(lexicon: Lexicon, entry: string): Visual {
  const word = parseWord(entry);
  return word.text ? { label: word.text } : { image: lexicon.pictureOf(word).image };
}

function exampleOf(lexicon: Lexicon, entry: string, { split, hear }: Partial<SlideSource> = {}): Visual {
  const word = parseWord(entry);
  const { text, before, focus } = word;
  keepLamAlifWhole(word);
  const rude = [text, focus].find(isRude);
  if (rude) fail(`${rude} is rude alone`);
  return {
    label: split ? writtenSyllables(text).join(' / ') : text,
    lit: focus && !split ? [before.length, before.length + focus.length] : undefined,
    sayAr: lexicon.say(text, hear),
    ...lexicon.pictureOf(word),
  };
}

export function ruleLesson(lexicon: Lexicon, source: LevelSource[number]): LessonBody {
  const slides = source.slides.map((slide): Slide => ({
    textAr: slide.textAr,
    letterForms: slide.forms ? formsOf(slide.forms) : undefined,
    examples: slide.examples?.map((entry) => inPart(entry, () => exampleOf(lexicon, entry, slide))),
  }));
  const { id, titleAr, cover, practice } = source;
  return { id, titleAr, cover: coverOf(lexicon, cover), slides, exerciseIds: practice?.exerciseIds ?? [] };
}

const LONG_VOWEL_LIT = /\u064F\u0651?\[و\]|\u0650\u0651?\[ي\]/;

function placeOf(entry: string): string {
  const { before, focus, after } = parseWord(entry);
  return `${stripMarks(focus)} ${before ? (after ? 'middle' : 'end') : 'start'}`;
}

/** The name, sound and first example come from the letter's card in the alphabet topic. */
export function letterLesson(
  lexicon: Lexicon,
  template: LettersSource['template'],
  source: LettersSource['letters'][number],
  card: Item | undefined,
): LessonBody {
  const { glyph, soundAr, exampleAr } = card?.letter ?? fail('the alphabet topic has no letter with this id');
  const letterId = isLetterId(source.id) ? source.id : fail('it is not the id of a letter');
  const letter = LETTERS[letterId];
  for (const place of ['middle', 'end'] as const) {
    if (placeOf(source[place]) !== `${letter} ${place}`) fail(`${place}: the brackets must hold ${letter} there`);
    if (LONG_VOWEL_LIT.test(source[place])) fail(`${place}: there the letter is a long vowel, without its own sound`);
  }
  const [first] = lettersOf(exampleAr);
  const start = `[${exampleAr.slice(0, first.end)}]${exampleAr.slice(first.end)} @${card?.image}`;
  const vowelled = [FATHA, KASRA, DAMMA].map((vowel) => (glyph + vowel).replace(`أ${KASRA}`, `إ${KASRA}`));
  const slide = (textAr: string, entries: string[]): Slide => ({
    textAr,
    examples: entries.map((entry) => exampleOf(lexicon, entry)),
  });
  return {
    id: `letter-${source.id}`,
    titleAr: source.titleAr,
    cover: { label: glyph },
    letterId,
    slides: [
      slide(template.nameAr, [glyph, soundAr, start]),
      ...(source.noteAr ? [slide(source.noteAr, [start])] : []),
      { textAr: template.formsAr, letterForms: formsOf(letter) },
      ...(joins(letter, TATWEEL) ? [] : [slide(template.nonJoinerAr, [source.middle])]),
      slide(template.placesAr, [start, source.middle, source.end]),
      slide(template.vowelsAr, vowelled),
    ],
    exerciseIds: [],
  };
}
