/** Like Math.random, and passed in so that rules stay pure. */
export type Random = () => number;

export function shuffled<T>(list: readonly T[], random: Random): T[] {
  const result = [...list];
  for (let i = result.length - 1; i > 0; i--) {
    const j = Math.floor(random() * (i + 1));
    [result[i], result[j]] = [result[j], result[i]];
  }
  return result;
}

export function oneOf<T>(list: readonly T[], random: Random): T {
  return list[Math.floor(random() * list.length)];
}

/** Shuffles the first few, so that the best come up most and no two lessons are the same. */
export function withHeadShuffled<T>(list: readonly T[], head: number, random: Random): T[] {
  return [...shuffled(list.slice(0, head), random), ...list.slice(head)];
}
