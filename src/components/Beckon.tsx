import type { JSX, ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { usePlayhead } from '../hooks/usePlayhead';

interface BeckonProps {
  /** It beckons each time this changes, and is still while it is null. */
  take: string | number | null;
  /** How large it grows. */
  swell?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

const BECKON_MS = 1800;

/** Swells twice, to show a child who can't read what to press. */
export function Beckon({ take, swell = 1.18, style, children }: BeckonProps): JSX.Element {
  const scale = usePlayhead(take, BECKON_MS).interpolate({
    inputRange: [0, 0.15, 0.5, 0.85, 1],
    outputRange: [1, swell, 1, swell, 1],
  });
  return <Animated.View style={[style, { transform: [{ scale }] }]}>{children}</Animated.View>;
}
