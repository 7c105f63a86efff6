import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Visual } from '../contracts/visual';
import { useDigits } from '../hooks/useDigits';
import { Counters } from './Counters';
import { layOutVisual } from './visualLayout';
import { Picture } from './Picture';
import { TaughtText } from './TaughtText';

interface VisualViewProps {
  visual: Visual;
  width: number;
  height?: number;
  /** Caps the text's size, so that a set of visuals can share one. */
  textSize?: number;
}

/** Draws a picture, things to count, a digit, a letter or a word, or a picture with its word, inside a box. */
export function VisualView({ visual, width, height = width, textSize }: VisualViewProps): JSX.Element {
  const digits = useDigits();
  const { image, count, lit, number, label = '' } = visual;
  const { beside, picture, text } = layOutVisual(visual, { width, height }, textSize);
  const drawn =
    image &&
    picture &&
    (count === undefined ? (
      <Picture image={image} size={Math.min(picture.width, picture.height)} />
    ) : (
      <Counters image={image} count={count} {...picture} />
    ));
  const written = text && (
    <View style={[styles.box, { width: text.width, height: text.height }]}>
      <TaughtText
        text={number === undefined ? label : digits(number)}
        lit={lit}
        size={text.size}
        fitWidth={text.width}
        style={{ top: -text.lift }}
      />
    </View>
  );
  // Text alone already fills the box.
  if (written && !drawn) return written;
  return (
    <View style={[styles.box, { width, height }, beside && styles.beside]}>
      {drawn}
      {written}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  beside: { flexDirection: 'row' },
});
