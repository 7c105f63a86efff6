import type { JSX, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme';

/** As multiples of the size. */
const RINGS = [1.15, 1.6, 2.15];

/** Rings of light that spread behind the chick. Whatever holds it clips them. */
export function Sunburst({ size, children }: { size: number; children: ReactNode }): JSX.Element {
  return (
    <View style={[styles.centre, { width: size, height: size }]}>
      {RINGS.map((scale) => (
        <View key={scale} style={[styles.ring, { transform: [{ scale }] }]} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  ring: { position: 'absolute', inset: 0, borderRadius: radii.round, backgroundColor: 'rgba(255, 255, 255, 0.09)' },
});
