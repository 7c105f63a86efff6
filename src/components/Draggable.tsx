import { useImperativeHandle, useState, type JSX, type ReactNode, type Ref } from 'react';
import { View, type PointerEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { stopFlings } from './stopFlings';
import { SLIP } from './touch/fingers';
import type { Point } from '../hooks/useDropZones';

interface DraggableProps {
  /** Gets the centre of what was dropped, in the window. */
  onDrop: (at: Point) => void;
  /** The same move by tapping, for hands that can't drag yet. */
  onTap: () => void;
  disabled?: boolean;
  /** Names the gesture, for tests. */
  name: string;
  /** Draws the thing, whose own press must call `onPress`. */
  children: (onPress: () => void) => ReactNode;
  /** Its resting place, for use as a drop zone. A zone wrapped round it would keep it under its neighbours. */
  ref?: Ref<View | null>;
}

const DRAG_FROM_PX = 8;
const RETURN_MS = 180;

/** Follows the finger, and goes home when let go. It needs a GestureHandlerRootView above it. */
export function Draggable({ onDrop, onTap, disabled, name, children, ref }: DraggableProps): JSX.Element {
  const [home, setHome] = useState<View | null>(null);
  useImperativeHandle<View | null, View | null>(ref, () => home, [home]);
  const [lifted, setLifted] = useState(false);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  // A pan's own translation leaves out the move that set it off, which in a quick drag is long.
  const grabbed = useSharedValue({ x: 0, y: 0 });
  // In a browser the thing's own press ends too when a drag does, and must not act as well.
  const dragged = useSharedValue(false);
  const inHand = useSharedValue(false);

  const carryTo = (pageX: number, pageY: number): void => {
    'worklet';
    x.set(pageX - grabbed.get().x);
    y.set(pageY - grabbed.get().y);
  };
  // In a browser the pan drops each move that crosses the thing's edge, as the long moves of a quick drag do.
  const followPointer = ({ nativeEvent }: PointerEvent): void => {
    if (inHand.get()) carryTo(nativeEvent.clientX, nativeEvent.clientY);
  };
  const drop = (dx: number, dy: number): void => {
    if (Math.hypot(dx, dy) <= SLIP) return onTap();
    home?.measureInWindow((left, top, width, height) => onDrop({ x: left + width / 2 + dx, y: top + height / 2 + dy }));
  };
  const putDown = (): void => {
    setLifted(false);
    setTimeout(() => dragged.set(false), RETURN_MS);
  };
  const pan = Gesture.Pan()
    .withTestId(`drag-${name}`)
    .enabled(!disabled)
    .minDistance(DRAG_FROM_PX)
    .onBegin(({ absoluteX, absoluteY }) => grabbed.set({ x: absoluteX, y: absoluteY }))
    .onStart(({ absoluteX, absoluteY }) => {
      carryTo(absoluteX, absoluteY);
      dragged.set(true);
      inHand.set(true);
      scheduleOnRN(setLifted, true);
    })
    .onUpdate(({ absoluteX, absoluteY }) => carryTo(absoluteX, absoluteY))
    .onEnd((_, completed) => {
      inHand.set(false);
      if (completed) scheduleOnRN(drop, x.get(), y.get());
      scheduleOnRN(putDown);
      x.set(withTiming(0, { duration: RETURN_MS }));
      y.set(withTiming(0, { duration: RETURN_MS }));
    });
  const follow = useAnimatedStyle(() => ({ transform: [{ translateX: x.get() }, { translateY: y.get() }] }));

  return (
    <View ref={setHome} collapsable={false} style={{ zIndex: lifted ? 1 : 0 }}>
      <GestureDetector gesture={pan}>
        <Animated.View style={follow}>
          <View ref={stopFlings} onPointerMove={followPointer}>
            {children(() => dragged.get() || onTap())}
          </View>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}
