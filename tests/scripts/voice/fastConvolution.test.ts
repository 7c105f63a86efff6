import fc from 'fast-check';

import { transformOf } from '../../../scripts/voice/fastConvolution';

function dot(one: number[], other: number[]): number {
  return one.reduce((sum, value, at) => sum + value * other[at], 0);
}

function numbers(length: number): fc.Arbitrary<number[]> {
  return fc.array(fc.integer({ min: -99, max: 99 }), { minLength: length, maxLength: length });
}

it.each([3, 7, 11])('gives the plain convolution of a block with %i taps', (taps) => {
  fc.assert(
    fc.property(numbers(24), numbers(taps), (block, weights) => {
      const kernel = transformOf('kernel', taps).map((row) => dot(row, weights));
      const products = transformOf('signal', 24).map((row, at) => dot(row, block) * kernel[at]);
      const result = transformOf('result', 25 - taps);
      for (const at of result[0].keys()) {
        const column = result.map((row) => row[at]);
        expect(dot(column, products)).toBeCloseTo(dot(weights, block.slice(at)), 6);
      }
    }),
    { seed: 1, numRuns: 10 },
  );
});
