import fc from 'fast-check';

/** A repeatable stand-in for Math.random. */
export function seeded(seed: number): () => number {
  const values = fc.sample(fc.noBias(fc.nat(2 ** 30 - 1)), { seed, numRuns: 997 });
  let next = 0;
  return () => values[next++ % values.length] / 2 ** 30;
}
