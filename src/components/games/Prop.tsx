import type { JSX } from 'react';
import { View } from 'react-native';
import type { Box } from '../../rules/gameLayout';
import { Picture } from '../Picture';
import { scenery } from './field';

/** A picture that stands still in a field. Touches pass through it. */
export function Prop({ image, box }: { image: string; box: Box }): JSX.Element {
  return (
    <View style={scenery(box)}>
      <Picture image={image} size={box.width} />
    </View>
  );
}
