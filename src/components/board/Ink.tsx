import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type TouchData } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Stroke } from '../../contracts/guide';
import { ignoreEdgeSwipe } from '../../hooks/useSystemBack';
import { stopFlings } from '../stopFlings';
import { colours } from '../../theme';
import { afterLanding, afterLift, afterMove, penOf, type Finger } from './fingers';
import { Layer } from './Layer';
import { DOT_WIDTH, INK_WIDTH, PEN, dotsPath, pathOf, strokePath } from './paths';

interface InkProps {
  size: number;
  strokes: Stroke[];
  /** Takes no more ink. */
  finished: boolean;
  onTouch: () => void;
  onStroke: (stroke: Stroke) => void;
}

const LivePath = Animated.createAnimatedComponent(Path);

/** The child's drawing. The stroke under the finger lives in shared values, so that a move renders nothing in React. */
export function Ink({ size, strokes, finished, onTouch, onStroke }: InkProps): JSX.Element {
  const fingers = useSharedValue<Finger[]>([]);
  const path = useSharedValue('');

  const pointOf = ({ x, y }: TouchData): Point => {
    'worklet';
    return { x: x / size, y: y / size };
  };
  const follow = (touches: TouchData[], step: typeof afterMove): void => {
    'worklet';
    const moved = touches.reduce((now, touch) => step(now, touch.id, pointOf(touch)), fingers.get());
    const pen = penOf(moved);
    fingers.set(moved);
    if (pen) path.set(strokePath(pen.points));
  };
  const lift = (lifted: readonly { id: number }[]): void => {
    'worklet';
    for (const { id } of lifted) {
      const wasPen = penOf(fingers.get())?.id === id;
      const { fingers: left, stroke } = afterLift(fingers.get(), id);
      fingers.set(left);
      if (stroke) scheduleOnRN(onStroke, stroke);
      else if (wasPen) path.set('');
    }
  };
  // The pan's own position is the mean of all fingers, so each is followed through the raw touches.
  const pan = Gesture.Pan()
    .withTestId('ink')
    .minDistance(0)
    .onTouchesDown(({ changedTouches }) => {
      if (finished) return;
      follow(changedTouches, afterLanding);
      scheduleOnRN(onTouch);
    })
    .onTouchesMove(({ changedTouches }) => follow(changedTouches, afterMove))
    .onTouchesUp(({ changedTouches }) => lift(changedTouches))
    // Android takes a stroke from the screen's edge for Back, and cancels it first.
    .onTouchesCancelled(() => scheduleOnRN(ignoreEdgeSwipe))
    .onFinalize(() => lift(fingers.get()));
  // It stays after the lift, so that nothing blinks while React takes the stroke over.
  const live = useAnimatedProps(() => ({ d: path.get() }));

  return (
    <>
      <Layer>
        <Path {...PEN} testID="board-ink" d={pathOf(strokes)} stroke={colours.primary} strokeWidth={INK_WIDTH} />
        <Path {...PEN} d={dotsPath(strokes)} stroke={colours.primary} strokeWidth={DOT_WIDTH} />
      </Layer>
      <Layer>
        <LivePath {...PEN} testID="board-live" animatedProps={live} stroke={colours.primary} strokeWidth={INK_WIDTH} />
      </Layer>
      <GestureDetector gesture={pan}>
        <View ref={stopFlings} collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </>
  );
}
