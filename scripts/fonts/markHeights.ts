import { markedForms } from './characters';
import type { Placed, Shaper } from './shape';

/** Lifts are rounded to this many font units, a 32nd of an em, so that letters can share copies of a mark. */
export const LIFT_STEP = 64;

export interface RaisedMark {
  id: number;
  lift: number;
}

/** The lift that a mark needs on any of these letters, after the letter's earlier marks. Glyphs are given by id. */
export interface MarkHeight {
  letters: number[];
  earlier: RaisedMark[];
  mark: RaisedMark;
  /** If there are any, it holds only before one of them: a kasra under ر makes way for the bowl of ع. */
  before: number[];
}

interface Sighting extends Pick<MarkHeight, 'earlier' | 'mark'> {
  letter: number;
  next?: number;
}

function groupsOf<Item>(items: Item[], keyOf: (item: Item) => unknown): Item[][] {
  const groups: Record<string, Item[]> = {};
  for (const item of items) (groups[JSON.stringify(keyOf(item))] ??= []).push(item);
  return Object.values(groups);
}

function sightingsIn(glyphs: Placed[], isMark: (id: number) => boolean): Sighting[] {
  const rounded = glyphs.map(({ id, lift }) => ({ id, lift: LIFT_STEP * Math.round(lift / LIFT_STEP) }));
  return rounded.flatMap((mark, at) => {
    if (!isMark(mark.id)) return [];
    const start = rounded.slice(0, at).findLastIndex(({ id }) => !isMark(id));
    return { letter: rounded[start].id, earlier: rounded.slice(start + 1, at), mark, next: rounded[at + 1]?.id };
  });
}

/** Where a font puts its marks, found by shaping them all. Exceptions come first. */
export function markHeights(shape: Shaper, isMark: (id: number) => boolean): MarkHeight[] {
  const sightings = markedForms().flatMap((text) => sightingsIn(shape(text), isMark));
  const cases = groupsOf(sightings, ({ letter, earlier, mark }) => [letter, earlier, mark.id]).flatMap((alike) => {
    const [usual, ...exceptions] = groupsOf(alike, ({ mark }) => mark.lift).sort((a, b) => b.length - a.length);
    return [
      { ...usual[0], before: [] },
      ...exceptions.map((group) => ({ ...group[0], before: [...new Set(group.flatMap(({ next }) => next ?? []))] })),
    ];
  });
  return groupsOf(cases, ({ earlier, mark, before }) => [earlier, mark, before])
    .map((group): MarkHeight => ({ ...group[0], letters: group.map(({ letter }) => letter) }))
    .sort((a, b) => b.before.length - a.before.length || a.mark.id - b.mark.id);
}
