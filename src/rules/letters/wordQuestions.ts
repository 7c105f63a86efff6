import { stripMarks } from '../../arabic/marks';
import { piecesOf } from '../../arabic/rude';
import type { ArrangeQuestion, PickQuestion } from '../../contracts/exercise';
import { LONG_VOWELS, SHORT_VOWELS } from '../../contracts/letterPath';
import type { Item } from '../../contracts/topic';
import { visualOf } from '../cards';
import { soundAlike } from '../confusedSounds';
import { byEar, recordOf } from '../memory';
import { OPTIONS, areAlike } from '../quiz';
import { oneOf, shuffled, withHeadShuffled } from '../random';
import { rudeTextIn } from '../rudeQuestion';
import { firstLetterOf } from './decoding';
import type { PathContext } from './source';

const FAMILIAR_WORDS = 8;

/** The first two firm consonants, which words as close as وَرْدَة and وَرْدِيّ share. */
function stemOf(word: string): string {
  return (
    word[0] +
    stripMarks(word.slice(1))
      .replace(/[اويءأؤئة]/g, '')
      .slice(0, 1)
  );
}

/** A familiar thing with the same first letter, from a topic and a stem so far off that its picture can't be right. */
function strangerFor({ source, random }: PathContext, { id, wordAr }: Item): Item[] {
  const strangers = source.words.filter(
    (other) =>
      other.plain &&
      firstLetterOf(other.text) === firstLetterOf(wordAr) &&
      stemOf(other.text) !== stemOf(wordAr) &&
      source.topicOf(other.id)?.group !== source.topicOf(id)?.group,
  );
  return strangers.length ? [source.itemOf(oneOf(strangers.slice(0, FAMILIAR_WORDS), random).id)] : [];
}

/** A written word that is said only after the answer, and four pictures. Its first letter never settles it. */
export function readQuestion(context: PathContext, itemId: string): PickQuestion {
  const { source, learner, random } = context;
  const item = source.itemOf(itemId);
  const topic = source.topicOf(itemId)?.itemIds ?? [];
  // Among pictures that she has never seen, the one that she knows would be right without reading.
  const met = topic.filter((id) => recordOf(learner.memory, byEar(id)));
  const neighbours = [...new Set([...shuffled(met, random), ...withHeadShuffled(topic, FAMILIAR_WORDS, random)])]
    .map(source.itemOf)
    .filter((other) => !areAlike(item, other));
  const rival = neighbours.find(({ wordAr }) => firstLetterOf(wordAr) === firstLetterOf(item.wordAr));
  const rivals = rival ? [rival] : strangerFor(context, item);
  return {
    type: 'choose-one',
    promptAr: source.prompts.read,
    subject: { label: item.wordAr },
    solvedAr: item.wordAr,
    options: [...new Set([item, ...rivals, ...neighbours])].slice(0, OPTIONS).map((shown) => ({
      id: shown.id,
      itemId: shown.id,
      ...visualOf(shown),
    })),
    answer: itemId,
    tests: { itemId, skill: 'read' },
  };
}

/** Hear a word and build it from its syllables and one spare. It is spelling, and so is not recorded as reading. */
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
    subject: visualOf(item),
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
