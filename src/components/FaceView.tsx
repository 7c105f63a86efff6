import type { JSX } from 'react';
import { View } from 'react-native';
import type { Face } from '../contracts/face';
import { useDigits } from '../hooks/useDigits';
import { fonts } from '../theme';
import { Counters } from './Counters';
import { Picture } from './Picture';
import { TaughtText } from './TaughtText';

interface FaceViewProps {
  face: Face;
  width: number;
  height?: number;
}

const TEXT_SHARE = 0.36;
const LARGEST_TEXT = 84;

/** Draws a picture, things to count, a digit, a letter or a word, or a picture over its word, inside a box. */
export function FaceView({ face, width, height = width }: FaceViewProps): JSX.Element {
  const digits = useDigits();
  const { image, count, lit } = face;
  const text = face.number === undefined ? face.label : digits(face.number);
  const textHeight = !text ? 0 : image ? height * TEXT_SHARE : height;
  const side = Math.min(width, height - textHeight);
  // The line box may overhang a little: its top and bottom are mostly air.
  const size = Math.min(LARGEST_TEXT, (textHeight * 1.2) / fonts.taught.lineHeight);
  return (
    <View style={{ width, height, alignItems: 'center', justifyContent: 'center' }}>
      {image &&
        (count === undefined ? (
          <Picture image={image} size={side} />
        ) : (
          <Counters image={image} count={count} size={side} />
        ))}
      {text ? (
        <View style={{ height: textHeight, justifyContent: 'center' }}>
          <TaughtText text={text} lit={lit} size={size} fitWidth={width} />
        </View>
      ) : null}
    </View>
  );
}
