import type { JSX } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** Sets the layout direction of what it holds. Pictures, canvases and game fields use `ltr`, so that x grows rightwards. */
export function Direction({ dir, style, ...props }: ViewProps & { dir: 'rtl' | 'ltr' }): JSX.Element {
  return Platform.OS === 'web' ? (
    <View {...props} {...{ dir }} style={style} />
  ) : (
    <View {...props} style={[style, { direction: dir }]} />
  );
}
