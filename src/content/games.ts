import type { Game } from '../contracts/game';
import type { GameId } from '../contracts/records';
import type { TurnSource } from '../rules/gameTurns';
import { CONFUSED_SOUNDS } from './confusedSounds';
import games from './generated/games.json';
import { itemsOf } from './topics';

export const GAMES = games as unknown as Game[];
export const TURN_SOURCE: TurnSource = { itemsOf, confusedSounds: CONFUSED_SOUNDS };

export function gameById(gameId: GameId): Game {
  const game = GAMES.find(({ id }) => id === gameId);
  if (!game) throw new Error(`There is no game "${gameId}"`);
  return game;
}
