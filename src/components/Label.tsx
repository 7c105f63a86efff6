import type { JSX } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { colours, fonts, textSizes } from '../theme';
import { scaledSize } from './textScale';

interface LabelProps extends TextProps {
  size?: keyof typeof textSizes;
  colour?: string;
  /** Lines up with the start of the line rather than its centre. */
  start?: boolean;
  maxFontSizeMultiplier?: number;
}

/** Interface text. It grows with the system's text size. */
export function Label({
  size = 'body',
  colour = colours.ink,
  start,
  maxFontSizeMultiplier = textSizes[size] >= textSizes.title ? 1.3 : 1.8,
  style,
  ...props
}: LabelProps): JSX.Element {
  const fontSize = scaledSize(textSizes[size], maxFontSizeMultiplier);
  const type = { fontSize: fontSize * fonts.label.scale, lineHeight: fontSize * fonts.label.lineHeight, color: colour };
  return <Text allowFontScaling={false} {...props} style={[styles.label, !start && styles.centred, type, style]} />;
}

const styles = StyleSheet.create({
  label: { fontFamily: fonts.label.family, paddingHorizontal: 2, writingDirection: 'rtl' },
  centred: { textAlign: 'center' },
});
