import type { JSX } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { pictures } from '../../content/labels';
import { aimedAt, square } from './gameLayout';
import { gameFace } from '../../rules/gameTurns';
import { TOUCH } from '../../theme';
import { FaceView } from '../FaceView';
import { Picture } from '../Picture';
import { Burst } from './Burst';
import { Choice } from './Choice';
import { placed, shotBox, type FieldProps } from './field';
import { Flight } from './Flight';
import { Prop } from './Prop';

const KICK_FROM_PX = 16;

/** A swipe from the ball kicks it that way. A tap on a goal does the same. */
export function BallField(props: FieldProps): JSX.Element {
  const { round, turn, width, height, onPick } = props;
  const size = Math.min(width * 0.42, height * 0.29);
  const far = width * 0.1 + size / 2 + Math.max(0, height - width * 1.3) * 0.2;
  const near = far + size;
  const goals = [square(width * 0.22, near, size), square(width / 2, far, size), square(width * 0.78, near, size)];
  const ball = square(width / 2, height - width * 0.17, Math.max(TOUCH, width * 0.2));
  const goal = shotBox(props, goals);

  const kick = Gesture.Pan()
    .withTestId('kick')
    .runOnJS(true)
    .minDistance(KICK_FROM_PX)
    .onEnd(({ x, y }, completed) => {
      const finger = { x: ball.x - ball.width / 2 + x, y: ball.y - ball.height / 2 + y };
      const choice = turn.choices[aimedAt(ball, finger, goals)];
      if (completed && choice) onPick(choice.id);
    });

  return (
    <>
      {turn.choices.map((item, index) => (
        <Choice key={item.id} item={item} round={round} onPress={() => onPick(item.id)} style={placed(goals[index])}>
          <Prop image={pictures.games.goal} box={square(size / 2, size / 2, size)} />
          <FaceView face={gameFace(item)} width={size * 0.64} />
        </Choice>
      ))}
      <Prop image={pictures.games.kicker} box={square(width * 0.25, height - width * 0.23, width * 0.38)} />
      <GestureDetector gesture={kick}>
        <View testID="ball" collapsable={false} style={placed(ball)}>
          {!goal && <Picture image={pictures.games.ball} size={ball.width} />}
        </View>
      </GestureDetector>
      {goal && (
        <Flight
          image={pictures.games.ball}
          from={ball}
          to={square(goal.x - size * 0.24, goal.y + size * 0.24, size * 0.28)}
          returning={round.phase === 'missed'}
          arc={size * 0.5}
          spin={720}
        />
      )}
      {goal && round.phase === 'hit' && <Burst around={goal} />}
    </>
  );
}
