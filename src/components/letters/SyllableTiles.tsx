import type { JSX } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { pictures } from '../../content/labels';
import { usePlayhead } from '../../hooks/usePlayhead';
import type { BlendPiece } from '../../rules/letters/blends';
import { radii } from '../../theme';
import { Picture } from '../Picture';
import { TaughtText } from '../TaughtText';
import { Touchable } from '../Touchable';
import { PIECE_TINTS, type BlendLayout } from './blendLayout';
import type { Blending } from './useBlending';

interface SyllableTilesProps {
  pieces: readonly BlendPiece[];
  layout: BlendLayout;
  blending: Blending;
}

export const TILE = { borderRadius: radii.lg, borderWidth: 3 } as const;
/** The hand's size as a share of a tile's height. Most of it hangs below the row. */
export const POINTER_SHARE = 0.36;
const POINT_MS = 2400;
const TAPS = [0, 1, 0, 1, 0, 1, 0];

/** The pieces in one row. A hand points at the next to be read, which also teaches that reading starts on the right. */
export function SyllableTiles({ pieces, layout, blending }: SyllableTilesProps): JSX.Element {
  const { tile, tileSize, gap, places } = layout;
  const { heard, sounding, sound } = blending;
  const hand = tile.height * POINTER_SHARE;
  const translateY = usePlayhead(heard, POINT_MS).interpolate({
    inputRange: TAPS.map((_, beat) => beat / (TAPS.length - 1)),
    outputRange: TAPS.map((up) => -up * hand * 0.2),
  });
  return (
    <View style={[styles.row, { gap }]}>
      {pieces.map(({ alone, sayAr }, at) => {
        const { pale, deep } = PIECE_TINTS[at];
        const touch = (): void => sound(at);
        const look = { backgroundColor: pale, borderColor: at < heard || at === sounding ? deep : pale };
        return (
          <Touchable
            key={at}
            testID="syllable"
            label={sayAr}
            onPress={touch}
            onLongPress={touch}
            style={[TILE, tile, look, at === sounding && styles.raised]}
          >
            <TaughtText text={alone} size={tileSize} fitWidth={tile.width} colour={deep} style={styles.untouched} />
          </Touchable>
        );
      })}
      {heard < pieces.length && (
        <Animated.View
          style={[
            styles.hand,
            { top: tile.height - hand * 0.15, transform: [{ translateX: places[heard].apart }, { translateY }] },
          ]}
        >
          <Picture image={pictures.letters.pointer} size={hand} />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'center' },
  raised: { transform: [{ translateY: -6 }] },
  untouched: { pointerEvents: 'none' },
  hand: { position: 'absolute', start: 0, end: 0, alignItems: 'center', pointerEvents: 'none' },
});
