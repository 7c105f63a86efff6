import { Fragment, type JSX } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { usePlayhead } from '../../hooks/usePlayhead';
import type { Blend } from '../../rules/letters/blends';
import { TaughtText } from '../TaughtText';
import { Touchable } from '../Touchable';
import { PIECE_TINTS, type BlendLayout } from './blendLayout';
import { TILE } from './SyllableTiles';
import { SLIDE_MS } from './useBlending';

/** When each movement starts and ends, as shares of the whole. */
const REACH = [0, 0.15];
const SLIDE = [0.15, 0.9];
const FUSE = [0.9, 1];

/** The tiles fade, each piece puts out its joining strokes, and they slide until they touch and are one word. */
export function JoiningWord({ blend, layout }: { blend: Blend; layout: BlendLayout }): JSX.Element {
  const { width, height, tile, tileSize, wordSize, places } = layout;
  const playhead = usePlayhead(0, SLIDE_MS);
  const over = (inputRange: number[], from: number, to: number): Animated.AnimatedInterpolation<number> =>
    playhead.interpolate({ inputRange, outputRange: [from, to], extrapolate: 'clamp' });
  const whileSliding = playhead.interpolate({ inputRange: [...REACH, ...FUSE], outputRange: [0, 1, 1, 0] });
  return (
    <Touchable testID="blended" label={blend.wholeAr} speaks="press" style={{ width, height }}>
      {blend.pieces.map(({ alone, joined }, at) => {
        const [{ pale, deep }, place] = [PIECE_TINTS[at], places[at]];
        const plate = { backgroundColor: pale, borderColor: deep, transform: [{ translateX: place.apart }] };
        const transform = [
          { translateX: over(SLIDE, place.apart, place.joined) },
          { scale: over(SLIDE, tileSize / wordSize, 1) },
        ];
        return (
          <Fragment key={at}>
            <Animated.View aria-hidden style={[styles.layer, TILE, tile, plate, { opacity: over(REACH, 1, 0) }]}>
              <TaughtText text={alone} size={tileSize} fitWidth={tile.width} colour={deep} />
            </Animated.View>
            <Animated.View aria-hidden style={[styles.layer, { height, opacity: whileSliding, transform }]}>
              <TaughtText text={joined} size={wordSize} fitWidth={width} colour={deep} />
            </Animated.View>
          </Fragment>
        );
      })}
      <Animated.View style={[styles.layer, { height, opacity: over(FUSE, 0, 1) }]}>
        <TaughtText text={blend.wholeAr} size={wordSize} fitWidth={width} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
