import fc from 'fast-check';
import { GAMES, gameById } from '../../src/content/games';
import { itemsOf } from '../../src/content/topics';
import { aimedAt, fieldIn, frameFor, spotsOf } from '../../src/components/games/gameLayout';
import { MOST_TURNS, NEW_ROUND, advance, finalHits, shoot } from '../../src/rules/gameRound';
import { colouringAfter, dealTurns, isColouring, poolOf } from '../../src/rules/gameTurns';
import { areAlike } from '../../src/rules/quiz';
import { seeded } from '../support/random';

const RUNS = { seed: 9, numRuns: 15 };
const body = gameById('body');

describe.each(GAMES)('the turns of $id', (game) => {
  const forAnyDeal = (check) =>
    fc.assert(
      fc.property(fc.nat(), (seed) => void check(dealTurns(game, itemsOf, MOST_TURNS, seeded(seed)))),
      RUNS,
    );

  test('offer the target once, and nothing like it', () =>
    forAnyDeal((turns) => {
      for (const { target, choices, figure } of turns) {
        expect(choices.filter((choice) => areAlike(choice, target))).toEqual([target]);
        expect(new Set(choices).size).toBe(figure ? choices.length : game.choices);
      }
    }));

  test('ask a whole pool before repeating it, and nothing twice running', () =>
    forAnyDeal((turns) => {
      turns.slice(1).forEach(({ target }, index) => expect(target).not.toBe(turns[index].target));
      for (const topicId of game.poolTopicIds) {
        const pool = poolOf(game, topicId, itemsOf);
        const firstPass = turns.filter(({ target }) => pool.includes(target)).slice(0, pool.length);
        expect(new Set(firstPass.map(({ target }) => target)).size).toBe(firstPass.length);
      }
    }));
});

test('the target is found in every place', () => {
  const turns = dealTurns(gameById('cannon'), itemsOf, MOST_TURNS, seeded(1));
  expect(new Set(turns.map(({ target, choices }) => choices.indexOf(target))).size).toBe(4);
});

test('a score is the number of targets hit at the first try', () => {
  const wrongShots = fc.shuffledSubarray(['a', 'b', 'c']);
  fc.assert(
    fc.property(fc.array(wrongShots), (turns) => {
      const end = turns
        .flatMap((wrong) => [...wrong, 'target'])
        .reduce((round, id) => advance(advance(shoot(round, id), 'target'), 'target'), NEW_ROUND);
      expect(end).toEqual({ ...NEW_ROUND, turn: turns.length, hits: turns.filter((wrong) => !wrong.length).length });
    }),
    { seed: 9 },
  );
});

test('a second finger, and a choice already missed, take no shot', () => {
  const flying = shoot(NEW_ROUND, 'a');
  expect(shoot(flying, 'target')).toBe(flying);
  const askingAgain = advance(advance(flying, 'target'), 'target');
  expect(shoot(askingAgain, 'a')).toBe(askingAgain);
});

test('a shot in the air at the end counts, and a landed one counts once', () => {
  const flying = shoot(NEW_ROUND, 'target');
  expect([NEW_ROUND, flying, advance(flying, 'target')].map((round) => finalHits(round, 'target'))).toEqual([0, 1, 1]);
});

test('each region keeps the colour chosen just before it', () => {
  const turns = dealTurns(body, itemsOf, 8, seeded(2));
  const ids = turns.map(({ target }) => target.id);
  const { fills } = colouringAfter(turns, body.paints);
  expect([fills[ids[3]], fills[ids[7]]]).toEqual([body.paints![ids[2]], body.paints![ids[6]]]);
});

test('a kick goes to the goal that it points at, and never backwards', () => {
  const goals = [-80, 0, 80].map((x) => ({ x, y: -200 }));
  const kick = (x: number, y: number) => aimedAt({ x: 0, y: 0 }, { x, y }, goals);
  expect([kick(-30, -20), kick(2, -40), kick(10, -25), kick(0, 30)]).toEqual([0, 1, 2, -1]);
});

test('a field is upright and no wider than its room', () => {
  const length = fc.integer({ min: 100, max: 1400 });
  fc.assert(
    fc.property(length, length, (width, height) => {
      const field = fieldIn({ width, height });
      expect(field.width).toBeLessThanOrEqual(Math.min(width, field.height));
    }),
    { seed: 9 },
  );
});

test.each(body.figures!)('no two spots of $image overlap on a phone 360 points wide', (figure) => {
  const spots = figure.regions.flatMap(({ id }) =>
    spotsOf(figure, id, frameFor(figure, { width: 328, height: 416 }, isColouring(figure) ? 77 : 0)),
  );
  for (const [index, a] of spots.entries()) {
    for (const b of spots.slice(index + 1)) {
      const gap = Math.max(
        Math.abs(a.x - b.x) - (a.width + b.width) / 2,
        Math.abs(a.y - b.y) - (a.height + b.height) / 2,
      );
      expect(gap).toBeGreaterThanOrEqual(0);
    }
  }
});
