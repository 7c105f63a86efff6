import { memo, type JSX } from 'react';
import { labels } from '../../content/labels';
import type { Item } from '../../contracts/topic';
import { faceOf } from '../../rules/cards';
import { radii, space } from '../../theme';
import { Badge } from '../Badge';
import { FaceView } from '../FaceView';
import { Touchable } from '../Touchable';

interface OverviewCellProps {
  item: Item;
  seen: boolean;
  side: number;
  ground: string;
  onPick: (itemId: string) => void;
}

export const OverviewCell = memo(function OverviewCell({
  item,
  seen,
  side,
  ground,
  onPick,
}: OverviewCellProps): JSX.Element {
  return (
    <Touchable
      testID={`overview-${item.id}`}
      label={item.wordAr}
      aria-label={seen ? `${item.wordAr} ${labels.cards.seen}` : item.wordAr}
      onPress={() => onPick(item.id)}
      style={{ width: side, height: side, borderRadius: radii.md, backgroundColor: ground }}
    >
      <FaceView face={faceOf(item)} width={side - space.md} />
      {seen && <Badge mark="check" size={26} />}
    </Touchable>
  );
});
