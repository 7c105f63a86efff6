import type { JSX } from 'react';
import { Screen } from '../../components';
import { ExerciseRow } from '../../components/lessons/ExerciseRow';
import { RowList } from '../../components/lessons/RowList';
import { exercisesOf } from '../../content/course';
import { labels } from '../../content/labels';
import type { ScreenProps } from '../../navigation/routes';

export function ExercisesScreen({ navigation }: ScreenProps<'Exercises'>): JSX.Element {
  const open = (exerciseId: string): void => navigation.navigate('Exercise', { exerciseId });
  return (
    <Screen title={labels.home.exercises} body="list">
      <RowList items={exercisesOf(null)} renderItem={(exercise) => <ExerciseRow exercise={exercise} onOpen={open} />} />
    </Screen>
  );
}
