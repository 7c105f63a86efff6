import type { JSX } from 'react';
import { View } from 'react-native';
import { pictures } from '../../content/labels';
import type { Figure } from '../../contracts/game';
import { frameFor, spotsOf, square, type Box } from './gameLayout';
import { colouringAfter, isColouring } from '../../rules/gameTurns';
import { TOUCH, space } from '../../theme';
import { CARD } from '../layout';
import { Picture } from '../Picture';
import { Burst } from './Burst';
import { Choice } from './Choice';
import { placed, scenery, type FieldProps } from './field';
import { FigureView } from './FigureView';
import { Flight } from './Flight';
import { Prop } from './Prop';

/** Three kinds of turn: touch a part, take a colour from the palette, and put it on a region. */
export function BodyField({ game, round, turn, solved, width, height, onPick }: FieldProps): JSX.Element {
  const figure = turn.figure ?? (game.figures?.find(isColouring) as Figure);
  const colouring = isColouring(figure);
  const { brush, fills } = colouringAfter(solved, game.paints);

  const well = Math.max(TOUCH, width * 0.21);
  const palette = { x: width / 2, y: space.sm + well / 2, width: width - space.md, height: well };
  const frame = frameFor(figure, { width, height }, colouring ? well + space.sm : 0);
  const boxesOf = (choiceId: string): Box[] => {
    if (turn.figure) return spotsOf(figure, choiceId, frame);
    const place = turn.choices.findIndex(({ id }) => id === choiceId) - (turn.choices.length - 1) / 2;
    return [square(palette.x + (place * palette.width) / turn.choices.length, palette.y, well)];
  };
  const shot = round.shot === undefined ? [] : boxesOf(round.shot);
  const painting = colouring && turn.figure && brush;
  const brushRest = square(palette.x + well / 2, palette.y, well * 0.9);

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
            onPress={() => onPick(item.id)}
            style={placed(box)}
          >
            {!turn.figure && <Picture image={item.image} size={well * 0.9} />}
          </Choice>
        )),
      )}
      {painting && <Prop image={brush.image} box={{ ...brushRest, x: palette.x - well / 2 }} />}
      {painting && !shot[0] && <Prop image={pictures.games.brush} box={brushRest} />}
      {painting && shot[0] && (
        <Flight
          image={pictures.games.brush}
          from={brushRest}
          to={square(shot[0].x + well * 0.4, shot[0].y - well * 0.4, brushRest.width)}
          returning={round.phase === 'missed'}
        />
      )}
      {round.phase === 'hit' && shot.map((box) => <Burst key={box.x} around={{ ...box, width: well * 1.2 }} />)}
    </>
  );
}
