import { memo, type JSX } from 'react';
import { View } from 'react-native';
import type { Item } from '../../contracts/topic';
import { gameFace } from '../../rules/gameTurns';
import { FaceView } from '../FaceView';

/** A letter or digits inside a disc `size` wide. A letter is raised, since tails reach further than tops. */
export const TargetText = memo(function TargetText({ item, size }: { item: Item; size: number }): JSX.Element {
  return (
    <View style={{ paddingBottom: item.letter ? size * 0.08 : 0, pointerEvents: 'none' }}>
      <FaceView face={gameFace(item)} width={size * 0.9} height={size} />
    </View>
  );
});
