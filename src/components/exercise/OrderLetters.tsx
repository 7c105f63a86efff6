import { useState, type JSX } from 'react';
import { say } from '../../audio/narrator';
import { labels } from '../../content/labels';
import type { ArrangeQuestion, Option } from '../../contracts/exercise';
import { useDropZones } from '../../hooks/useDropZones';
import { layOutTiles } from './optionLayout';
import { TOUCH, space } from '../../theme';
import { Button } from '../Button';
import { Draggable } from '../Draggable';
import { FaceTile } from './FaceTile';
import { Tiles } from './Options';
import type { RendererProps, TileState } from './renderer';
import { Spelling } from './Spelling';

/** Drag a tile onto another to swap them, or tap one and then the other. */
export function OrderLetters({
  question,
  tries,
  width,
  height,
  onAnswer,
}: RendererProps<ArrangeQuestion>): JSX.Element {
  const [order, setOrder] = useState(question.options);
  const [heldId, setHeldId] = useState<string>();
  const { zone, dropAt } = useDropZones();
  const tile = layOutTiles(order, { width, gap: space.sm, touch: TOUCH });
  const ids = order.map(({ id }) => id);
  const refused = String(tries.misses.at(-1)) === String(ids);

  const swap = (a: string, b: string): void => {
    setOrder(ids.map((id) => order[ids.indexOf(id === a ? b : id === b ? a : id)]));
    setHeldId(undefined);
  };
  const tap = ({ id, sayAr }: Option): void => {
    if (sayAr) say(sayAr);
    if (tries.solved) return;
    if (heldId) swap(heldId, id);
    else setHeldId(id);
  };
  const stateOf = (id: string): TileState | undefined => {
    if (tries.solved) return 'right';
    if (heldId) return id === heldId ? 'held' : undefined;
    return refused ? 'wrong' : undefined;
  };

  return (
    <>
      <Spelling
        question={question}
        ids={ids}
        width={width}
        height={height - tile.heightOf(ids.length) - TOUCH - space.lg}
      />
      <Tiles style={{ zIndex: 1 }}>
        {order.map((option) => (
          <Draggable
            key={option.id}
            ref={zone(option.id).ref}
            name={option.id}
            disabled={tries.solved}
            onTap={() => tap(option)}
            onDrop={(at) => dropAt(at, (id) => swap(option.id, id))}
          >
            {(onPress) => (
              <FaceTile
                testID="option"
                face={option}
                width={tile.width}
                height={tile.height}
                state={stateOf(option.id)}
                onPress={onPress}
              />
            )}
          </Draggable>
        ))}
      </Tiles>
      <Button
        testID="order-check"
        icon="check"
        label={labels.runner.check}
        disabled={tries.solved || order === question.options}
        onPress={() => onAnswer(ids)}
        style={{ alignSelf: 'stretch' }}
      />
    </>
  );
}
