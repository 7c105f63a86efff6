import { memo, type JSX } from 'react';
import { StyleSheet, View } from 'react-native';
import { itemById } from '../../content/topics';
import type { Lesson } from '../../contracts/lesson';
import type { LetterId } from '../../contracts/letter';
import { letterPercent } from '../../rules/letters/standing';
import { getToday, useProgress } from '../../state/progress';
import { colours, radii, space, tints, type Tint } from '../../theme';
import { Badge } from '../Badge';
import { VisualView } from '../VisualView';
import { Grid } from '../Grid';
import { Picture } from '../Picture';
import { Arc } from '../topics/Arc';
import { Touchable } from '../Touchable';

const GAP = space.sm;
const TALL = 1.5;
const ROW_TINTS = [tints.language, tints.home, tints.world, tints.people, tints.concepts, tints.time, tints.activities];

function cellOf(width: number): { columns: number; side: number } {
  const columns = width >= 560 ? 7 : 4;
  return { columns, side: Math.floor((width + GAP) / columns) - GAP };
}

/** With the air under its last row. */
export function letterGridHeight(count: number, width: number): number {
  const { columns, side } = cellOf(width);
  return Math.ceil(count / columns) * (side * TALL + GAP) + space.md;
}

interface LetterTileProps {
  lesson: Lesson;
  letterId: LetterId;
  side: number;
  tint: Tint;
  onOpen: (lessonId: string) => void;
}

const LetterTile = memo(function LetterTile({ lesson, letterId, side, tint, onOpen }: LetterTileProps): JSX.Element {
  const percent = useProgress(({ memory }) => letterPercent(memory, letterId, getToday()));
  const ring = Math.round(side * 0.86);
  return (
    <Touchable
      testID={`lesson-${lesson.id}`}
      label={lesson.titleAr}
      speaks="press"
      onPress={() => onOpen(lesson.id)}
      style={[styles.tile, { width: side, height: side * TALL, backgroundColor: tint.pale }]}
    >
      <View style={[styles.disc, { width: ring, height: ring }]}>
        <Arc
          testID={`learnt-${letterId}`}
          label={lesson.titleAr}
          percent={percent}
          size={ring}
          stroke={Math.round(ring * 0.08)}
          colour={percent === 100 ? colours.star : tint.deep}
        />
        <VisualView visual={lesson.cover} width={ring * 0.8} height={ring * 0.86} />
      </View>
      <Picture image={itemById(letterId).image} size={Math.round(side * 0.5)} />
      {percent === 100 && <Badge mark="check" size={side * 0.3} />}
    </Touchable>
  );
});

interface LetterGridProps {
  lessons: readonly Lesson[];
  width: number;
  onOpen: (lessonId: string) => void;
}

/** The alphabet as a wall chart. Each letter's ring fills as it is learnt, and turns gold once it is known. */
export function LetterGrid({ lessons, width, onOpen }: LetterGridProps): JSX.Element {
  const { columns, side } = cellOf(width);
  return (
    <Grid style={{ gap: GAP }}>
      {lessons.map(
        (lesson, at) =>
          lesson.letterId && (
            <LetterTile
              key={lesson.id}
              lesson={lesson}
              letterId={lesson.letterId}
              side={side}
              tint={ROW_TINTS[Math.floor(at / columns)]}
              onOpen={onOpen}
            />
          ),
      )}
    </Grid>
  );
}

const styles = StyleSheet.create({
  tile: { justifyContent: 'space-evenly', borderRadius: radii.lg },
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round, backgroundColor: colours.surface },
});
