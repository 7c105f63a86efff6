import type { JSX } from 'react';
import { Runner } from '../../components/exercise/Runner';
import { exerciseById } from '../../content/course';
import type { ScreenProps } from '../../navigation/routes';

export function ExerciseScreen({ navigation, route }: ScreenProps<'Exercise'>): JSX.Element {
  const { id, titleAr, questions } = exerciseById(route.params.exerciseId);
  return <Runner exerciseId={id} title={titleAr} ask={() => questions} onBack={navigation.goBack} />;
}
