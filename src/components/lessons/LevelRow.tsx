import type { JSX } from 'react';
import styled from 'styled-components/native';
import { exercisesOf, lessonsOf } from '../../content/course';
import { labels, pictures } from '../../content/labels';
import { useProgress } from '../../state/progress';
import { space } from '../../theme';
import { ProgressBar } from '../ProgressBar';
import { ListRow } from './ListRow';
import { Tally } from './Tally';

export function LevelRow({ level, onOpen }: { level: 1 | 2 | 3; onOpen: () => void }): JSX.Element {
  const name = `level${level}` as const;
  const [lessons, exercises] = [lessonsOf({ kind: 'foundation', level }), exercisesOf(level)];
  const done = useProgress((progress) => lessons.filter(({ id }) => progress.lessons[id]?.state === 'done').length);
  return (
    <ListRow
      large
      testID={`level-${level}`}
      title={labels.lessons[name]}
      cover={{ image: pictures.lessons[name] }}
      onOpen={onOpen}
    >
      <Tallies>
        <Tally testID={`level-${level}-lessons`} label={labels.lessons.lessons} count={lessons.length} />
        {exercises.length > 0 && (
          <Tally testID={`level-${level}-exercises`} label={labels.home.exercises} count={exercises.length} />
        )}
      </Tallies>
      <ProgressBar testID={`level-${level}-done`} label={labels.lessons.lessons} value={done} max={lessons.length} />
    </ListRow>
  );
}

const Tallies = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  column-gap: ${space.sm}px;
  margin-bottom: ${space.xs}px;
`;
