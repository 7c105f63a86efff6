import type { JSX } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { pictures } from '../../content/labels';
import { gameVisual } from '../../rules/gameTurns';
import { TOUCH } from '../../theme';
import { VisualView } from '../VisualView';
import { Picture } from '../Picture';
import { stopFlings } from '../stopFlings';
import { Confetti } from './Confetti';
import { aimedAt, archIn, placed, scaleOf, square } from './gameLayout';
import { shotBox, type SceneProps } from './sceneProps';
import { Flight } from './Flight';
import { StillPicture } from './StillPicture';
import { Targets } from './Targets';

const KICK_FROM_PX = 16;

/** A swipe from the ball kicks it that way. A tap on a goal does the same. */
export function BallScene(props: SceneProps): JSX.Element {
  const { round, turn, width, height, onPick } = props;
  const goals = archIn(props);
  const [size, scale] = [goals[0].width, scaleOf(props)];
  const ball = square(width / 2, height - scale * 0.17, Math.max(TOUCH, scale * 0.2));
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
      <Targets {...props} boxes={goals} image={pictures.games.goal}>
        {(item) => <VisualView visual={gameVisual(item)} width={size * 0.64} />}
      </Targets>
      <StillPicture
        image={pictures.games.kicker}
        box={square(ball.x - scale * 0.26, height - scale * 0.23, scale * 0.38)}
      />
      <GestureDetector gesture={kick}>
        <View ref={stopFlings} testID="ball" collapsable={false} style={placed(ball)}>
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
      {goal && round.phase === 'hit' && <Confetti around={goal} />}
    </>
  );
}
