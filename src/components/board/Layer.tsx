import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { UNITS } from './paths';

/** One sheet of drawing over the whole board. Each is its own SVG, so that a phone repaints only the one that changed. */
export function Layer({ children }: { children: ReactNode }): JSX.Element {
  return (
    <View style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${UNITS} ${UNITS}`} aria-hidden>
        {children}
      </Svg>
    </View>
  );
}
