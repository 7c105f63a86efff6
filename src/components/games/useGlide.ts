import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useReducedMotion } from '../../hooks/useReducedMotion';

const SLOWING = Easing.out(Easing.quad);

/** Starts at 0 and glides to `target`, slowing as it arrives. With reduced motion it is there at once. */
export function useGlide(target: number, duration: number): SharedValue<number> {
  const reducedMotion = useReducedMotion();
  const value = useSharedValue(reducedMotion ? target : 0);
  useEffect(() => {
    value.set(reducedMotion ? target : withTiming(target, { duration, easing: SLOWING }));
  }, [value, target, duration, reducedMotion]);
  return value;
}
