import type { JSX } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { pictures } from '../content/labels';
import { usePlayhead } from '../hooks/usePlayhead';
import { Picture } from './Picture';

interface CheerProps {
  /** How many stars fly, and how far. */
  stars: number;
  reach: number;
}

const BURST_MS = 1400;
const CENTRED = { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' } as const;

/** Stars burst from the centre of whatever holds it. Touches pass through, and reduced motion hides it. */
export function Cheer({ stars, reach }: CheerProps): JSX.Element {
  const playhead = usePlayhead(0, BURST_MS);
  const to = (end: number): Animated.AnimatedInterpolation<number> =>
    playhead.interpolate({ inputRange: [0, 1], outputRange: [end * 0.3, end] });
  const opacity = playhead.interpolate({ inputRange: [0, 0.1, 0.75, 1], outputRange: [0, 1, 1, 0] });
  return (
    <View testID="cheer" style={[StyleSheet.absoluteFill, CENTRED]}>
      {Array.from({ length: stars }, (_, star) => {
        const [angle, distance] = [(2 * Math.PI * star) / stars, reach * (star % 2 ? 0.75 : 1)];
        const transform = [
          { translateX: to(distance * Math.sin(angle)) },
          { translateY: to(distance * Math.cos(angle)) },
          { scale: to(1) },
        ];
        return (
          <Animated.View key={star} style={{ position: 'absolute', opacity, transform }}>
            <Picture image={pictures.cards.star} size={reach * 0.22} />
          </Animated.View>
        );
      })}
    </View>
  );
}
