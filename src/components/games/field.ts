import type { ViewStyle } from 'react-native';
import type { Box, Size } from './gameLayout';
import type { Round } from '../../rules/gameRound';
import type { Game } from '../../contracts/game';
import type { Turn } from '../../rules/gameTurns';

export interface FieldProps extends Size {
  game: Game;
  round: Round;
  turn: Turn;
  /** The turns whose targets have been hit, oldest first. */
  solved: readonly Turn[];
  onPick: (choiceId: string) => void;
}

/** How long a ball, a food or the brush is in the air. */
export const FLIGHT_MS = 450;

export function placed({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', start: x - width / 2, top: y - height / 2, width, height };
}

/** For whatever is only looked at. */
export function scenery(box: Box): ViewStyle {
  return { ...placed(box), pointerEvents: 'none' };
}

/** Where the choice that was shot at stands. `boxes` are in the order of the turn's choices. */
export function shotBox({ round, turn }: FieldProps, boxes: readonly Box[]): Box | undefined {
  return boxes[turn.choices.findIndex(({ id }) => id === round.shot)];
}
