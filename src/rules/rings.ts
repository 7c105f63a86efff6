import type { ById } from '../contracts/records';

const CHEER_EVERY = 10;
/** The cards that must be seen before a deck offers its exercise, and between one invitation and the next. */
export const CARDS_FOR_EXERCISE = 5;

/** Counts only ids that are still in the topic. */
export function seenCount(itemIds: readonly string[], seen: ById<string>): number {
  return itemIds.filter((id) => seen[id]).length;
}

/** Multiplies first: dividing first makes 29 of 50 into 57. */
export function ringPercent(itemIds: readonly string[], seen: ById<string>): number {
  return Math.floor((seenCount(itemIds, seen) * 100) / itemIds.length);
}

/** Where the child left the topic, or else its first unseen card. One that was seen to its end starts over. */
export function resumeCard(itemIds: readonly string[], seen: ById<string>, place?: string): string {
  const unseen = itemIds.find((id) => !seen[id]);
  const isOver = unseen === undefined && place === itemIds.at(-1);
  return place && itemIds.includes(place) && !isOver ? place : (unseen ?? itemIds[0]);
}

/** Whether a newly seen card, which `seen` already holds, is followed by an invitation to the exercise. */
export function invitesToExercise(itemIds: readonly string[], seen: ById<string>): boolean {
  const count = seenCount(itemIds, seen);
  return count % CARDS_FOR_EXERCISE === 0 || count === itemIds.length;
}

export type Milestone = 'tenth' | 'topic';

/** What a newly seen card earns; `seen` already holds it. */
export function milestone(itemIds: readonly string[], seen: ById<string>, celebrated: boolean): Milestone | null {
  if (!celebrated && seenCount(itemIds, seen) === itemIds.length) return 'topic';
  return Object.keys(seen).length % CHEER_EVERY === 0 ? 'tenth' : null;
}
