import type { JSX } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { pictures } from '../../content/labels';
import { useGlide } from './useGlide';
import { HIT_MS } from '../../rules/gameRound';
import { Picture } from '../Picture';
import { scenery, square, type Box } from './gameLayout';

/** Confetti that flies out round a hit, and fades. */
export function Confetti({ around: { x, y, width } }: { around: Box }): JSX.Element {
  const progress = useGlide(1, HIT_MS);
  const spreading = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.8, 1], [1, 1, 0]),
    transform: [{ scale: 0.9 + 0.7 * progress.get() }],
  }));
  return (
    <Animated.View style={[scenery(square(x, y, width)), spreading]}>
      <Picture image={pictures.games.burst} size={width} />
    </Animated.View>
  );
}
