import { memo, type JSX } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import type { Box } from './gameLayout';
import { Picture } from '../Picture';
import { scenery } from './field';

/** A picture that stands still in a field. Touches pass through it. */
export const Prop = memo(
  function Prop({ image, box }: { image: string; box: Box }): JSX.Element {
    return (
      <View style={scenery(box)}>
        <Picture image={image} size={box.width} />
      </View>
    );
  },
  (before, after) => before.image === after.image && shallow(before.box, after.box),
);
