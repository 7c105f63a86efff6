import type { JSX } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { splitAround } from '../arabic/joining';
import { roomInEms } from '../arabic/width';
import type { Span } from '../contracts/visual';
import { colours, fonts } from '../theme';
import { scaledSize } from './textScale';

interface TaughtTextProps extends Omit<TextProps, 'children'> {
  text: string;
  size: number;
  /** Shrinks the text to one line of this width. Without it the text wraps, and follows the system's text size. */
  fitWidth?: number;
  lit?: Span;
  colour?: string;
}

/** Becomes `data-taught` in a browser, where journeys measure taught text. Phones ignore it. */
const MARK = { dataSet: { taught: true } };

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
  const ems = roomInEms(text);
  const fontSize = fitWidth ? Math.min(size, Math.floor(fitWidth / ems)) : scaledSize(size, 1.3);
  const [before, inside, after] = lit ? splitAround(text, lit) : [text];
  const type = {
    fontSize,
    lineHeight: fontSize * fonts.taught.lineHeight,
    // A phone drops a line that is taller than the box offered to it.
    minHeight: fontSize * fonts.taught.lineHeight,
    minWidth: fitWidth ? fontSize * ems : '100%',
    color: colour,
  } as const;
  return (
    <Text {...MARK} allowFontScaling={false} {...props} style={[styles.taught, type, style]}>
      {before}
      {inside ? <Text style={{ color: colours.lit }}>{inside}</Text> : null}
      {after}
    </Text>
  );
}

const styles = StyleSheet.create({
  taught: { fontFamily: fonts.taught.family, textAlign: 'center', writingDirection: 'rtl' },
});
