import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { say } from '../../audio/narrator';
import { labels } from '../../content/labels';
import type { ArrangeQuestion, Option } from '../../contracts/exercise';
import { useDropZones } from '../../hooks/useDropZones';
import { fitsPlace, hintedOption } from '../../rules/answers';
import { Button } from '../Button';
import { Draggable } from '../Draggable';
import { VisualTile, type TileState } from './VisualTile';
import { PART_GAP } from './questionLayout';
import type { RendererProps } from './renderer';
import { SpellingCard } from './SpellingCard';
import { Tiles } from './Tiles';

/** Drag a tile onto another to swap them, or tap one and then the other. */
export function OrderLetters(props: RendererProps<ArrangeQuestion>): JSX.Element {
  const { question, tries, layout, answer } = props;
  const { tiles, width } = layout.answers;
  const [order, setOrder] = useState(question.options);
  const [heldId, setHeldId] = useState<string>();
  const { zone, dropAt } = useDropZones();
  const ids = order.map(({ id }) => id);
  const untouched = order === question.options;
  const misplaced = ids.filter((id, place) => !fitsPlace(question, id, place));
  const refused = String(tries.misses.at(-1)) === String(ids);
  const hintedId = hintedOption(question, tries, ids);

  const swap = (a: string, b: string): void => {
    // Zones are measured in turn, so a dropped tile may also be found in its own new place, which must undo nothing.
    if (a !== b) setOrder(ids.map((id) => order[ids.indexOf(id === a ? b : id === b ? a : id)]));
    setHeldId(undefined);
  };
  const tap = ({ id, sayAr }: Option): void => {
    if (tries.solved) return;
    // Before the first try, tiles that spoke could be matched to the word by ear alone.
    if (sayAr && tries.misses.length) say(sayAr);
    if (heldId) swap(heldId, id);
    else setHeldId(id);
  };
  const stateOf = (id: string): TileState => {
    if (tries.solved) return 'right';
    if (id === heldId) return 'lit';
    // The hint is the next two tiles to swap.
    if (hintedId && (id === hintedId || id === misplaced[0])) return 'hinted';
    return refused && !heldId && misplaced.includes(id) ? 'wrong' : 'plain';
  };

  return (
    <>
      {/* Written out before she has moved anything, the dealt order would look like the model to copy. */}
      <SpellingCard {...props} ids={untouched ? [] : ids} />
      <View style={{ width, alignItems: 'center', gap: PART_GAP }}>
        <View style={{ zIndex: 1 }}>
          <Tiles options={order} layout={tiles}>
            {(option) => (
              <Draggable
                ref={zone(option.id).ref}
                name={option.id}
                disabled={tries.solved}
                onTap={() => tap(option)}
                onDrop={(at) => dropAt(at, (id) => swap(option.id, id))}
              >
                {(onPress) => (
                  <VisualTile
                    testID="option"
                    visual={option}
                    {...tiles.sizeOf(option)}
                    state={stateOf(option.id)}
                    onPress={onPress}
                  />
                )}
              </Draggable>
            )}
          </Tiles>
        </View>
        <Button
          testID="order-check"
          icon="check"
          label={labels.runner.check}
          disabled={tries.solved || untouched}
          onPress={() => answer(ids)}
          style={{ width: Math.min(width, 480) }}
        />
      </View>
    </>
  );
}
