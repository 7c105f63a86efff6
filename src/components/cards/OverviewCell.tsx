import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { labels } from '../../content/labels';
import type { Item } from '../../contracts/topic';
import { visualOf } from '../../rules/cards';
import { radii, type Tint } from '../../theme';
import { Badge } from '../Badge';
import { VisualView } from '../VisualView';
import { TaughtText } from '../TaughtText';
import { Touchable } from '../Touchable';

interface OverviewCellProps {
  item: Item;
  seen: boolean;
  current: boolean;
  picture: number;
  /** Given where the word is shown under the picture. */
  wordWidth?: number;
  tint: Tint;
  onPick: (itemId: string) => void;
}

const WORD_SIZE = 28;
export const WORD_HEIGHT = 2 * WORD_SIZE;

export const OverviewCell = memo(function OverviewCell(cell: OverviewCellProps): JSX.Element {
  const { item, seen, current, picture, wordWidth, tint, onPick } = cell;
  return (
    <Touchable
      testID={`overview-${item.id}`}
      label={item.wordAr}
      aria-label={seen ? `${item.wordAr} ${labels.cards.seen}` : item.wordAr}
      onPress={() => onPick(item.id)}
      style={[styles.cell, { backgroundColor: tint.pale, borderColor: current ? tint.deep : tint.pale }]}
    >
      <VisualView visual={visualOf(item)} width={picture} />
      {wordWidth !== undefined && (
        <View style={styles.word}>
          <TaughtText text={item.wordAr} size={WORD_SIZE} fitWidth={wordWidth} />
        </View>
      )}
      {seen && <Badge mark="check" size={26} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: { flex: 1, borderWidth: 3, borderRadius: radii.md },
  word: { height: WORD_HEIGHT, justifyContent: 'center' },
});
