import type { JSX } from 'react';
import { Animated } from 'react-native';
import { pictures } from '../../content/labels';
import { usePlayhead } from '../../hooks/usePlayhead';
import { Picture } from '../Picture';

export type Pose = keyof typeof pictures.chick;

interface ChickProps {
  pose: Pose;
  size: number;
  /** Keeps it from bouncing into a new pose. */
  still?: boolean;
}

const BOUNCE_MS = 900;
const BEATS = [0, 0.3, 0.55, 0.8, 1];

export function Chick({ pose, size, still }: ChickProps): JSX.Element {
  const playhead = usePlayhead(still ? null : pose, BOUNCE_MS);
  const translateY = playhead.interpolate({ inputRange: BEATS, outputRange: [0, -size * 0.1, 0, -size * 0.04, 0] });
  return (
    <Animated.View testID={`chick-${pose}`} style={{ transform: [{ translateY }], pointerEvents: 'none' }}>
      <Picture image={pictures.chick[pose]} size={size} />
    </Animated.View>
  );
}
