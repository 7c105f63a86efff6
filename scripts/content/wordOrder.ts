import * as v from 'valibot';
import { slugSchema } from '../../src/contracts/fields';
import type { Topic } from '../../src/contracts/topic';
import { readContent } from './read';

const FILE = 'content/word-order.json';
const SET_SIZE = 5;
const setSchema = v.pipe(
  v.array(slugSchema),
  v.nonEmpty('a set needs a word'),
  v.maxLength(SET_SIZE, `a set holds ${SET_SIZE} words at most`),
);

function wordIds({ items }: Topic): string[] {
  return items.filter(({ letter }) => !letter).map(({ id }) => id);
}

export function wordOrderProblems(sets: string[][], topics: Topic[]): string[] {
  const topicOf = new Map(topics.flatMap((topic) => wordIds(topic).map((id) => [id, topic.id])));
  const listed = new Set<string>();
  const problemOf = (id: string, [first]: string[]): string | undefined => {
    if (!topicOf.has(id)) return 'is not a word of any topic';
    if (listed.has(id)) return 'is listed twice';
    listed.add(id);
    return topicOf.has(first) && topicOf.get(id) !== topicOf.get(first)
      ? `is not in the topic of "${first}"`
      : undefined;
  };
  return sets.flatMap((set, index) =>
    set.flatMap((id) => {
      const problem = problemOf(id, set);
      return problem ? `${FILE}: sets > #${index + 1}: "${id}" ${problem}` : [];
    }),
  );
}

/** A word that no set lists follows its topic's last set, so adding a word needs no second edit. */
export function withUnlistedWords(sets: string[][], topics: Topic[]): string[][] {
  const listed = new Set(sets.flat());
  return topics.map(wordIds).reduce((order, ids) => {
    const unlisted = ids.filter((id) => !listed.has(id));
    const added = unlisted.flatMap((_, at) => (at % SET_SIZE ? [] : [unlisted.slice(at, at + SET_SIZE)]));
    const place = order.findLastIndex(([id]) => ids.includes(id)) + 1 || order.length;
    return order.toSpliced(place, 0, ...added);
  }, sets);
}

/** Every word's id, in the sets in which today's lesson brings them. */
export function loadWordOrder(topics: Topic[], problems: string[]): string[][] {
  const sets = readContent(FILE, v.strictObject({ sets: v.array(setSchema) }), problems)?.sets ?? [];
  problems.push(...wordOrderProblems(sets, topics));
  return withUnlistedWords(sets, topics);
}
