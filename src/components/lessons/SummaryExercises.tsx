import type { JSX } from 'react';
import { View } from 'react-native';
import { exerciseById } from '../../content/course';
import type { Room } from '../../contracts/activity';
import { useProgress } from '../../state/progress';
import { TOUCH, colours, radii, space } from '../../theme';
import { VisualView } from '../VisualView';
import { Grid } from '../Grid';
import { Label } from '../Label';
import { CARD } from '../layout';
import { Stars } from '../Stars';
import { Touchable } from '../Touchable';

interface SummaryExercisesProps extends Room {
  ids: readonly string[];
  onOpen: (exerciseId: string) => void;
}

const GAP = space.sm;
const TALLEST = 104;
/** A narrower cell shows no title, and says it as it opens. */
const TITLED = 280;

/** One column where it fits, and otherwise as few as do. */
function cellOf(count: number, { width, height }: Room): Room & { rows: number } {
  const columns = Math.ceil(count / Math.max(1, Math.floor((height + GAP) / (TOUCH + GAP))));
  const rows = Math.ceil(count / columns);
  const share = (length: number, parts: number): number => Math.floor((length + GAP) / parts) - GAP;
  return { rows, width: share(width, columns), height: Math.min(TALLEST, share(height, rows)) };
}

export function exercisesHeight(count: number, room: Room): number {
  if (count === 0) return 0;
  const { rows, height } = cellOf(count, room);
  return rows * (height + GAP) - GAP;
}

/** A lesson's exercises, all within the room. Those never played are ringed. */
export function SummaryExercises({ ids, onOpen, ...room }: SummaryExercisesProps): JSX.Element {
  const results = useProgress(({ exercises }) => exercises);
  const { width, height } = cellOf(ids.length, room);
  const cell = {
    width,
    height,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderRadius: radii.md,
  } as const;
  return (
    <Grid style={{ gap: GAP }}>
      {ids.map(exerciseById).map(({ id, titleAr, cover }) => (
        <Touchable
          key={id}
          testID={`exercise-${id}`}
          label={titleAr}
          speaks="press"
          onPress={() => onOpen(id)}
          style={[CARD, cell, { borderColor: results[id] ? colours.surface : colours.primary }]}
        >
          <View testID="cover">
            <VisualView visual={cover} width={Math.min(height - GAP, width * 0.45)} />
          </View>
          {width >= TITLED && (
            <View style={{ flex: 1, paddingHorizontal: space.xs }}>
              <Label start size={height >= 88 ? 'body' : 'caption'} numberOfLines={2} maxFontSizeMultiplier={1.1}>
                {titleAr}
              </Label>
            </View>
          )}
          <Stars testID={`stars-${id}`} count={results[id]?.bestStars ?? 0} size={20} />
        </Touchable>
      ))}
    </Grid>
  );
}
