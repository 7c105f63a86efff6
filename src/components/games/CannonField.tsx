import type { JSX } from 'react';
import { pictures } from '../../content/labels';
import { square } from './gameLayout';
import { Burst } from './Burst';
import { Cannon } from './Cannon';
import { Choice } from './Choice';
import { placed, shotBox, type FieldProps } from './field';
import { Flight } from './Flight';
import { Prop } from './Prop';
import { Sign } from './Sign';

/** The targets stand in an arch, so that none is in the way of another. */
export function CannonField(props: FieldProps): JSX.Element {
  const { round, turn, width, height, onPick } = props;
  const size = width * 0.31;
  const spare = Math.max(0, height - width * 1.25);
  const high = width * 0.32 + spare * 0.25;
  const low = high + size + spare * 0.15;
  const targets = [
    square(width * 0.18, low, size),
    square(width * 0.33, high, size),
    square(width * 0.67, high, size),
    square(width * 0.82, low, size),
  ];
  const cannon = square(width / 2, height - width * 0.22, width * 0.5);
  const target = shotBox(props, targets);

  return (
    <>
      {turn.choices.map((item, index) => (
        <Choice key={item.id} item={item} round={round} onPress={() => onPick(item.id)} style={placed(targets[index])}>
          <Prop image={pictures.games.target} box={square(size / 2, size / 2, size)} />
          <Sign item={item} size={size * 0.8} />
        </Choice>
      ))}
      {target && round.phase !== 'hit' && (
        <Flight
          image={pictures.games.toyBall}
          from={square(cannon.x, cannon.y, width * 0.12)}
          to={square(target.x, target.y, width * 0.14)}
          returning={round.phase === 'missed'}
          spin={360}
        />
      )}
      <Cannon box={cannon} firingAt={target} />
      {target && round.phase === 'hit' && <Burst around={target} />}
    </>
  );
}
