import type { JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Face } from '../contracts/face';
import { useDigits } from '../hooks/useDigits';
import { Counters } from './Counters';
import { layOutFace } from './faceLayout';
import { Picture } from './Picture';
import { TaughtText } from './TaughtText';

interface FaceViewProps {
  face: Face;
  width: number;
  height?: number;
  /** Caps the text's size, so that a set of faces can share one. */
  textSize?: number;
}

/** Draws a picture, things to count, a digit, a letter or a word, or a picture with its word, inside a box. */
export function FaceView({ face, width, height = width, textSize }: FaceViewProps): JSX.Element {
  const digits = useDigits();
  const { image, count, lit, number, label = '' } = face;
  const { beside, picture, text } = layOutFace(face, { width, height }, textSize);
  return (
    <View style={[styles.box, { width, height, flexDirection: beside ? 'row' : 'column' }]}>
      {image && picture && count !== undefined && <Counters image={image} count={count} {...picture} />}
      {image && picture && count === undefined && (
        <Picture image={image} size={Math.min(picture.width, picture.height)} />
      )}
      {text && (
        <View style={[styles.box, { width: text.width, height: text.height }]}>
          <TaughtText
            text={number === undefined ? label : digits(number)}
            lit={lit}
            size={text.size}
            fitWidth={text.width}
            style={{ top: -text.lift }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
