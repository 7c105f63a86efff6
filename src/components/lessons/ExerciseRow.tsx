import { memo, type JSX } from 'react';
import type { Exercise } from '../../contracts/exercise';
import { useProgress } from '../../state/progress';
import { Stars } from '../Stars';
import { ListRow } from './ListRow';

interface ExerciseRowProps {
  exercise: Exercise;
  onOpen: (exerciseId: string) => void;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise: { id, titleAr, cover },
  onOpen,
}: ExerciseRowProps): JSX.Element {
  const stars = useProgress(({ exercises }) => exercises[id]?.bestStars ?? 0);
  return (
    <ListRow testID={`exercise-${id}`} title={titleAr} cover={cover} onOpen={() => onOpen(id)}>
      <Stars testID={`stars-${id}`} count={stars} />
    </ListRow>
  );
});
