import { useState, type JSX, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type ViewProps } from 'react-native';
import {
  Gesture,
  GestureDetector,
  GestureHandlerRootView,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import { cancel, lift, move, type Touch } from './fingers';
import { landByPosition } from './secondFinger';

function touchesOf({ changedTouches }: GestureTouchEvent): Touch[] {
  return changedTouches.map(({ id, absoluteX, absoluteY }) => ({ identifier: id, pageX: absoluteX, pageY: absoluteY }));
}

function createRescue(): { pan: PanGesture; watch: ViewProps } {
  /** The view that React Native sends every touch to, until a drag or a scroll cancels them. */
  let receiver: GestureResponderEvent['target'] | undefined;
  const isDelivering = (): boolean => Boolean(receiver?.isConnected);
  const rescued = new Set<Touch['identifier']>();
  const stillDown = ({ identifier }: Touch): boolean => rescued.has(identifier);
  const letGo = ({ identifier }: Touch): boolean => rescued.delete(identifier);

  // It never activates, so it takes nothing from other gestures.
  const pan = Gesture.Pan()
    .withTestId('finger-rescue')
    .manualActivation(true)
    .runOnJS(true)
    .onTouchesDown((event) => {
      if (isDelivering()) return;
      for (const touch of touchesOf(event)) {
        // A finger that lands on an empty glass is number 0, and React Native starts afresh with it.
        if (touch.identifier === 0 && event.allTouches.length === 1) continue;
        rescued.add(touch.identifier);
        landByPosition(touch);
      }
    })
    .onTouchesMove((event) => touchesOf(event).filter(stillDown).forEach(move))
    .onTouchesUp((event) => touchesOf(event).filter(letGo).forEach(lift))
    .onTouchesCancelled((event) => touchesOf(event).filter(letGo).forEach(cancel));
  const watch: ViewProps = {
    onTouchStart: ({ target }) => void (receiver = target),
    onTouchCancel: () => void (receiver = undefined),
  };
  return { pan, watch };
}

/**
 * React Native sends every finger to the view under the first. Once that view is gone, as when a thumb rests through
 * a change of question, it drops them all until the glass is empty. Gesture Handler still sees them, and passes them on.
 */
export function FingerRescue({ children }: { children: ReactNode }): JSX.Element {
  const [{ pan, watch }] = useState(createRescue);
  return (
    <GestureHandlerRootView>
      <GestureDetector gesture={pan}>
        <View {...watch} collapsable={false} style={{ flex: 1 }}>
          {children}
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
