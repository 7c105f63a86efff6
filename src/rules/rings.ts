import type { ById } from '../contracts/records';

const CHEER_EVERY = 10;

/** Counts only ids that are still in the topic. */
export function seenCount(itemIds: readonly string[], seen: ById<string>): number {
  return itemIds.filter((id) => seen[id]).length;
}

/** Multiplies first: dividing first makes 29 of 50 into 57. */
export function ringPercent(itemIds: readonly string[], seen: ById<string>): number {
  return Math.floor((seenCount(itemIds, seen) * 100) / itemIds.length);
}

/** The first unseen card, or the first card of a finished topic. */
export function resumeIndex(itemIds: readonly string[], seen: ById<string>): number {
  return Math.max(
    0,
    itemIds.findIndex((id) => !seen[id]),
  );
}

export type Milestone = 'tenth' | 'topic';

/** What a newly seen card earns; `seen` already holds it. */
export function milestone(itemIds: readonly string[], seen: ById<string>, celebrated: boolean): Milestone | null {
  if (!celebrated && seenCount(itemIds, seen) === itemIds.length) return 'topic';
  return Object.keys(seen).length % CHEER_EVERY === 0 ? 'tenth' : null;
}
