import { LETTER_IDS, type LetterId } from '../../contracts/letter';
import { soundAlike } from '../confusedSounds';
import { recordOf } from '../memory';
import { OPTIONS } from '../quiz';
import { shuffled } from '../random';
import type { PathContext } from './source';
import { mistakenFor, skillsOf, taughtSoFar } from './standing';

/**
 * The other letters, best wrong choice first: those that the child takes this one for, its look-alikes once it has
 * been got right on a later day, the rest of what is taught, and only then strangers.
 */
export function rivalsOf(context: PathContext, letterId: LetterId): LetterId[] {
  const { source, learner, random } = context;
  const { lookAlikes } = source.letters[letterId];
  const taught = taughtSoFar(context);
  const mistaken = mistakenFor(learner.memory, letterId);
  const isSettled = skillsOf(letterId).some((tested) => recordOf(learner.memory, tested)?.step);
  const rank = (other: LetterId): number => {
    const stranger = taught.includes(other) ? 0 : 1;
    if (mistaken.includes(other)) return 0;
    return stranger + (lookAlikes.includes(other) ? (isSettled ? 1 : 5) : 3);
  };
  return shuffled(LETTER_IDS, random)
    .filter((other) => other !== letterId)
    .sort((a, b) => rank(a) - rank(b));
}

/** The answer, then the first of `rivals` that sound unlike every letter already taken. */
export function choicesByEar(
  { source: { letters, confusedSounds } }: PathContext,
  answer: LetterId,
  rivals: readonly LetterId[],
  count = OPTIONS,
): LetterId[] {
  const chosen = [answer];
  for (const rival of rivals) {
    if (!chosen.some((other) => soundAlike(letters[other].glyph, letters[rival].glyph, confusedSounds)))
      chosen.push(rival);
    if (chosen.length === count) break;
  }
  return chosen;
}
