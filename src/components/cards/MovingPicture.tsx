import type { JSX } from 'react';
import { Animated } from 'react-native';
import type { Layer } from '../../contracts/topic';
import { usePlayhead } from '../../hooks/usePlayhead';
import { Direction } from '../Direction';
import { Picture } from '../Picture';

interface MovingPictureProps {
  layers: readonly Layer[];
  size: number;
  /** The movement plays each time this changes, and rests at its end while it is null. */
  take: number | null;
}

const GRID = 128;
const MOVE_MS = 1600;

export function MovingPicture({ layers, size, take }: MovingPictureProps): JSX.Element {
  // The movement is the word's meaning, so a tap plays it even when motion is reduced.
  const playhead = usePlayhead(take, MOVE_MS, Boolean(take));
  const follow = (values: number[]): Animated.AnimatedInterpolation<number> =>
    playhead.interpolate({ inputRange: values.map((_, i) => i / (values.length - 1)), outputRange: values });
  // Transforms work from a layer's centre, and places from its corner.
  const shift = (corner: number, side: number): number => ((corner + side / 2 - GRID / 2) * size) / GRID;
  return (
    <Direction testID="card-motion" dir="ltr" style={{ width: size, height: size }}>
      {layers.map(({ image, path }, index) => {
        const transform = path && [
          { translateX: follow(path.map((place) => shift(place.x, place.size))) },
          { translateY: follow(path.map((place) => shift(place.y, place.size))) },
          { scale: follow(path.map((place) => place.size / GRID)) },
        ];
        return (
          <Animated.View
            key={index}
            style={{ position: 'absolute', pointerEvents: 'none', transform: transform ?? [] }}
          >
            <Picture image={image} size={size} />
          </Animated.View>
        );
      })}
    </Direction>
  );
}
