import type { ComponentType } from 'react';
import { labels, pictures } from '../../content/labels';
import type { GameId } from '../../contracts/records';
import type { RoundVoice } from './useRound';
import { isColouring, type Turn } from '../../rules/gameTurns';
import { BallScene } from './BallScene';
import { BalloonScene } from './BalloonScene';
import { BodyScene } from './BodyScene';
import { CannonScene } from './CannonScene';
import type { SceneProps } from './sceneProps';
import { KitchenScene } from './KitchenScene';
import type { BackdropArt } from './Backdrop';

interface GameScene extends RoundVoice {
  Scene: ComponentType<SceneProps>;
  backdrop: BackdropArt;
}

const [says, shows] = [labels.games, pictures.games];

function bodyPrompt({ figure }: Turn): string {
  if (!figure) return says.colour;
  return isColouring(figure) ? says.paint : says.touch;
}

/** How each game looks and sounds. */
export const GAME_SCENES: Record<GameId, GameScene> = {
  balloons: {
    Scene: BalloonScene,
    backdrop: { colour: '#B5E2FF', sky: shows.sky, bottom: shows.meadow },
    promptOf: () => says.pop,
    pops: true,
  },
  ball: {
    Scene: BallScene,
    backdrop: { colour: '#5DBE55', top: shows.stands, bottom: shows.pitch },
    promptOf: () => says.kick,
  },
  cannon: {
    Scene: CannonScene,
    backdrop: { colour: '#3D36A8', top: shows.awning, bottom: shows.ring },
    promptOf: () => says.aim,
  },
  kitchen: {
    Scene: KitchenScene,
    backdrop: { colour: '#FFE8D1', bottom: shows.counter },
    promptOf: () => says.cook,
  },
  body: {
    Scene: BodyScene,
    backdrop: { colour: '#D2F1EE', top: shows.garland, bottom: shows.playroom },
    promptOf: bodyPrompt,
  },
};
