import { aimedAt, archIn, frameFor, shareRoom, spotsOf, type Box } from '../../../src/components/games/gameLayout';
import { gameById } from '../../../src/content/games';
import type { Room } from '../../../src/contracts/activity';
import { isColouring } from '../../../src/rules/gameTurns';

const gap = (a: Box, b: Box) =>
  Math.max(Math.abs(a.x - b.x) - (a.width + b.width) / 2, Math.abs(a.y - b.y) - (a.height + b.height) / 2);
const leastGap = (boxes: Box[]) =>
  Math.min(...boxes.flatMap((a, index) => boxes.slice(index + 1).map((b) => gap(a, b))));
const spotsIn = (scene: Room) =>
  gameById('body').figures!.map((figure) =>
    figure.regions.flatMap(({ id }) =>
      spotsOf(figure, id, frameFor(figure, scene, isColouring(figure) ? 77 : 0), scene),
    ),
  );

test('a kick goes to the goal that it points at, and never backwards', () => {
  const goals = [-80, 0, 80].map((x) => ({ x, y: -200 }));
  const kick = (x: number, y: number) => aimedAt({ x: 0, y: 0 }, { x, y }, goals);
  expect([kick(-30, -20), kick(2, -40), kick(10, -25), kick(0, 30)]).toEqual([0, 1, 2, -1]);
});

test('no two spots of a figure overlap on a phone 360 points wide', () => {
  expect(Math.min(...spotsIn({ width: 328, height: 432 }).map(leastGap))).toBeGreaterThanOrEqual(0);
});

test.each([
  [288, 472],
  [358, 748],
  [808, 294],
  [808, 724],
  [788, 1084],
])('in a room of %d by %d, targets stand apart and the middle of each spot is its own', (width, height) => {
  const { scene } = shareRoom({ width, height });
  expect(leastGap(archIn(scene))).toBeGreaterThan(-0.01);
  expect(Math.min(...spotsIn(scene).map(leastGap))).toBeGreaterThan(-16);
});
