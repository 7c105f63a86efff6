import fc from 'fast-check';
import { confirmationCode, gateQuestion } from '../../src/rules/gate';

const draws = fc.array(fc.double({ min: 0, max: 0.999, noNaN: true }), { minLength: 3, maxLength: 3 });
const from = (values: number[]) => () => values.pop()!;

it('offers four different choices, one of them right', () => {
  fc.assert(
    fc.property(draws, (values) => {
      const { factors, choices } = gateQuestion(from([...values]));
      expect(new Set(choices).size).toBe(4);
      expect(choices).toContain(factors[0] * factors[1]);
    }),
    { seed: 1 },
  );
});

it('puts the answer in any of the four places', () => {
  const places = [0, 0.25, 0.5, 0.75].map((draw) => {
    const { factors, choices } = gateQuestion(() => draw);
    return choices.indexOf(factors[0] * factors[1]);
  });
  expect(places).toEqual([0, 1, 2, 3]);
});

it('confirms with three digits that hold no teen', () => {
  fc.assert(
    fc.property(draws, (values) => /^[1-9][2-9]\d$/.test(String(confirmationCode(from([...values]))))),
    { seed: 1 },
  );
});
