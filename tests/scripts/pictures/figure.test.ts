import fc from 'fast-check';
import { draw } from '../../../scripts/pictures/elements/child';
import { lookOf } from '../../../scripts/pictures/figure/cast';
import { distance, joint, step } from '../../../scripts/pictures/figure/geometry';
import { POSES } from '../../../scripts/pictures/figure/poses';
import { skeletonOf } from '../../../scripts/pictures/figure/skeleton';

test('a joint keeps both bones at their length wherever the limb can reach', () => {
  const reachable = fc.property(fc.integer({ min: 0, max: 359 }), fc.integer({ min: 2, max: 39 }), (angle, span) => {
    const end = step([0, 0], angle, span);
    const knee = joint([0, 0], end, [20, 19], [1, 0]);
    expect(distance([0, 0], knee)).toBeCloseTo(20);
    expect(distance(knee, end)).toBeCloseTo(19);
  });
  fc.assert(reachable, { seed: 1 });
});

test.each([
  ['false', ['point', 'flat']],
  ['true', ['flat', 'point']],
])('with flip="%s" the right hand is on the side that a real child would show', (flip, nearThenFar) => {
  const attributes = { pose: 'side', flip, rightGrip: 'point' };
  const { arms } = skeletonOf(attributes, lookOf(attributes), () => undefined);
  expect(arms.map(({ grip }) => grip)).toEqual(nearThenFar);
});

test.each(['boy', 'girl', 'man', 'woman', 'grandfather', 'grandmother'])(
  'every pose of the %s has finite coordinates',
  (who) => {
    for (const pose of Object.keys(POSES)) expect(draw({ who, pose })).not.toMatch(/NaN|Infinity|undefined/);
  },
);

test('a misspelt value is refused with the valid ones', () => {
  expect(() => draw({ pose: 'runing' })).toThrow(/"runing" is not one of .*run/);
  expect(() => draw({ rightHand: '12' })).toThrow('rightHand must be "x y"');
});
