import type { JSX } from 'react';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { FLIGHT_MS } from '../../rules/gameRound';
import { useGlide } from './useGlide';
import { Picture } from '../Picture';
import { scenery, type Box } from './gameLayout';

interface FlightProps {
  image: string;
  from: Box;
  to: Box;
  /** Turns round and flies home. */
  returning?: boolean;
  /** How far it rises above the straight line. */
  arc?: number;
  /** Degrees turned on the way. */
  spin?: number;
}

/** A picture that takes off as it appears, and grows or shrinks to the size of where it lands. */
export function Flight({ image, from, to, returning, arc = 0, spin = 0 }: FlightProps): JSX.Element {
  const progress = useGlide(returning ? 0 : 1, FLIGHT_MS);
  const [across, down, growth] = [to.x - from.x, to.y - from.y, to.width / from.width];
  const flying = useAnimatedStyle(() => {
    const along = progress.get();
    return {
      transform: [
        { translateX: across * along },
        { translateY: down * along - 4 * arc * along * (1 - along) },
        { scale: interpolate(along, [0, 1], [1, growth]) },
        { rotate: `${spin * along}deg` },
      ],
    };
  });
  return (
    <Animated.View testID="flight" style={[scenery(from), flying]}>
      <Picture image={image} size={from.width} />
    </Animated.View>
  );
}
