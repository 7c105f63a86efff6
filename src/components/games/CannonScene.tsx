import type { JSX } from 'react';
import { pictures } from '../../content/labels';
import { Confetti } from './Confetti';
import { Cannon } from './Cannon';
import { archIn, scaleOf, square } from './gameLayout';
import { shotBox, type SceneProps } from './sceneProps';
import { Flight } from './Flight';
import { Targets } from './Targets';
import { TargetText } from './TargetText';

export function CannonScene(props: SceneProps): JSX.Element {
  const { round, width, height } = props;
  const targets = archIn(props);
  const [size, scale] = [targets[0].width, scaleOf(props)];
  const cannon = square(width / 2, height - scale * 0.22, scale * 0.5);
  const target = shotBox(props, targets);

  return (
    <>
      <Targets {...props} boxes={targets} image={pictures.games.target}>
        {(item) => <TargetText item={item} size={size * 0.8} />}
      </Targets>
      {target && round.phase !== 'hit' && (
        <Flight
          image={pictures.games.toyBall}
          from={square(cannon.x, cannon.y, scale * 0.12)}
          to={square(target.x, target.y, scale * 0.14)}
          returning={round.phase === 'missed'}
          spin={360}
        />
      )}
      <Cannon box={cannon} firingAt={target} />
      {target && round.phase === 'hit' && <Confetti around={target} />}
    </>
  );
}
