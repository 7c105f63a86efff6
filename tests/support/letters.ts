import { PATH } from '../../src/content/letterPath';
import { LETTER_SKILLS } from '../../src/contracts/answer';
import { isLetterId } from '../../src/contracts/letter';
import type { MemoryRecord } from '../../src/contracts/memory';
import type { Learner } from '../../src/rules/letters/source';

export const TODAY = 20_000;
export const SECURE: MemoryRecord = { step: 2, run: 2, due: TODAY + 3, askedOn: TODAY - 2 };

export function stopsBefore(stopId: string): number {
  return PATH.stops.findIndex(({ id }) => id === stopId);
}

/** A child who passed so many stops up to yesterday, and holds each of their letters alike. */
export function learnerAfter(stops: number, record = SECURE): Learner {
  const passed = PATH.stops.slice(0, stops);
  const letters = passed.map(({ teaches = '' }) => teaches).filter(isLetterId);
  return {
    path: Object.fromEntries(passed.map(({ id }) => [id, TODAY - 1])),
    memory: Object.fromEntries(letters.flatMap((id) => LETTER_SKILLS.map((skill) => [`${id}:${skill}`, record]))),
    days: {},
    traces: {},
  };
}
