import type { JSX } from 'react';
import { Text, type TextProps } from 'react-native';
import { splitAround } from '../arabic/joining';
import { widthInEms } from '../arabic/width';
import type { Span } from '../contracts/face';
import { colours, fonts } from '../theme';

interface TaughtTextProps extends Omit<TextProps, 'children'> {
  text: string;
  size: number;
  /** Shrinks the text to one line of this width. Without it the text wraps, and follows the system's text size. */
  fitWidth?: number;
  lit?: Span;
  colour?: string;
}

/** Side room in ems, without which Android clips a last letter's marks. */
const MARGIN = 0.15;

/** Letters, words and sentences that the child learns from, in school-book shapes. */
export function TaughtText({
  text,
  size,
  fitWidth,
  lit,
  colour = colours.ink,
  style,
  ...props
}: TaughtTextProps): JSX.Element {
  const fontSize = fitWidth ? Math.min(size, Math.floor(fitWidth / (widthInEms(text) + 2 * MARGIN))) : size;
  const [before, inside, after] = lit ? splitAround(text, lit) : [text];
  const type = {
    fontFamily: fonts.taught.family,
    fontSize,
    lineHeight: fontSize * fonts.taught.lineHeight,
    // A phone drops a line that is taller than the box offered to it.
    minHeight: fontSize * fonts.taught.lineHeight,
    paddingHorizontal: fontSize * MARGIN,
    color: colour,
    textAlign: 'center',
    writingDirection: 'rtl',
  } as const;
  return (
    <Text allowFontScaling={!fitWidth} maxFontSizeMultiplier={1.3} {...props} style={[type, style]}>
      {before}
      {inside ? <Text style={{ color: colours.lit }}>{inside}</Text> : null}
      {after}
    </Text>
  );
}
