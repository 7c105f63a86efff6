import { LETTER_SKILLS, type LetterSkill } from '../../contracts/answer';
import { isLetterId, type LetterId } from '../../contracts/letter';
import type { Day, Memory } from '../../contracts/memory';
import type { Sign, Stop } from '../../contracts/primer';
import type { ById } from '../../contracts/records';
import { RUN_TO_KNOW, isKnown, recordOf } from '../memory';
import type { PathContext } from './source';

export interface LetterTested {
  itemId: LetterId;
  skill: LetterSkill;
}

/** Counts up to the first stop not passed, so that a stop added by an editor is never taken as taught. */
export function stopsPassed(stops: readonly Stop[], path: ById<Day>): number {
  const next = stops.findIndex(({ id }) => path[id] === undefined);
  return next < 0 ? stops.length : next;
}

export function taughtBy(stops: readonly Stop[]): (LetterId | Sign)[] {
  return stops.flatMap(({ teaches }) => teaches ?? []);
}

export function taughtSoFar({ source: { stops }, learner }: PathContext): (LetterId | Sign)[] {
  return taughtBy(stops.slice(0, stopsPassed(stops, learner.path)));
}

export function skillsOf(letterId: LetterId): LetterTested[] {
  return LETTER_SKILLS.map((skill) => ({ itemId: letterId, skill }));
}

/** The letters that the child took this one for, once for each skill in which she has not yet got over it. */
export function mistakenFor(memory: Memory, letterId: LetterId): LetterId[] {
  return skillsOf(letterId)
    .flatMap((tested) => recordOf(memory, tested)?.mistakenFor ?? [])
    .filter(isLetterId);
}

/** How far a letter has come: a little for meeting it, more for each counted right try, and 100 once it is known. */
export function letterPercent(memory: Memory, letterId: LetterId, today: Day): number {
  const full = RUN_TO_KNOW + 1;
  const points = skillsOf(letterId).map((tested) => {
    const record = recordOf(memory, tested);
    return isKnown(record, today) ? full : record ? Math.min(record.run + 1, RUN_TO_KNOW) : 0;
  });
  return Math.floor((100 * points.reduce((sum, each) => sum + each)) / (full * points.length));
}
