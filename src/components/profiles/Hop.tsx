import type { JSX, ReactNode } from 'react';
import { Animated } from 'react-native';
import { usePlayhead } from '../../hooks/usePlayhead';

interface HopProps {
  /** It hops when this changes, and rests while it is null. */
  take: number | null;
  children: ReactNode;
}

const BEATS = [0, 0.35, 0.7, 1];

export function Hop({ take, children }: HopProps): JSX.Element {
  const playhead = usePlayhead(take, 550);
  // An album has dozens that never hop, and a transform is costly to attach.
  if (take === null) return <Animated.View>{children}</Animated.View>;
  const transform = [
    { translateY: playhead.interpolate({ inputRange: BEATS, outputRange: [0, -12, 2, 0] }) },
    { rotate: playhead.interpolate({ inputRange: BEATS, outputRange: ['0deg', '-8deg', '5deg', '0deg'] }) },
  ];
  return <Animated.View style={{ transform }}>{children}</Animated.View>;
}
