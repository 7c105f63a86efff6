import type { JSX } from 'react';
import { View } from 'react-native';
import { pictures } from '../../content/labels';
import type { Figure } from '../../contracts/game';
import { colouringAfter, isColouring } from '../../rules/gameTurns';
import { space } from '../../theme';
import { CARD } from '../layout';
import { Picture } from '../Picture';
import { Confetti } from './Confetti';
import { Choice } from './Choice';
import { frameFor, paletteIn, placed, scenery, spotsOf, square, type Box } from './gameLayout';
import type { SceneProps } from './sceneProps';
import { FigureView } from './FigureView';
import { Flight } from './Flight';
import { StillPicture } from './StillPicture';

/** A small screen can't hold five finger-sized spots in a row. Where they overlap, a touch goes to the one asked for. */
const ON_TOP = { zIndex: 1 };

/** Three kinds of turn: touch a part, take a colour from the palette, and put it on a region. */
export function BodyScene({ game, round, turn, solved, width, height, onPick }: SceneProps): JSX.Element {
  const figure = turn.figure ?? (game.figures?.find(isColouring) as Figure);
  const colouring = isColouring(figure);
  const { brush, fills } = colouringAfter(solved, game.paints);

  const scene = { width, height };
  const { palette, well, wellAt } = paletteIn(scene, game.choices);
  const frame = frameFor(figure, scene, colouring ? well + space.sm : 0);
  const boxesOf = (choiceId: string): Box[] =>
    turn.figure
      ? spotsOf(figure, choiceId, frame, scene)
      : [wellAt(turn.choices.findIndex(({ id }) => id === choiceId))];
  const shot = round.shot === undefined ? [] : boxesOf(round.shot);
  const painting = colouring && turn.figure && brush;
  const [paintRest, brushRest] = [wellAt(game.choices / 2 - 1), wellAt(game.choices / 2)].map(({ x, y }) =>
    square(x, y, well * 0.9),
  );

  return (
    <>
      <FigureView figure={figure} frame={frame} fills={fills} />
      {colouring && <View style={[scenery(palette), CARD]} />}
      {turn.choices.flatMap((item) =>
        boxesOf(item.id).map((box) => (
          <Choice
            key={`${item.id}:${box.x}`}
            item={item}
            round={round}
            turn={turn}
            onPress={() => onPick(item.id)}
            style={[placed(box), item === turn.target && ON_TOP]}
          >
            {!turn.figure && <Picture image={item.image} size={well * 0.9} />}
          </Choice>
        )),
      )}
      {painting && <StillPicture image={brush.image} box={paintRest} />}
      {painting && !shot[0] && <StillPicture image={pictures.games.brush} box={brushRest} />}
      {painting && shot[0] && (
        <Flight
          image={pictures.games.brush}
          from={brushRest}
          to={square(shot[0].x + well * 0.4, shot[0].y - well * 0.4, brushRest.width)}
          returning={round.phase === 'missed'}
        />
      )}
      {round.phase === 'hit' && shot.map((box) => <Confetti key={box.x} around={{ ...box, width: well * 1.2 }} />)}
    </>
  );
}
