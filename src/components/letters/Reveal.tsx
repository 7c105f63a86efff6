import type { JSX } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { pictures } from '../../content/labels';
import type { Visual } from '../../contracts/visual';
import { usePlayhead } from '../../hooks/usePlayhead';
import { colours, radii, tints } from '../../theme';
import { Cheer } from '../Cheer';
import { VisualView } from '../VisualView';

interface RevealProps {
  /** Without one, the chick cheers. */
  picture?: Visual;
  shown: boolean;
  size: number;
}

const POP_MS = 500;

/** The chick waits, until reading the word brings out its picture. */
export function Reveal({ picture, shown, size }: RevealProps): JSX.Element {
  const playhead = usePlayhead(shown ? 'shown' : null, POP_MS);
  const scale = playhead.interpolate({ inputRange: [0, 0.7, 1], outputRange: [0.3, 1.12, 1] });
  const backgroundColor = shown ? tints.concepts.pale : colours.primaryPale;
  const visual = shown ? (picture ?? { image: pictures.chick.cheer }) : { image: pictures.chick.wave };
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Animated.View testID={shown ? 'blend-picture' : undefined} style={{ transform: [{ scale }] }}>
        <VisualView visual={visual} width={size * 0.7} />
      </Animated.View>
      {shown && <Cheer stars={8} reach={size * 0.45} />}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
