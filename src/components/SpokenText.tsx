import type { JSX } from 'react';
import { View } from 'react-native';
import type { Span } from '../contracts/visual';
import { fonts } from '../theme';
import { TaughtText } from './TaughtText';
import type { TextBox } from './textBox';
import { Touchable } from './Touchable';

interface SpokenTextProps {
  text: string;
  box: TextBox;
  onSay: (text: string) => void;
  lit?: Span;
  colour?: string;
  testID?: string;
}

/** Taught text in the box that was reckoned for it. A tap says it. */
export function SpokenText({ box: { size, lines, width, height }, onSay, ...text }: SpokenTextProps): JSX.Element {
  const speak = (): void => onSay(text.text);
  const lineHeight = size * fonts.taught.lineHeight;
  return (
    <Touchable label={text.text} onPress={speak} onLongPress={speak} style={{ width, height }}>
      {/* Taller than the box, since a phone drops any line that does not fit what holds it. */}
      <View style={{ width, height: lines * lineHeight + 1, justifyContent: 'center', pointerEvents: 'none' }}>
        <TaughtText {...text} size={size} style={{ fontSize: size, lineHeight, minHeight: lineHeight }} />
      </View>
    </Touchable>
  );
}
