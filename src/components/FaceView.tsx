import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { stripMarks } from '../arabic/marks';
import type { Face } from '../contracts/face';
import { useDigits } from '../hooks/useDigits';
import { Counters } from './Counters';
import { Picture } from './Picture';
import { TaughtText } from './TaughtText';

interface FaceViewProps {
  face: Face;
  width: number;
  height?: number;
}

const TEXT_SHARE = 0.38;
/**
 * The height that ink needs, how far below the line's centre it hangs, and the largest size worth drawing.
 * A line's box is taller, and overhangs unseen.
 */
const INK = {
  digits: { ems: 0.85, sag: 0, largest: 170 },
  bare: { ems: 1.65, sag: 0.1, largest: 96 },
  marked: { ems: 1.9, sag: 0, largest: 84 },
};

/** Draws a picture, things to count, a digit, a letter or a word, or a picture over its word, inside a box. */
export function FaceView({ face, width, height = width }: FaceViewProps): JSX.Element {
  const digits = useDigits();
  const { image, count, lit, number, label = '' } = face;
  const text = number === undefined ? label : digits(number);
  const textHeight = !text ? 0 : image ? height * TEXT_SHARE : height;
  const pictureHeight = height - textHeight;
  const ink = INK[number !== undefined ? 'digits' : stripMarks(label) === label ? 'bare' : 'marked'];
  const size = Math.min(ink.largest, (textHeight / ink.ems) * (number !== undefined && !image ? 0.7 : 1));
  return (
    <View style={[styles.box, { width, height }]}>
      {image && count !== undefined && <Counters image={image} count={count} width={width} height={pictureHeight} />}
      {image && count === undefined && <Picture image={image} size={Math.min(width, pictureHeight)} />}
      {text ? (
        <View style={{ height: textHeight, justifyContent: 'center' }}>
          <TaughtText text={text} lit={lit} size={size} fitWidth={width} style={{ top: -ink.sag * size }} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
