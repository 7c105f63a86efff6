import { memo, type JSX } from 'react';
import { View } from 'react-native';
import type { Item } from '../../contracts/topic';
import { gameVisual } from '../../rules/gameTurns';
import { VisualView } from '../VisualView';

/** A letter or digits inside a disc `size` wide. A letter is raised, since tails reach further than tops. */
export const TargetText = memo(function TargetText({ item, size }: { item: Item; size: number }): JSX.Element {
  return (
    <View style={{ paddingBottom: item.letter ? size * 0.08 : 0, pointerEvents: 'none' }}>
      <VisualView visual={gameVisual(item)} width={size * 0.9} height={size} />
    </View>
  );
});
