import { piecesOf } from '../../arabic/rude';
import type { ArrangeQuestion, PickQuestion } from '../../contracts/exercise';
import { LONG_VOWELS, SHORT_VOWELS } from '../../contracts/letterPath';
import { faceOf } from '../cards';
import { soundAlike } from '../confusedSounds';
import { areAlike } from '../quiz';
import { shuffled } from '../random';
import { rudeTextIn } from '../rudeQuestion';
import { firstLetterOf } from './decoding';
import { OPTIONS, choicesFor, oneOf, type PathContext } from './source';

const FAMILIAR_WORDS = 8;

/** A written word that is said only after the answer, and four pictures. Its first letter never settles it. */
export function readQuestion({ source, random }: PathContext, itemId: string): PickQuestion {
  const item = source.itemOf(itemId);
  const topic = source.topicItemsOf(itemId);
  const opensAlike = (text: string): boolean => firstLetterOf(text) === firstLetterOf(item.wordAr);
  const neighbours = shuffled(topic, random).filter((other) => !areAlike(item, other));
  const rivals = neighbours.filter(({ wordAr }) => opensAlike(wordAr)).slice(0, OPTIONS - 2);
  if (!rivals.length) {
    const strangers = source.words.filter(
      ({ id, text, plain }) => plain && opensAlike(text) && !topic.some((other) => other.id === id),
    );
    if (strangers.length) rivals.push(source.itemOf(oneOf(strangers.slice(0, FAMILIAR_WORDS), random).id));
  }
  return {
    type: 'choose-one',
    promptAr: source.prompts.read,
    subject: { label: item.wordAr },
    solvedAr: item.wordAr,
    options: choicesFor(item, [...rivals, ...neighbours], areAlike).map((shown) => ({
      id: shown.id,
      itemId: shown.id,
      ...faceOf(shown),
    })),
    answer: itemId,
    tests: { itemId, skill: 'read' },
  };
}

/** Hear a word and build it from its syllables and one spare. The tiles speak, so it proves no skill. */
export function buildQuestion({ source, random }: PathContext, itemId: string): ArrangeQuestion {
  const item = source.itemOf(itemId);
  const tiles = piecesOf(item.wordAr).map(({ written, spoken }, at) => ({
    id: String(at),
    label: written,
    sayAr: spoken,
  }));
  const question: ArrangeQuestion = {
    type: 'build-word',
    promptAr: source.prompts.build,
    subject: faceOf(item),
    options: tiles,
    answer: tiles.map(({ id }) => id),
  };
  const { syllables } = source.letters[firstLetterOf(item.wordAr) ?? 'alif'];
  const opensLong = LONG_VOWELS.some((vowel) => syllables[vowel].sayAr === tiles[0].label);
  const withSpare = shuffled(opensLong ? LONG_VOWELS : SHORT_VOWELS, random)
    .map((vowel) => syllables[vowel].sayAr)
    .filter((spare) =>
      tiles.every(({ label, sayAr }) => !label.startsWith(spare) && !soundAlike(sayAr, spare, source.confusedSounds)),
    )
    .map((spare) => ({ ...question, options: [...tiles, { id: 'spare', label: spare, sayAr: spare }] }));
  return withSpare.find((each) => !rudeTextIn(each)) ?? question;
}
