import { memo, type JSX } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Picture } from '../Picture';
import { scenery, type Box } from './gameLayout';

/** A picture that stands still in a scene. Touches pass through it. */
export const StillPicture = memo(
  function StillPicture({ image, box }: { image: string; box: Box }): JSX.Element {
    return (
      <View style={scenery(box)}>
        <Picture image={image} size={box.width} />
      </View>
    );
  },
  (before, after) => before.image === after.image && shallow(before.box, after.box),
);
