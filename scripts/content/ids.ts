import * as v from 'valibot';
import type { Content } from './load';
import { readContent } from './read';

export const IDS_FILE = 'content/ids.json';
const recordedIdsSchema = v.strictObject({ retired: v.array(v.string()), released: v.array(v.string()) });

/** Saved progress refers to these ids, so none may vanish unnoticed or come back with a new meaning. */
export type RecordedIds = v.InferOutput<typeof recordedIdsSchema>;

export function readRecordedIds(problems: string[]): RecordedIds | undefined {
  return readContent(IDS_FILE, recordedIdsSchema, problems);
}

export function currentIds({ topics, lessons, exercises, primer }: Content): string[] {
  const kinds = {
    topic: topics,
    item: topics.flatMap(({ items }) => items),
    lesson: lessons,
    exercise: exercises,
    stop: primer.stops,
  };
  return Object.entries(kinds).flatMap(([kind, entries]) => entries.map(({ id }) => `${kind}/${id}`));
}

export function idProblems(ids: string[], { released, retired }: RecordedIds): string[] {
  const [current, known, gone] = [ids, released, retired].map((list) => new Set(list));
  return [
    ...released
      .filter((id) => !current.has(id) && !gone.has(id))
      .map((id) => `${id}: it was released and has vanished; restore it, or list it as retired`),
    ...ids.filter((id) => gone.has(id)).map((id) => `${id}: it is retired and may not be used again`),
    ...ids.filter((id) => !known.has(id)).map((id) => `${id}: it is new; record it with npm run words`),
  ].map((problem) => `${IDS_FILE}: ${problem}`);
}
