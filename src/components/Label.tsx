import type { JSX } from 'react';
import { Text, type TextProps } from 'react-native';
import { colours, fonts, textSizes } from '../theme';
import { scaledSize } from './textScale';

interface LabelProps extends TextProps {
  size?: keyof typeof textSizes;
  colour?: string;
  /** Lines up with the start of the line rather than its centre. */
  start?: boolean;
  maxFontSizeMultiplier?: number;
}

/** Interface text. It grows with the system's text size. Never use it for a lone letter: its ه is drawn joined. */
export function Label({
  size = 'body',
  colour = colours.ink,
  start,
  maxFontSizeMultiplier = textSizes[size] >= textSizes.title ? 1.3 : 1.8,
  style,
  ...props
}: LabelProps): JSX.Element {
  const fontSize = scaledSize(textSizes[size], maxFontSizeMultiplier);
  const type = {
    fontFamily: fonts.label.family,
    fontSize,
    lineHeight: fontSize * fonts.label.lineHeight,
    color: colour,
    paddingHorizontal: 2,
    writingDirection: 'rtl',
    textAlign: start ? 'auto' : 'center',
  } as const;
  return <Text allowFontScaling={false} {...props} style={[type, style]} />;
}
