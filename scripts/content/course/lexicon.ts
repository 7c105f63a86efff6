import { TATWEEL, stripMarks } from '../../../src/arabic/marks';
import { soundsOf } from '../../../src/arabic/sounds';
import type { Visual } from '../../../src/contracts/visual';
import type { Item, Topic } from '../../../src/contracts/topic';
import { cardsOf, wordKey } from '../vocabulary';
import { fail } from './faults';
import type { Word } from './notation';
import type { Glossary, Hear } from './schema';

type Card = ReturnType<typeof cardsOf>[number];

/** What the course borrows from the vocabulary, so that no word's picture or name is typed twice. */
export interface Lexicon {
  cardOf(text: string): Card;
  /** The id of the card with exactly this word or number. */
  wordIdOf(word: string | number): string | undefined;
  letterIdOf(glyph: string): string | undefined;
  /** What is spoken for a text: a word itself, or the name of a letter or sign. */
  say(text: string, hear?: Hear): string;
  pictureOf(word: Word): Pick<Visual, 'image' | 'count'>;
  /** The other vocabulary word that a wrong spelling of this word happens to spell. */
  rivalOf(word: Word, misspelt: string): string | undefined;
}

/** A noun without its particle, article and case ending. A last fatha stays, since ذَهَبَ is not ذَهَب. */
function headword(text: string): string {
  const noun = text.replace(/^(?:بِ|كَ|وَ|فَ|لِ)ا?(?=لْ|ل.\p{M}\u0651)/u, 'ا').replace(/\u064B(\u0651?)ا$/, '\u064C$1');
  return /^ال|[\u064B-\u064D\u064F]\u0651?$/.test(noun) ? wordKey(noun) : noun;
}

/** A number's picture is only the thing that it counts, and the scene for لَا or فِي means nothing off its card. */
function lendsPicture({ number, isSentence, motion }: Item): boolean {
  return number === undefined && !isSentence && !motion;
}

function heard(text: string, hear: Hear): string {
  // A word before punctuation is said in pause, so the first of the two has no ending and the second has.
  if (hear === 'twice') return `${text}، ${text}`;
  return hear === 'after-wa' ? `${text}، وَ${text.replace(/^ا\p{M}/u, 'ا')}.` : text;
}

export function createLexicon(topics: Topic[], glossary: Glossary): Lexicon {
  const all = cardsOf(topics);
  const letters = all.flatMap(({ item }) => (item.letter ? { ...item, ...item.letter } : []));
  const cards = new Map(all.filter(({ item }) => !item.letter).map((card) => [card.item.wordAr, card]));
  const names = new Map([
    ...letters.map(({ glyph, wordAr }) => [glyph, wordAr] as const),
    ...glossary.signs.map(({ sign, nameAr }) => [sign, nameAr] as const),
  ]);
  const pictures = new Map([
    ...letters.map(({ exampleAr, image }) => [exampleAr, image] as const),
    ...[...cards].flatMap(([wordAr, { item }]) => (lendsPicture(item) ? [[wordAr, item.image] as const] : [])),
    ...glossary.pictures.map(({ wordAr, image }) => [wordAr, image] as const),
  ]);
  const spellings = [...cards.keys()].sort().map((wordAr) => ({ wordAr, bare: stripMarks(wordAr) }));
  const nameOf = (sign: string): string | undefined => names.get(sign) ?? names.get(sign.replaceAll(TATWEEL, ''));

  return {
    cardOf: (text) => cards.get(text) ?? fail(`${text} is not in the vocabulary`),
    wordIdOf: (word) => [...cards.values()].find(({ item }) => [item.wordAr, item.number].includes(word))?.item.id,
    letterIdOf: (glyph) => letters.find((letter) => letter.glyph === glyph)?.id,
    say(text, hear) {
      const signs = text.split(' ').map(nameOf);
      const spoken = signs.every(Boolean) ? signs.join('، ') : heard(text, hear);
      soundsOf(spoken); // Throws, with the cause, unless the text is fully vowelled.
      return spoken;
    },
    pictureOf({ text, picture, count }) {
      if (!picture) return { image: pictures.get(text) ?? pictures.get(headword(text)) };
      const image = picture.includes('/') ? picture : pictures.get(picture);
      return { image: image ?? fail(`${picture} has no picture to borrow`), count };
    },
    rivalOf({ text, picture }, misspelt) {
      const letters = stripMarks(misspelt);
      const differsInMarks = letters === stripMarks(text);
      return spellings
        .filter(({ wordAr, bare }) => (differsInMarks ? wordAr === misspelt : bare === letters))
        .find(({ wordAr }) => wordAr !== picture && wordAr !== headword(text))?.wordAr;
    },
  };
}
