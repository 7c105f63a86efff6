import { useState, type JSX } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { pictures } from '../../content/labels';
import { useDropZones } from '../../hooks/useDropZones';
import { TOUCH, radii, space } from '../../theme';
import { Draggable } from '../Draggable';
import { Picture } from '../Picture';
import { Confetti } from './Confetti';
import { Choice } from './Choice';
import { isWide, placed, scenery, square } from './gameLayout';
import { shotBox, type SceneProps } from './sceneProps';
import { Flight } from './Flight';
import { StillPicture } from './StillPicture';

/** Where the last few foods float, in pot widths from the middle of the broth. */
const AFLOAT = [-0.24, 0.24, -0.12, 0.12];

export function KitchenScene(props: SceneProps): JSX.Element {
  const { round, turn, solved, width, height, onPick } = props;
  const { zone, dropAt } = useDropZones();
  const [wasDragged, setWasDragged] = useState(false);

  const potSize = Math.min(width * 0.62, height * 0.4);
  const pot = square(width / 2, height - width * 0.13 - potSize * 0.46, potSize);
  const broth = square(pot.x, pot.y - potSize * 0.12, potSize * 0.24);
  const rows = isWide(props) ? 1 : 2;
  const columns = Math.ceil(turn.choices.length / rows);
  const step = Math.max(
    TOUCH + space.md,
    Math.floor(Math.min((width * 0.8) / columns, (pot.y - potSize * 0.4) / rows)),
  );
  const size = step - space.md;
  const larder = {
    x: width / 2,
    y: (rows * step) / 2,
    width: columns * step - space.md,
    height: rows * step - space.md,
  };
  const foods = turn.choices.map((_, index) =>
    square(larder.x + ((index % columns) - (columns - 1) / 2) * step, (Math.floor(index / columns) + 0.5) * step, size),
  );
  const shelved = shotBox(props, foods);
  const food = turn.choices.find(({ id }) => id === round.shot);
  const add = (choiceId: string, dragged: boolean): void => {
    setWasDragged(dragged);
    onPick(choiceId);
  };

  return (
    <>
      {[...new Set(foods.map(({ y }) => y))].map((y) => (
        <Shelf key={y} style={scenery({ x: width / 2, y: y + size / 2, width: width * 0.84, height: size * 0.1 })} />
      ))}
      <StillPicture image={pictures.games.pot} box={pot} />
      <View {...zone('pot')} testID="pot" style={scenery({ ...pot, width: potSize * 1.2 })} />
      {solved
        .slice(0, round.turn)
        .slice(-AFLOAT.length)
        .map(({ target }, index) => (
          <StillPicture
            key={index}
            image={target.image}
            box={square(broth.x + AFLOAT[index] * potSize, broth.y, potSize * 0.17)}
          />
        ))}
      <Larder style={placed(larder)}>
        {turn.choices.map((item) => (
          <Draggable
            key={item.id}
            name={item.id}
            disabled={round.phase !== 'asking'}
            onTap={() => add(item.id, false)}
            onDrop={(at) => dropAt(at, () => add(item.id, true))}
          >
            {(onPress) => (
              <Choice item={item} round={round} turn={turn} onPress={onPress} style={{ width: size, height: size }}>
                {item !== food && <Picture image={item.image} size={size * 0.94} />}
              </Choice>
            )}
          </Draggable>
        ))}
      </Larder>
      {food && shelved && round.phase === 'missed' && (
        <Flight image={food.image} from={square(broth.x, broth.y, size)} to={shelved} arc={size / 2} />
      )}
      {food && shelved && round.phase !== 'missed' && (
        <Flight image={food.image} from={wasDragged ? square(broth.x, broth.y - size / 3, size) : shelved} to={broth} />
      )}
      {round.phase === 'hit' && <Confetti around={{ ...broth, width: potSize * 0.6 }} />}
    </>
  );
}

const Shelf = styled.View`
  border-radius: ${radii.round}px;
  background-color: #c98549;
`;

const Larder = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${space.md}px;
`;
