import { useCallback, type JSX } from 'react';
import { Screen } from '../../components';
import { ExerciseRow } from '../../components/lessons/ExerciseRow';
import { LIST_ROW_PITCH } from '../../components/lessons/ListRow';
import { exercisesOf } from '../../content/course';
import { labels } from '../../content/labels';
import { useGrowingCount } from '../../hooks/useGrowingCount';
import type { ScreenProps } from '../../navigation/routes';

export function ExercisesScreen({ navigation }: ScreenProps<'Exercises'>): JSX.Element {
  const exercises = exercisesOf(null);
  const drawn = useGrowingCount(LIST_ROW_PITCH, exercises.length);
  const open = useCallback((exerciseId: string): void => navigation.navigate('Exercise', { exerciseId }), [navigation]);
  return (
    <Screen title={labels.home.exercises}>
      {exercises.slice(0, drawn).map((exercise) => (
        <ExerciseRow key={exercise.id} exercise={exercise} onOpen={open} />
      ))}
    </Screen>
  );
}
