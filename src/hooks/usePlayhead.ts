import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

/** Runs from 0 to 1 each time `take` changes. It rests at 1 while `take` is null, or motion is reduced and not `asked` for. */
export function usePlayhead(take: string | number | null, duration: number, asked = false): Animated.Value {
  const reducedMotion = useReducedMotion();
  const still = (reducedMotion && !asked) || take === null;
  const [playhead] = useState(() => new Animated.Value(still ? 1 : 0));
  useEffect(() => {
    playhead.setValue(still ? 1 : 0);
    if (still) return;
    const easing = Easing.inOut(Easing.quad);
    const animation = Animated.timing(playhead, {
      toValue: 1,
      duration,
      easing,
      useNativeDriver: Platform.OS !== 'web',
    });
    animation.start();
    return animation.stop;
  }, [take, duration, still, playhead]);
  return playhead;
}
