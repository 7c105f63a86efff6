import { useEffect, useState, type JSX } from 'react';
import { Animated, Easing, Platform, StyleSheet } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';

interface PulseProps {
  colour: string;
  /** The corner radius of what it surrounds. */
  radius: number;
  /** How far it stands out. */
  reach: number;
  testID?: string;
}

const BEAT_MS = 1000;

/** A halo that swells and shrinks behind the sibling drawn after it. Under reduced motion it stands still, at its widest. */
export function Pulse({ colour, radius, reach, testID }: PulseProps): JSX.Element {
  const still = useReducedMotion();
  const [beat] = useState(() => new Animated.Value(0));
  useEffect(() => {
    beat.setValue(0);
    if (still) return;
    const timing = { toValue: 1, duration: BEAT_MS, easing: Easing.linear, useNativeDriver: Platform.OS !== 'web' };
    const loop = Animated.loop(Animated.timing(beat, timing));
    loop.start();
    return loop.stop;
  }, [beat, still]);
  const dipTo = (low: number): Animated.AnimatedInterpolation<number> =>
    beat.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, low, 1] });
  const look = {
    margin: -reach,
    borderRadius: radius + reach,
    backgroundColor: colour,
    pointerEvents: 'none',
  } as const;
  return (
    <Animated.View
      testID={testID}
      style={[StyleSheet.absoluteFill, look, { opacity: dipTo(0.3), transform: [{ scale: dipTo(0.93) }] }]}
    />
  );
}
