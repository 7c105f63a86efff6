import fc from 'fast-check';
import { CONFUSED_SOUNDS } from '../../src/content/confusedSounds';
import { GAMES, TURN_SOURCE, gameById } from '../../src/content/games';
import { itemsOf } from '../../src/content/topics';
import type { Game } from '../../src/contracts/game';
import { soundAlike } from '../../src/rules/confusedSounds';
import { MOST_TURNS, NEW_ROUND, advance, firstTryOf, shoot } from '../../src/rules/gameRound';
import { colouringAfter, dealTurns, poolOf, type Turn } from '../../src/rules/gameTurns';
import { afterMeeting } from '../../src/rules/memory';
import { areAlike } from '../../src/rules/quiz';
import { seeded } from '../support/random';

const body = gameById('body');

const deal = (game: Game, seed: number, seen: string[] = []) =>
  dealTurns(game, TURN_SOURCE, { seen: Object.fromEntries(seen.map((id) => [id, 'once'])), memory: {} }, seeded(seed));
/** Among the twelve turns that a quick child plays. */
const shareOf = (turns: Turn[], ids: string[]) =>
  turns.slice(0, 12).filter(({ target }) => ids.includes(target.id)).length / 12;

describe.each(GAMES)('the turns of $id', (game) => {
  const pools = [...new Set(game.poolTopicIds)].map((topicId) => poolOf(game, topicId, itemsOf));
  const ids = pools.flat().map(({ id }) => id);
  const seen = fc.oneof(
    fc.subarray(ids, { maxLength: 2 }),
    fc.subarray(ids),
    fc.subarray(ids, { minLength: ids.length - 1 }),
  );

  test('offer the target once, nothing like it, and no two that sound alike, whatever the child has met', () =>
    fc.assert(
      fc.property(fc.nat(), seen, (seed, met) => {
        const turns = deal(game, seed, met);
        const isFair = ({ target, choices, figure }: Turn, index: number) =>
          target !== turns[index - 1]?.target &&
          choices.includes(target) &&
          choices.filter((choice) => areAlike(choice, target)).length === 1 &&
          new Set(choices).size === (figure ? choices.length : game.choices) &&
          !choices.some((a) => choices.some((b) => soundAlike(a.wordAr, b.wordAr, CONFUSED_SOUNDS)));
        expect(turns.length).toBeGreaterThanOrEqual(MOST_TURNS);
        expect(turns.filter((turn, index) => !isFair(turn, index))).toEqual([]);
      }),
      { seed: 9, numRuns: 20 },
    ));

  test('ask a new child a whole pool before repeating it', () => {
    const targets = deal(game, 3).map(({ target }) => target);
    for (const pool of pools) {
      const firstPass = targets.filter((target) => pool.includes(target)).slice(0, pool.length);
      expect(firstPass.length).toBeGreaterThan(4);
      expect(new Set(firstPass).size).toBe(firstPass.length);
    }
  });

  test('are mostly what the child has met', () => {
    const met = pools.flatMap((pool) => pool.slice(0, 3).map(({ id }) => id));
    expect(shareOf(deal(game, 4, met), met)).toBeGreaterThan(0.8);
  });
});

test.each(['balloons', 'cannon'] as const)('%s mostly asks the few letters that lessons have taught', (gameId) => {
  const memory = { 'meem:name': afterMeeting(undefined, 1), 'baa:name': afterMeeting(undefined, 1) };
  const share = shareOf(dealTurns(gameById(gameId), TURN_SOURCE, { seen: {}, memory }, seeded(5)), ['meem', 'baa']);
  expect(share).toBeGreaterThan(0.8);
  expect(share).toBeLessThan(1);
});

test('the target is found in every place', () => {
  expect(new Set(deal(gameById('cannon'), 1).map(({ target, choices }) => choices.indexOf(target))).size).toBe(4);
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

test('only the first shot of a turn is a first try', () => {
  const [turn] = deal(gameById('balloons'), 6, ['baa']);
  const wrong = turn.choices.find(({ id }) => id !== 'baa')!.id;
  const tried = { itemId: 'baa', skill: 'name', choices: 4, timed: true };
  const miss = shoot(NEW_ROUND, wrong);
  expect(firstTryOf(shoot(NEW_ROUND, 'baa'), turn)).toEqual({ ...tried, right: true });
  expect(firstTryOf(miss, turn)).toEqual({ ...tried, right: false, mistakenFor: wrong });
  expect(firstTryOf(shoot(advance(advance(miss, 'baa'), 'baa'), 'baa'), turn)).toBeUndefined();
});

test('each region keeps the colour chosen just before it', () => {
  const turns = deal(body, 2).slice(0, 8);
  const ids = turns.map(({ target }) => target.id);
  const { fills } = colouringAfter(turns, body.paints);
  expect([fills[ids[3]], fills[ids[7]]]).toEqual([body.paints![ids[2]], body.paints![ids[6]]]);
});
