import { stripMarks } from '../../../src/arabic/marks';
import type { Option, Question } from '../../../src/contracts/exercise';
import type { Visual } from '../../../src/contracts/visual';
import { binOf, firstIsRight, ruleOf, type Context } from './context';
import { compileEach, fail } from './faults';
import { DECIDING_LETTER } from './kinds';
import { parseWord } from './notation';
import type { FindDrill, OddDrill, SortDrill } from './schema';

function written({ lexicon }: Context, text: string): Visual {
  return { label: text, sayAr: lexicon.say(text) };
}

function decidingLetter(rule: string, text: string): string | undefined {
  const index = DECIDING_LETTER[rule];
  return index === undefined ? undefined : stripMarks(text).at(index);
}

/** The bins are those that the drill's words fall into. */
export function sortQuestion(context: Context, drill: SortDrill, entry: string): Question {
  const { sortAr, bins } = ruleOf(context, drill.rule);
  // A faulty word is reported by its own question.
  const used = compileEach(drill.words, String, [], (other) => binOf(context, drill.rule, parseWord(other).text));
  const options = Object.entries(bins)
    .filter(([id]) => used.includes(id))
    .map(([id, { label, sayAr, image, number }]): Option => {
      return { id, label: number === undefined ? (label ?? sayAr) : undefined, sayAr, image, number };
    });
  const word = parseWord(entry);
  const label = { marked: word.text, bare: stripMarks(word.text), hidden: undefined }[drill.show ?? 'marked'];
  const answer = binOf(context, drill.rule, word.text);
  const shown = label && decidingLetter(drill.rule, label);
  if (shown && shown === bins[answer].label) fail('it shows the letter that it asks for: set "show" to "hidden"');
  return {
    type: 'classify',
    promptAr: sortAr ?? fail(`the rule "${drill.rule}" needs a sortAr`),
    subject: { label, sayAr: context.lexicon.say(word.text, drill.hear), ...context.lexicon.pictureOf(word) },
    options,
    answer,
  };
}

export function findQuestion(context: Context, { rule, bin }: FindDrill, row: string[]): Question {
  const fitting = row.filter((text) => binOf(context, rule, text) === bin);
  if (fitting.length !== 1 || fitting[0] !== row[0]) fail(`the first word, and no other, must be "${bin}"`);
  return {
    type: 'choose-one',
    promptAr: ruleOf(context, rule).bins[bin].findAr ?? fail(`the bin "${bin}" needs a findAr`),
    ...firstIsRight(row.map((text) => written(context, text))),
  };
}

export function oddQuestion(context: Context, { rule }: OddDrill, row: string[]): Question {
  const [odd, ...rest] = row.map((text) => binOf(context, rule, text));
  if (rest.length < 2 || new Set(rest).size > 1 || rest[0] === odd) {
    fail(`the first word must differ in "${rule}" from two or more that agree`);
  }
  if (new Set(row.slice(1).map((text) => decidingLetter(rule, text))).size > 1) {
    fail('the words that agree must be written alike there, or a second one is fairly odd');
  }
  const pictured = (text: string): Visual => ({ sayAr: text, image: context.lexicon.cardOf(text).item.image });
  return {
    type: 'odd-one-out',
    promptAr: ruleOf(context, rule).oddAr ?? fail(`the rule "${rule}" needs an oddAr`),
    ...firstIsRight(row.map((text) => (rule === 'topic' ? pictured(text) : written(context, text)))),
  };
}
