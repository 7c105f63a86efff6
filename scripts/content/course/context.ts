import type { Option } from '../../../src/contracts/exercise';
import type { Visual } from '../../../src/contracts/visual';
import { soundAlike, type ConfusedSounds } from '../../../src/rules/confusedSounds';
import { fail } from './faults';
import { KINDS } from './kinds';
import type { Lexicon } from './lexicon';
import type { Prompts, Rules } from './schema';

/** What every drill is compiled with. */
export interface Context {
  lexicon: Lexicon;
  rules: Rules;
  prompts: Prompts;
  confusedSounds: ConfusedSounds;
}

/** Whether the voice blurs two texts that ought to sound different. Two seats of a hamza never do. */
export function areBlurred({ confusedSounds }: Context, one: string, other: string): boolean {
  return soundAlike(one, other, confusedSounds) && !soundAlike(one, other, []);
}

export function ruleOf({ rules }: Context, name: string): Rules[string] {
  return rules[name] ?? fail(`there is no rule "${name}" in rules.json`);
}

/** The key: derived from the marks, from the word's topic, or from the one bin that lists the word. */
export function binOf(context: Context, rule: string, text: string): string {
  const { bins } = ruleOf(context, rule);
  if (rule === 'topic') return context.lexicon.cardOf(text).topic.id;
  const derived = KINDS[rule]?.(text);
  const found = Object.keys(bins).filter((id) => id === derived || bins[id].wordsAr?.includes(text));
  return found.length === 1 ? found[0] : fail(`the rule "${rule}" does not put ${text} in exactly one bin`);
}

export function asOptions(visuals: Visual[]): Option[] {
  return visuals.map((visual, index) => ({ id: String(index + 1), ...visual }));
}

/** Authors write the right answer first; the runner shuffles. */
export function firstIsRight(visuals: Visual[]): { options: Option[]; answer: string } {
  const options = asOptions(visuals);
  return { options, answer: options[0].id };
}
