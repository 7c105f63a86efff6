import type { ComponentType } from 'react';
import { labels, pictures } from '../../content/labels';
import type { GameId } from '../../contracts/records';
import type { RoundStyle } from './useRound';
import { isColouring, type Turn } from '../../rules/gameTurns';
import { BallField } from './BallField';
import { BalloonField } from './BalloonField';
import { BodyField } from './BodyField';
import { CannonField } from './CannonField';
import { FLIGHT_MS, type FieldProps } from './field';
import { KitchenField } from './KitchenField';
import type { Backdrop } from './Scene';

interface Kind extends RoundStyle {
  Field: ComponentType<FieldProps>;
  backdrop: Backdrop;
}

const [says, shows] = [labels.games, pictures.games];

function bodyPrompt({ figure }: Turn): string {
  if (!figure) return says.colour;
  return isColouring(figure) ? says.paint : says.touch;
}

/** All that sets one game apart from another, besides its pools. */
export const KINDS: Record<GameId, Kind> = {
  balloons: {
    Field: BalloonField,
    backdrop: { colour: '#B5E2FF', top: shows.sky, bottom: shows.meadow },
    promptOf: () => says.pop,
    flightMs: 0,
    pops: true,
  },
  ball: {
    Field: BallField,
    backdrop: { colour: '#5DBE55', top: shows.stands, bottom: shows.pitch },
    promptOf: () => says.kick,
    flightMs: FLIGHT_MS,
  },
  cannon: {
    Field: CannonField,
    backdrop: { colour: '#3D36A8', top: shows.awning, bottom: shows.ring },
    promptOf: () => says.aim,
    flightMs: FLIGHT_MS,
  },
  kitchen: {
    Field: KitchenField,
    backdrop: { colour: '#FFE8D1', bottom: shows.counter },
    promptOf: () => says.cook,
    flightMs: FLIGHT_MS,
  },
  body: {
    Field: BodyField,
    backdrop: { colour: '#D2F1EE', top: shows.garland, bottom: shows.playroom },
    promptOf: bodyPrompt,
    flightMs: FLIGHT_MS / 2,
  },
};
