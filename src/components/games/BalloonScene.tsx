import type { JSX } from 'react';
import { space } from '../../theme';
import { BALLOON_SHAPE, Balloon } from './Balloon';
import type { SceneProps } from './sceneProps';

/** Light enough for a dark letter. */
const SKINS = ['#FF9AA2', '#FFD54F', '#C3B8FF', '#FFB26B', '#8FE3B0'];
/** Each lane's pace, and how far its two ends lie from the scene's edges, in balloon heights. */
const LANES = [
  { riseMs: 9000, top: 0.5, bottom: 0.3 },
  { riseMs: 7000, top: 0, bottom: 0.9 },
  { riseMs: 10000, top: 0.7, bottom: 0.1 },
  { riseMs: 8000, top: 0.2, bottom: 0.6 },
];

export function BalloonScene({ round, turn, width, height, onPick }: SceneProps): JSX.Element {
  const lane = (width - space.sm) / turn.choices.length;
  const size = Math.min(lane, height * 0.32);
  const tall = size * BALLOON_SHAPE;
  return (
    <>
      {turn.choices.map((item, index) => {
        const { riseMs, top, bottom } = LANES[(index + round.turn) % LANES.length];
        const y = space.sm + tall * (top + 0.5);
        return (
          <Balloon
            key={`${round.turn}:${item.id}`}
            item={item}
            round={round}
            turn={turn}
            colour={SKINS[(index + 2 * round.turn) % SKINS.length]}
            rest={{ x: space.xs + lane * (index + 0.5), y, width: size, height: tall }}
            climb={height - tall * (bottom + 0.5) - y}
            riseMs={riseMs}
            onPop={() => onPick(item.id)}
          />
        );
      })}
    </>
  );
}
