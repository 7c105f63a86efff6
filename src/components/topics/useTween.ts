import { useEffect, useRef, useState } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';

/** Follows `target` smoothly, starting on it. It costs nothing until the target changes. */
export function useTween(target: number, duration: number): number {
  const reducedMotion = useReducedMotion();
  const [shown, setShown] = useState(target);
  const latest = useRef(target);
  useEffect(() => {
    if (latest.current === target) return;
    const value = new Animated.Value(latest.current);
    value.addListener((step) => setShown((latest.current = step.value)));
    const animation = Animated.timing(value, {
      toValue: target,
      duration: reducedMotion ? 0 : duration,
      useNativeDriver: false,
    });
    animation.start();
    return animation.stop;
  }, [target, duration, reducedMotion]);
  return shown;
}
