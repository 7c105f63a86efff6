import { uniformFloat32 } from 'pure-rand/distribution/uniformFloat32';
import { mersenne } from 'pure-rand/generator/mersenne';

/** A repeatable stand-in for Math.random. */
export function seeded(seed: number): () => number {
  const generator = mersenne(seed);
  return () => uniformFloat32(generator);
}
