import * as v from 'valibot';
import type { Content } from './load';
import { readContent } from './read';

export const LEDGER = 'content/ids.json';
const ledgerSchema = v.strictObject({ retired: v.array(v.string()), released: v.array(v.string()) });

/** Saved progress refers to these ids, so none may vanish unnoticed or come back with a new meaning. */
export type Ledger = v.InferOutput<typeof ledgerSchema>;

export function readLedger(problems: string[]): Ledger | undefined {
  return readContent(LEDGER, ledgerSchema, problems);
}

export function currentIds({ topics, lessons, exercises }: Content): string[] {
  const kinds = { topic: topics, item: topics.flatMap(({ items }) => items), lesson: lessons, exercise: exercises };
  return Object.entries(kinds).flatMap(([kind, entries]) => entries.map(({ id }) => `${kind}/${id}`));
}

export function ledgerProblems(ids: string[], { released, retired }: Ledger): string[] {
  const [current, known, gone] = [ids, released, retired].map((list) => new Set(list));
  return [
    ...released
      .filter((id) => !current.has(id) && !gone.has(id))
      .map((id) => `${id}: it was released and has vanished; restore it, or list it as retired`),
    ...ids.filter((id) => gone.has(id)).map((id) => `${id}: it is retired and may not be used again`),
    ...ids.filter((id) => !known.has(id)).map((id) => `${id}: it is new; record it with npm run words`),
  ].map((problem) => `${LEDGER}: ${problem}`);
}
