import { formInGap } from '../../arabic/joining';
import { joins } from '../../arabic/letters';
import { TATWEEL, lettersOf, stripMarks } from '../../arabic/marks';
import { isRude } from '../../arabic/rude';
import type { GapQuestion, Option, PickQuestion } from '../../contracts/exercise';
import { LETTERS, type LetterId } from '../../contracts/letter';
import type { PrimerWord } from '../../contracts/primer';
import { visualOf } from '../cards';
import { oneOf } from '../random';
import { choicesByEar, rivalsOf } from './choices';
import { isLongVowel } from './decoding';
import type { PathContext } from './source';

const FAMILIAR_WORDS = 12;
const LONGEST_WORD = 5;
const WORDS_TO_SEARCH = 3;
/** Signs in which a child could fairly see the letter. */
const SAME_SHAPE: Partial<Record<LetterId, string>> = { alif: 'أإآ', taa: 'ة', haa: 'ة', waaw: 'ؤ', yaa: 'ئ' };

/** A word cut around one of its letters. */
interface Place {
  word: PrimerWord;
  before: string;
  marks: string;
  after: string;
}

/** Where a letter is joined to a neighbour and has its own sound, which for alif is the long a. لا is never cut. */
function joinedPlaces(word: PrimerWord, letterId: LetterId): Place[] {
  const letters = lettersOf(word.text);
  return letters.flatMap((each, at) => {
    const [previous, next] = [letters[at - 1], letters[at + 1]];
    const around = [previous?.letter, each.letter, next?.letter];
    if (each.letter !== LETTERS[letterId] || letters.length > LONGEST_WORD || /ل[اأإآ]/.test(around.join('')))
      return [];
    if (!joins(around[0], around[1]) && !joins(around[1], around[2])) return [];
    if (letterId !== 'alif' && isLongVowel(each, previous)) return [];
    const [before, after] = [word.text.slice(0, each.start), word.text.slice(each.end)];
    return isRude(before) || isRude(after) ? [] : { word, before, marks: each.marks, after };
  });
}

/** The letter's joined forms in the most familiar of these words. */
export function placesOf(words: readonly PrimerWord[], letterId: LetterId): Place[] {
  const places: Place[] = [];
  for (const word of words) {
    if (word.plain && word.text.includes(LETTERS[letterId])) places.push(...joinedPlaces(word, letterId));
    if (places.length >= FAMILIAR_WORDS) break;
  }
  return places;
}

/** Whether the letter stands somewhere in the word just as it does alone, where matching would find it. */
function standsAlone(text: string, letter: string): boolean {
  const bare = [...stripMarks(text).replace(/[أإآ]/g, 'ا')];
  return bare.some((each, at) => each === letter && !joins(bare[at - 1], each) && !joins(each, bare[at + 1]));
}

/** See ب and pick the written word that holds it. Nothing is said until it is found. */
export function findQuestion(context: PathContext, letterId: LetterId): PickQuestion {
  const { source, random } = context;
  const letter = LETTERS[letterId];
  const holdsLetter = new RegExp(`[${letter}${SAME_SHAPE[letterId] ?? ''}]`);
  const optionOf = ({ word }: Place, itemId: LetterId): Option => ({
    id: word.id,
    itemId,
    label: word.text,
    sayAr: word.text,
  });
  const hiding = source.words.filter(({ text }) => text.includes(letter) && !standsAlone(text, letter));
  const options = [optionOf(oneOf(placesOf(hiding, letterId), random), letterId)];
  const without = source.words.filter(({ text }) => !holdsLetter.test(text));
  for (const rival of rivalsOf(context, letterId)) {
    const places = placesOf(without, rival).filter(({ word }) => options.every(({ id }) => id !== word.id));
    if (places.length) options.push(optionOf(oneOf(places, random), rival));
    if (options.length === WORDS_TO_SEARCH) break;
  }
  return {
    type: 'choose-one',
    promptAr: source.prompts.find,
    subject: { label: letter },
    solvedAr: options[0].sayAr,
    options,
    answer: options[0].id,
    tests: { itemId: letterId, skill: 'shapes' },
  };
}

/** Hear a word and fill its gap. Every choice has the gap's joins and marks, so only the letter tells them apart. */
export function gapQuestion(context: PathContext, letterId: LetterId): GapQuestion {
  const { source, random } = context;
  const { word, before, marks, after } = oneOf(placesOf(source.words, letterId), random);
  const joinsOnward = (id: LetterId): boolean => joins(LETTERS[id], TATWEEL);
  const fits = (id: LetterId): boolean => {
    const filled = before + LETTERS[id] + marks + after;
    const makesLamAlif = id === 'laam' && /^[اأإآ]/.test(after);
    const keepsJoins = !after || joinsOnward(id) === joinsOnward(letterId);
    return (
      id !== 'alif' &&
      !makesLamAlif &&
      keepsJoins &&
      !isRude(filled) &&
      !source.words.some(({ text }) => text === filled)
    );
  };
  return {
    type: 'missing-letter',
    promptAr: source.prompts.gap,
    subject: visualOf(source.itemOf(word.id)),
    before,
    after,
    options: choicesByEar(context, letterId, rivalsOf(context, letterId).filter(fits)).map((id) => ({
      id,
      itemId: id,
      label: formInGap(before, LETTERS[id] + marks, after),
      sayAr: source.letters[id].nameAr,
    })),
    answer: letterId,
    tests: { itemId: letterId, skill: 'shapes' },
  };
}
