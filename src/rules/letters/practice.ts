import { formsOf } from '../../arabic/letters';
import type { LetterForm } from '../../contracts/lesson';
import { LETTERS, isLetterId, type LetterId } from '../../contracts/letter';
import { SHORT_VOWELS, VOWELS, type LetterTask } from '../../contracts/letterPath';
import type { Day } from '../../contracts/memory';
import { dueAmong, recordOf, wasAsked } from '../memory';
import { oneOf, shuffled } from '../random';
import { traceId } from '../stars';
import type { PathContext } from './source';
import { mistakenFor, skillsOf, taughtSoFar, type LetterTested } from './standing';

export function taughtSkills(context: PathContext): LetterTested[] {
  return shuffled(taughtSoFar(context).filter(isLetterId).flatMap(skillsOf), context.random);
}

/** The least secure first. A skill that was taught and never asked, as with sound off, is due too. */
export function dueSkills(context: PathContext, today: Day): LetterTested[] {
  const { memory } = context.learner;
  const skills = taughtSkills(context);
  return [...dueAmong(skills, memory, today), ...skills.filter((tested) => !wasAsked(recordOf(memory, tested)))];
}

/** One of the questions that test a skill. */
export function skillTask(context: PathContext, { itemId: letterId, skill }: LetterTested): LetterTask {
  const { random } = context;
  if (skill === 'name') return { type: 'name', letterId };
  if (skill === 'shapes') return { type: oneOf(['find', 'gap'] as const, random), letterId };
  const type = oneOf(['vowel', 'consonant', 'first-sound'] as const, random);
  const vowel = oneOf(taughtSoFar(context).includes('long-vowels') ? VOWELS : SHORT_VOWELS, random);
  return type === 'first-sound' ? { type, letterId } : { type, letterId, vowel };
}

/** Every kind of question about one letter, the easiest first. */
export function letterTasks({ random }: PathContext, letterId: LetterId): LetterTask[] {
  const [one, another] = shuffled(SHORT_VOWELS, random);
  return [
    { type: 'name', letterId },
    { type: 'consonant', letterId, vowel: one },
    { type: 'find', letterId },
    { type: 'vowel', letterId, vowel: another },
    { type: 'first-sound', letterId },
    { type: 'gap', letterId },
  ];
}

/**
 * Two taught letters that the child mixes up, side by side, and then each to be found. That needs no ear, so it
 * serves pairs that the voice can't keep apart. One slip is not a confusion: it takes two skills, or both letters.
 */
export function confusionTasks(context: PathContext, due: readonly LetterTested[]): LetterTask[] {
  const { memory } = context.learner;
  const taught = taughtSoFar(context).filter(isLetterId);
  const slips = (a: LetterId, b: LetterId): number => mistakenFor(memory, a).filter((id) => id === b).length;
  for (const tested of due) {
    const [letterId, record] = [tested.itemId, recordOf(memory, tested)];
    const otherId = taught.find((id) => id === record?.mistakenFor);
    if (!otherId || record?.run || slips(letterId, otherId) + slips(otherId, letterId) < 2) continue;
    return [
      { type: 'compare', letterId, otherId },
      { type: 'find', letterId },
      { type: 'find', letterId: otherId },
    ];
  }
  return [];
}

/** The shape with the fewest stars, of the first of these letters that has it. */
export function traceTasks({ learner }: PathContext, letterIds: readonly LetterId[]): LetterTask[] {
  const shapes = letterIds.flatMap((letterId) => {
    const { isolated, initial } = formsOf(LETTERS[letterId]);
    const forms: LetterForm[] =
      isolated === initial ? ['isolated', 'final'] : ['isolated', 'initial', 'medial', 'final'];
    return forms.map((form) => ({ letterId, form, stars: learner.traces[traceId(letterId, form)] ?? -1 }));
  });
  return shapes
    .sort((a, b) => a.stars - b.stars)
    .slice(0, 1)
    .map(({ letterId, form }) => ({ type: 'trace', letterId, form }));
}
