import type { JSX } from 'react';
import { Screen } from '../../components';
import { ExerciseRow } from '../../components/lessons/ExerciseRow';
import { exercisesOf } from '../../content/course';
import { labels } from '../../content/shell';
import type { ScreenProps } from '../../navigation/types';

export function ExercisesScreen({ navigation }: ScreenProps<'Exercises'>): JSX.Element {
  const open = (exerciseId: string): void => navigation.navigate('Exercise', { exerciseId });
  return (
    <Screen title={labels.home.exercises}>
      {exercisesOf(null).map((exercise) => (
        <ExerciseRow key={exercise.id} exercise={exercise} onOpen={open} />
      ))}
    </Screen>
  );
}
