import { TATWEEL, stripMarks } from '../../../src/arabic/marks';
import type { PickQuestion } from '../../../src/contracts/exercise';
import type { Visual } from '../../../src/contracts/visual';
import { areBlurred, firstIsRight, type Context } from './context';
import { fail } from './faults';
import type { Lexicon } from './lexicon';
import { parseWord, type Word } from './notation';
import type { MatchingDrill } from './schema';

/** A question's visuals, the right one first. */
type Asking = Pick<PickQuestion, 'subject'> & { visuals: Visual[] };

function named(lexicon: Lexicon, label: string): Visual {
  return { label, sayAr: lexicon.say(label) };
}

function pictured(lexicon: Lexicon, word: Word): Visual {
  const picture = lexicon.pictureOf(word);
  return picture.image ? { sayAr: lexicon.say(word.text), ...picture } : fail(`${word.text} has no picture`);
}

function numberOf(lexicon: Lexicon, { text }: Word): number {
  return lexicon.cardOf(text).item.number ?? fail(`${text} is not a number`);
}

function digit(lexicon: Lexicon, word: Word): Visual {
  return { number: numberOf(lexicon, word), sayAr: word.text };
}

function shared(lexicon: Lexicon, row: Word[]): Asking {
  const spellings = row.map(({ text }) => stripMarks(text));
  const letters = [...new Set(spellings.join(''))];
  const holders = (letter: string): number => spellings.filter((spelling) => spelling.includes(letter)).length;
  const common = letters.filter((letter) => holders(letter) === row.length);
  if (common.length !== 1) fail(`the words must share exactly one letter, and they share ${common.length}`);
  const others = letters.filter((letter) => letter !== common[0] && !'اأة'.includes(letter));
  const texts = row.map(({ text }) => text);
  return {
    subject: { label: texts.join('  '), sayAr: lexicon.say(texts.join('، ')) },
    visuals: [common[0], others[0], others[others.length - 1]].map((letter) => named(lexicon, letter)),
  };
}

function twin(lexicon: Lexicon, row: Word[]): Asking {
  const [letter, ...others] = row.map(({ text }) => text.replaceAll(TATWEEL, ''));
  if (others.includes(letter)) fail('two of the forms belong to the same letter');
  return { subject: named(lexicon, letter), visuals: row.map(({ text }) => named(lexicon, text)) };
}

function picture(lexicon: Lexicon, row: Word[], isRiddle: boolean): Asking {
  const [key, ...others] = row.map(({ text }) => lexicon.cardOf(text).item);
  const alike = others.find((other) => key.alike?.includes(other.id) || other.alike?.includes(key.id));
  if (alike) fail(`a child could fairly pick ${alike.wordAr} too`);
  const visuals = row.map((word) => pictured(lexicon, word));
  return isRiddle ? { visuals } : { subject: { sayAr: key.wordAr }, visuals };
}

function asking(lexicon: Lexicon, { drill, promptAr }: MatchingDrill, row: Word[]): Asking {
  const [first, ...rest] = row;
  switch (drill) {
    case 'match':
      return {
        subject: { sayAr: lexicon.say(first.text), ...lexicon.pictureOf(first) },
        visuals: row.map(({ text }) => named(lexicon, text)),
      };
    case 'initial':
      return {
        subject: pictured(lexicon, first),
        visuals: [first.text[0], ...rest.map(({ text }) => text)].map((letter) => named(lexicon, letter)),
      };
    case 'count':
      return {
        subject: { image: pictured(lexicon, first).image, count: numberOf(lexicon, first) },
        visuals: row.map((word) => digit(lexicon, word)),
      };
    case 'digit':
      return { subject: { sayAr: first.text }, visuals: row.map((word) => digit(lexicon, word)) };
    case 'pair':
      return { subject: pictured(lexicon, first), visuals: rest.map((word) => pictured(lexicon, word)) };
    case 'picture':
      return picture(lexicon, row, promptAr !== undefined);
    case 'shared':
      return shared(lexicon, row);
    case 'twin':
      return twin(lexicon, row);
  }
}

/** Where the ear decides, a wrong choice that the voice blurs with the right one is left out. */
function audibleRow(context: Context, { drill, promptAr }: MatchingDrill, row: Word[]): Word[] {
  const isByEar = ['match', 'initial', 'digit'].includes(drill) || (drill === 'picture' && !promptAr);
  if (!isByEar) return row;
  const heard = row.map(({ text }) => (drill === 'initial' ? text[0] : context.lexicon.say(text)));
  return row.filter((_, at) => !areBlurred(context, heard[0], heard[at]));
}

/** Whether the first word has a picture that fits none of the others. */
function pictureDecides(lexicon: Lexicon, row: Word[]): boolean {
  const [right, ...others] = row.map(lexicon.pictureOf);
  return (
    right.image !== undefined && !others.some(({ image, count }) => image === right.image && count === right.count)
  );
}

export function matchingQuestion(context: Context, drill: MatchingDrill, entries: string[]): PickQuestion {
  const { lexicon, prompts } = context;
  const row = audibleRow(context, drill, entries.map(parseWord));
  const { visuals, ...about } = asking(lexicon, drill, row);
  const isCaption = drill.drill === 'match' && pictureDecides(lexicon, row);
  return {
    type: isCaption || drill.drill === 'pair' ? 'drag-to-target' : 'choose-one',
    promptAr: drill.promptAr ?? (isCaption ? prompts.captionAr : prompts[`${drill.drill}Ar`]),
    ...about,
    ...firstIsRight(visuals),
  };
}
