import type { JSX } from 'react';
import { pictures } from '../../content/labels';
import { Confetti } from './Confetti';
import { Cannon } from './Cannon';
import { Choice } from './Choice';
import { archIn, placed, scaleOf, square } from './gameLayout';
import { shotBox, type SceneProps } from './sceneProps';
import { Flight } from './Flight';
import { StillPicture } from './StillPicture';
import { TargetText } from './TargetText';

export function CannonScene(props: SceneProps): JSX.Element {
  const { round, turn, width, height, onPick } = props;
  const targets = archIn(props);
  const [size, scale] = [targets[0].width, scaleOf(props)];
  const cannon = square(width / 2, height - scale * 0.22, scale * 0.5);
  const target = shotBox(props, targets);

  return (
    <>
      {turn.choices.map((item, index) => (
        <Choice
          key={item.id}
          item={item}
          round={round}
          turn={turn}
          onPress={() => onPick(item.id)}
          style={placed(targets[index])}
        >
          <StillPicture image={pictures.games.target} box={square(size / 2, size / 2, size)} />
          <TargetText item={item} size={size * 0.8} />
        </Choice>
      ))}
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
