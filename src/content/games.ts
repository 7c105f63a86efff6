import type { Game } from '../contracts/game';
import type { GameId } from '../contracts/records';
import games from './generated/games.json';

export const GAMES = games as unknown as Game[];

export function gameById(gameId: GameId): Game {
  const game = GAMES.find(({ id }) => id === gameId);
  if (!game) throw new Error(`There is no game "${gameId}"`);
  return game;
}
