import { useEffect, useState, type JSX } from 'react';
import { View } from 'react-native';
import { say } from '../../audio/narrator';
import type { ArrangeQuestion, Option } from '../../contracts/exercise';
import { useDropZones } from '../../hooks/useDropZones';
import { fitsPlace, hintedOption } from '../../rules/answers';
import { colours, radii } from '../../theme';
import { Draggable } from '../Draggable';
import { VisualTile, type TileState } from './VisualTile';
import { Places } from './Places';
import { PART_GAP } from './questionLayout';
import type { RendererProps } from './renderer';
import { SpellingCard } from './SpellingCard';
import { Tiles } from './Tiles';

const WRONG_SHOWN_MS = 1100;
/** What a tile leaves behind. */
const HOLLOW = { borderRadius: radii.md, backgroundColor: colours.line, opacity: 0.4 };

/** Drag or tap tiles into their places. The word is judged once every place is full. */
export function BuildWord(props: RendererProps<ArrangeQuestion>): JSX.Element {
  const { question, tries, layout, answer } = props;
  const { tiles, place } = layout.answers;
  const [placed, setPlaced] = useState<(Option | undefined)[]>(() => question.answer.map(() => undefined));
  const { zone, dropAt } = useDropZones();
  const idsIn = (row: typeof placed): string[] => row.flatMap((option) => option?.id ?? []);
  const full = placed.every(Boolean);
  const refused = full && !tries.solved;
  const hintedId = hintedOption(
    question,
    tries,
    placed.map((option) => option?.id),
  );

  useEffect(() => {
    if (!refused) return;
    const timer = setTimeout(() => setPlaced((row) => row.map(() => undefined)), WRONG_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [refused]);

  const put = (option: Option | undefined, at: number): void => {
    if (full) return;
    const next = placed.map((held, index) => (index === at ? option : held));
    setPlaced(next);
    if (next.every(Boolean)) answer(idsIn(next));
    // Before the first try, tiles that spoke could be matched to the word by ear alone.
    else if (option?.sayAr && tries.misses.length) say(option.sayAr);
  };
  const stateAt = (at: number): TileState => {
    if (tries.solved) return 'right';
    return refused && !fitsPlace(question, placed[at]?.id, at) ? 'wrong' : 'lit';
  };
  const stateOf = ({ id }: Option): TileState =>
    tries.solved ? 'passed' : id === hintedId && !full ? 'hinted' : 'plain';

  return (
    <>
      <SpellingCard {...props} ids={idsIn(placed)} />
      <View style={{ alignItems: 'center', gap: PART_GAP }}>
        {place && (
          <Places placed={placed} size={place} stateAt={stateAt} zone={zone} onTakeBack={(at) => put(undefined, at)} />
        )}
        <Tiles options={question.options} layout={tiles}>
          {(option) =>
            placed.includes(option) ? (
              <View style={[HOLLOW, { width: tiles.sizeOf(option).width, height: tiles.sizeOf(option).height }]} />
            ) : (
              <Draggable
                name={option.id}
                disabled={full}
                onTap={() => put(option, placed.indexOf(undefined))}
                onDrop={(point) => dropAt(point, (at) => put(option, Number(at)))}
              >
                {(onPress) => (
                  <VisualTile
                    testID="option"
                    visual={option}
                    {...tiles.sizeOf(option)}
                    state={stateOf(option)}
                    onPress={onPress}
                  />
                )}
              </Draggable>
            )
          }
        </Tiles>
      </View>
    </>
  );
}
