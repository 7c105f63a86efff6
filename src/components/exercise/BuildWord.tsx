import { useEffect, useState, type JSX } from 'react';
import { View } from 'react-native';
import { say } from '../../audio/narrator';
import type { ArrangeQuestion, Option } from '../../contracts/exercise';
import { useDropZones } from '../../hooks/useDropZones';
import { layOutTiles } from './optionLayout';
import { TOUCH, space } from '../../theme';
import { Draggable } from '../Draggable';
import { FaceTile } from './FaceTile';
import { Tiles } from './Options';
import type { RendererProps } from './renderer';
import { EmptyPlace } from './EmptyPlace';
import { Spelling } from './Spelling';

const WRONG_SHOWN_MS = 1100;

/** Drag or tap tiles into the slots. The word is judged once every slot is full. */
export function BuildWord({ question, tries, width, height, onAnswer }: RendererProps<ArrangeQuestion>): JSX.Element {
  const { options, answer } = question;
  const [slots, setSlots] = useState<(Option | undefined)[]>(() => answer.map(() => undefined));
  const { zone, dropAt } = useDropZones();
  const { heightOf, ...size } = layOutTiles(options, { width, gap: space.sm, touch: TOUCH });
  const idsIn = (filled: typeof slots): string[] => filled.flatMap((option) => option?.id ?? []);
  const full = slots.every(Boolean);
  const refused = full && !tries.solved;

  useEffect(() => {
    if (!refused) return;
    const timer = setTimeout(() => setSlots((filled) => filled.map(() => undefined)), WRONG_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [refused]);

  const put = (option: Option | undefined, slot: number): void => {
    if (full) return;
    const next = slots.map((held, index) => (index === slot ? option : held));
    setSlots(next);
    if (next.every(Boolean)) onAnswer(idsIn(next));
    else if (option?.sayAr) say(option.sayAr);
  };

  return (
    <>
      <Spelling
        question={question}
        ids={idsIn(slots)}
        width={width}
        height={height - heightOf(slots.length) - heightOf(options.length) - space.sm}
      />
      <Tiles>
        {slots.map((option, slot) => (
          <View key={slot} {...zone(String(slot))}>
            {option ? (
              <FaceTile
                testID="placed"
                face={option}
                {...size}
                state={full ? (refused ? 'wrong' : 'right') : undefined}
                onPress={() => put(undefined, slot)}
              />
            ) : (
              <EmptyPlace {...size} />
            )}
          </View>
        ))}
      </Tiles>
      <Tiles>
        {options.map((option) =>
          slots.includes(option) ? (
            <View key={option.id} style={size} />
          ) : (
            <Draggable
              key={option.id}
              name={option.id}
              disabled={full}
              onTap={() => put(option, slots.indexOf(undefined))}
              onDrop={(at) => dropAt(at, (slot) => put(option, Number(slot)))}
            >
              {(onPress) => <FaceTile testID="option" face={option} {...size} onPress={onPress} />}
            </Draggable>
          ),
        )}
      </Tiles>
    </>
  );
}
