import { memo, type JSX } from 'react';
import { View, type ViewStyle } from 'react-native';

const STRIP = { position: 'absolute', flexDirection: 'row', pointerEvents: 'none' } as const;

/**
 * A browser's resting places for a paged list, one for every page whether drawn or not.
 * With `pagingEnabled` it snaps to the list's spacer instead, and chases it to the end as it shrinks.
 */
export const SnapPoints = memo(function SnapPoints({ count, width }: { count: number; width: number }): JSX.Element {
  const point = { width, height: 1, scrollSnapAlign: 'start', scrollSnapStop: 'always' } as ViewStyle;
  return (
    <View style={STRIP}>
      {Array.from({ length: count }, (_, page) => (
        <View key={page} style={point} />
      ))}
    </View>
  );
});
