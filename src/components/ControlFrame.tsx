import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CONTROL_GAP, type ControlLayout } from './controlLayout';

interface ControlFrameProps {
  layout: ControlLayout;
  /** From the start of the row, or from the top of the column. */
  controls: ReactNode;
  children: ReactNode;
}

/** A card or a slide with its round buttons. */
export function ControlFrame({ layout: { sideways, page }, controls, children }: ControlFrameProps): JSX.Element {
  return (
    <View style={[styles.frame, sideways && styles.row]}>
      <View style={page}>{children}</View>
      <View style={[styles.controls, !sideways && styles.row]}>{controls}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: CONTROL_GAP },
  row: { flexDirection: 'row' },
  controls: { justifyContent: 'space-between' },
});
