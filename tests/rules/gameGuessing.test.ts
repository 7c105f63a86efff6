import { GAMES, TURN_SOURCE } from '../../src/content/games';
import type { Game } from '../../src/contracts/game';
import type { Item } from '../../src/contracts/topic';
import { NEW_ROUND, ROUND_SECONDS, advance, phaseMs, shoot, showsAnswer, type Round } from '../../src/rules/gameRound';
import { dealTurns, type Turn } from '../../src/rules/gameTurns';
import type { Random } from '../../src/rules/random';
import { gameStars } from '../../src/rules/stars';

type Player = (turn: Turn, round: Round, random: Random) => Item;

const ROUNDS = 1000;

const anyOf = (items: Item[], random: Random) => items[(random() * items.length) | 0];
const blind: Player = ({ choices }, _, random) => anyOf(choices, random);
/** The best that can be done without listening. */
const watchful: Player = ({ choices, target }, round, random) => {
  const untried = choices.filter(({ id }) => !round.misses.includes(id));
  return showsAnswer(round) ? target : anyOf(untried, random);
};
const slipsOnce: Player = ({ choices, target }, { turn, misses }) =>
  turn === 3 && !misses.length ? choices.find((choice) => choice !== target)! : target;

/** The share of rounds that earn `stars`, for a player who takes `tapMs` over each tap. */
function shareEarning(stars: number, game: Game, player: Player, tapMs: number): number {
  // The shared seeded source repeats within a few rounds.
  let state = 20_260_101;
  const random = () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
  const turns = dealTurns(game, TURN_SOURCE, { seen: {}, memory: {} }, random);
  let earned = 0;
  for (let played = 0; played < ROUNDS; played++) {
    let round = NEW_ROUND;
    for (let now = tapMs; now < ROUND_SECONDS * 1000; now += tapMs) {
      const turn = turns[round.turn];
      round = shoot(round, player(turn, round, random).id);
      for (; round.phase !== 'asking'; round = advance(round, turn.target.id)) now += phaseMs(round, game.id);
    }
    if (gameStars(round.hits) >= stars) earned++;
  }
  return earned / ROUNDS;
}

describe.each(GAMES)('$id', (game) => {
  test('guessing at any speed earns two stars in under one round of ten', () => {
    const shares = [blind, watchful].flatMap((player) =>
      [1, 200, 1000].map((tapMs) => shareEarning(2, game, player, tapMs)),
    );
    expect(Math.max(...shares)).toBeLessThan(0.1);
  });

  test('a child who knows the answers earns three, at four seconds a turn or with a slip', () => {
    expect(shareEarning(3, game, ({ target }) => target, 4000)).toBe(1);
    expect(shareEarning(3, game, slipsOnce, 3000)).toBe(1);
  });
});
