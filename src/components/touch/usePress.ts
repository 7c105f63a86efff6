import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import type { GestureResponderEvent, PressableProps, View } from 'react-native';
import { noteTouch } from '../../hooks/useTapShield';
import { FOLLOWS_FINGERS, HOLD_MS, changedIn, forget, land, pointOf, type PressTarget } from './fingers';
import { isMisdirected, useFindable } from './secondFinger';
import { preventClick } from './TouchSurface';

interface PressHandlers {
  onLand?: () => void;
  onHold?: () => void;
  /** Is told whether `onHold` ran during this press. */
  onPress: (held: boolean) => void;
}

/** Whether the view is pressed, and props for its Pressable, which is left the mouse, keys and screen readers. */
export function usePress(
  view: RefObject<View | null>,
  disabled: boolean,
  handlers: PressHandlers,
): [boolean, PressableProps] {
  const [pressed, setPressed] = useState(false);
  const held = useRef(false);
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });
  const [target] = useState<PressTarget>(() => ({
    onLand: () => {
      held.current = false;
      setPressed(true);
      latest.current.onLand?.();
    },
    onLeave: () => setPressed(false),
    onTap: () => {
      latest.current.onPress(held.current);
      held.current = false;
    },
  }));
  useFindable(disabled ? null : target, view);
  useLayoutEffect(() => () => forget(target), [target, disabled]);
  useEffect(() => {
    if (!pressed) return;
    const timer = setTimeout(() => {
      held.current = true;
      latest.current.onHold?.();
    }, HOLD_MS);
    return () => clearTimeout(timer);
  }, [pressed]);

  const props = {
    ...FOLLOWS_FINGERS,
    onTouchStart: (event: GestureResponderEvent): void => {
      if (disabled || isMisdirected(event)) return;
      for (const touch of changedIn(event)) if (touch.target === event.nativeEvent.target) land(touch, target);
    },
    onTouchEnd: (event: GestureResponderEvent): void => {
      preventClick(event);
      FOLLOWS_FINGERS.onTouchEnd(event);
    },
    // A browser's menu would cancel a long touch.
    onContextMenu: preventClick,
    onPressIn: (): void => setPressed(true),
    onPressOut: target.onLeave,
    onPress: (event?: GestureResponderEvent): void => {
      if (event?.nativeEvent?.changedTouches) return;
      if (event?.nativeEvent?.pageX) noteTouch(pointOf(event.nativeEvent));
      target.onTap();
    },
  };
  return [pressed, props];
}
