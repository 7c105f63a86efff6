import type { Room } from '../../contracts/activity';
import type { Game } from '../../contracts/game';
import type { Round } from '../../rules/gameRound';
import type { Turn } from '../../rules/gameTurns';
import type { Box } from './gameLayout';

export interface SceneProps extends Room {
  game: Game;
  round: Round;
  turn: Turn;
  /** The turns whose targets have been hit, oldest first. */
  solved: readonly Turn[];
  onPick: (choiceId: string) => void;
}

/** Where the choice that was shot at stands. `boxes` are in the order of the turn's choices. */
export function shotBox({ round, turn }: SceneProps, boxes: readonly Box[]): Box | undefined {
  return boxes[turn.choices.findIndex(({ id }) => id === round.shot)];
}
