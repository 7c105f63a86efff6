import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type TouchData } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point, Stroke } from '../../contracts/guide';
import { stopFlings } from '../stopFlings';
import { colours } from '../../theme';
import { Layer } from './Layer';
import { DOT_WIDTH, INK_WIDTH, PEN, dotsPath, lineTo, pathOf, startAt } from './paths';

interface InkProps {
  size: number;
  strokes: Stroke[];
  onTouch: () => void;
  onStroke: (stroke: Stroke) => void;
}

const LivePath = Animated.createAnimatedComponent(Path);
/** A smaller move, as a share of the board, is the tremble of a resting finger. */
const LEAST_MOVE = 0.008;

/** The child's drawing. The stroke under the finger lives in shared values, so that a move renders nothing in React. */
export function Ink({ size, strokes, onTouch, onStroke }: InkProps): JSX.Element {
  const finger = useSharedValue<number | null>(null);
  const points = useSharedValue<Stroke>([]);
  const path = useSharedValue('');

  const pointOf = ({ x, y }: TouchData): Point => {
    'worklet';
    return { x: x / size, y: y / size };
  };
  const lift = (): void => {
    'worklet';
    if (finger.get() === null) return;
    finger.set(null);
    scheduleOnRN(onStroke, points.get());
  };
  // The pan's own position is the mean of all fingers, so the first finger is followed through the raw touches.
  const pan = Gesture.Pan()
    .withTestId('ink')
    .minDistance(0)
    .onTouchesDown(({ changedTouches: [touch] }) => {
      if (finger.get() !== null) return;
      finger.set(touch.id);
      points.set([pointOf(touch)]);
      path.set(startAt(pointOf(touch)));
      scheduleOnRN(onTouch);
    })
    .onTouchesMove(({ changedTouches }) => {
      const touch = changedTouches.find(({ id }) => id === finger.get());
      if (!touch) return;
      const [point, last] = [pointOf(touch), points.get()[points.get().length - 1]];
      if (Math.hypot(point.x - last.x, point.y - last.y) < LEAST_MOVE) return;
      points.set([...points.get(), point]);
      path.set(path.get() + lineTo(point));
    })
    .onTouchesUp(({ changedTouches }) => {
      if (changedTouches.some(({ id }) => id === finger.get())) lift();
    })
    .onFinalize(lift);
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
