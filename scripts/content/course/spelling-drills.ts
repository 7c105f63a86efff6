import { formInGap } from '../../../src/arabic/joining';
import { stripMarks } from '../../../src/arabic/marks';
import { syllablesOf } from '../../../src/arabic/syllables';
import type { Question } from '../../../src/contracts/exercise';
import type { Visual } from '../../../src/contracts/visual';
import { areBlurred, asOptions, binOf, firstIsRight, ruleOf, type Context } from './context';
import { fail } from './faults';
import { keepLamAlifWhole, letterTiles, parseWord, writtenSyllables, type Word } from './notation';
import type { SpellingDrill } from './schema';

/** The letters that can be sounded alone and already have a clip: each of the 28 with a short vowel. */
const SOUNDED_TILE = /^[أإبت-غف-وي][\u064E-\u0650]$/;

/** The drill's `choices` take the marks of the letter that they stand in for. One that the voice blurs is left out. */
function readWord(context: Context, { choices, rule }: SpellingDrill, entry: string): Word {
  const word = parseWord(entry);
  const letter = stripMarks(word.focus);
  if (choices && !choices.includes(letter)) fail(`"${letter}" is not one of the drill's choices`);
  const proved = rule && ruleOf(context, rule).bins[binOf(context, rule, word.text)].label;
  if (rule && proved !== letter) fail(`the rule "${rule}" calls for "${proved}"`);

  const others = choices?.filter((choice) => choice !== letter).map((choice) => choice + word.focus.slice(1));
  const rights = word.focus ? [word.focus] : letterTiles(word.text);
  const wrongs = (others ?? word.wrongs).filter((wrong) => !rights.some((right) => areBlurred(context, right, wrong)));
  for (const wrong of wrongs) {
    const rival = context.lexicon.rivalOf(word, word.before + wrong + word.after);
    if (rival) fail(`the wrong choice "${wrong}" spells another word, ${rival}`);
  }
  return { ...word, wrongs };
}

function tilesOf(
  { lexicon }: Context,
  by: SpellingDrill['by'],
  { text, wrongs }: Word,
): [right: Visual[], spare: Visual[]] {
  const split = { letter: letterTiles, syllable: writtenSyllables, word: (all: string) => all.split(' ') };
  const labels = split[by ?? 'letter'](text);
  if (labels.join(by === 'word' ? ' ' : '') !== text) fail('its tiles do not spell it');
  const tile = (label: string): Visual => {
    if (by === 'syllable') return { label, sayAr: syllablesOf(label)[0].spoken };
    return { label, sayAr: by === 'word' || SOUNDED_TILE.test(label) ? lexicon.say(label) : undefined };
  };
  return [labels.map(tile), wrongs.map(tile)];
}

export function spellingQuestion(context: Context, drill: SpellingDrill, entry: string): Question {
  const { lexicon, prompts } = context;
  const word = readWord(context, drill, entry);
  const { text, before, focus, after, wrongs } = word;
  const promptAr = drill.promptAr ?? prompts[`${drill.drill}Ar`];
  const picture = lexicon.pictureOf(word);
  const choices = [focus, ...wrongs];

  if (drill.drill === 'blank') {
    const subject = { sayAr: lexicon.say((before + after).trim()), ...picture };
    const visuals = choices.map((label) => ({ label, sayAr: lexicon.say(label) }));
    return {
      type: 'missing-letter',
      promptAr,
      subject,
      before,
      after,
      solvedAr: lexicon.say(text),
      bySight: true,
      ...firstIsRight(visuals),
    };
  }

  // The options below are silent: a misspelt one has no sound, and a spoken one would give the answer away.
  const subject = { sayAr: lexicon.say(text, drill.hear), ...picture };
  if (drill.drill === 'spell') {
    const visuals = choices.map((choice) => ({ label: before + choice + after }));
    return { type: 'choose-one', promptAr, subject, bySight: true, ...firstIsRight(visuals) };
  }
  if (drill.drill === 'gap') {
    keepLamAlifWhole(word);
    const visuals = choices.map((choice) => ({ label: formInGap(before, choice, after) }));
    // A drill's own choices are ways to write one letter, so the rest of the word settles which is right.
    const bySight = drill.choices && true;
    return { type: 'missing-letter', promptAr, subject, before, after, bySight, ...firstIsRight(visuals) };
  }

  if (drill.drill === 'order' && wrongs.length) fail('an order drill has no spare tiles: use build');
  const [right, spare] = tilesOf(context, drill.by, word);
  const options = asOptions([...right, ...spare]);
  return {
    type: drill.drill === 'order' ? 'order-letters' : 'build-word',
    promptAr,
    subject,
    options,
    answer: options.slice(0, right.length).map(({ id }) => id),
    spaced: drill.by === 'word' || undefined,
  };
}
