import type { JSX, ReactNode } from 'react';
import type { Item } from '../../contracts/topic';
import { Choice } from './Choice';
import { placed, square, type Box } from './gameLayout';
import type { SceneProps } from './sceneProps';
import { StillPicture } from './StillPicture';

interface TargetsProps extends Pick<SceneProps, 'round' | 'turn' | 'onPick'> {
  /** In the order of the turn's choices. */
  boxes: readonly Box[];
  /** What stands behind each choice. */
  image: string;
  children: (item: Item) => ReactNode;
}

/** A turn's choices, each on something to aim at. */
export function Targets({ round, turn, onPick, boxes, image, children }: TargetsProps): JSX.Element[] {
  return turn.choices.map((item, index) => {
    const box = boxes[index];
    return (
      <Choice key={item.id} item={item} round={round} turn={turn} onPress={() => onPick(item.id)} style={placed(box)}>
        <StillPicture image={image} box={square(box.width / 2, box.height / 2, box.width)} />
        {children(item)}
      </Choice>
    );
  });
}
