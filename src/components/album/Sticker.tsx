import { useState, type JSX } from 'react';
import { itemById, topicOfItem } from '../../content/topics';
import type { Room } from '../../contracts/activity';
import { visualOf } from '../../rules/cards';
import { colours, space, tints } from '../../theme';
import { VisualView } from '../VisualView';
import { CARD } from '../layout';
import { Hop } from '../profiles/Hop';
import { Touchable } from '../Touchable';

interface StickerProps extends Room {
  itemId: string;
  /** Varies its tilt. */
  place: number;
  showWord?: boolean;
}

const EDGE = 4;
const TILTS = ['-2deg', '1.5deg', '-1deg', '2deg'];

/** A word's picture, which says the word. */
export function Sticker({ itemId, place, showWord, width, height }: StickerProps): JSX.Element {
  const [taps, setTaps] = useState(0);
  const [item, topic] = [itemById(itemId), topicOfItem(itemId)!];
  const inset = 2 * (EDGE + space.xs);
  const paper = {
    width,
    height,
    borderWidth: EDGE,
    borderColor: colours.surface,
    backgroundColor: tints[topic.group].pale,
    transform: [{ rotate: TILTS[place % TILTS.length] }],
  };
  return (
    <Hop take={taps || null}>
      <Touchable
        testID={`sticker-${itemId}`}
        label={item.wordAr}
        speaks="press"
        onPress={() => setTaps(taps + 1)}
        style={[CARD, paper]}
      >
        <VisualView visual={visualOf(item, showWord)} width={width - inset} height={height - inset} />
      </Touchable>
    </Hop>
  );
}
