import type { JSX } from 'react';
import { exerciseById } from '../../content/course';
import type { ScreenProps } from '../../navigation/routes';
import { QuestionsScreen } from './QuestionsScreen';

export function ExerciseScreen({ navigation, route }: ScreenProps<'Exercise'>): JSX.Element {
  const { id, titleAr, questions } = exerciseById(route.params.exerciseId);
  return <QuestionsScreen exerciseId={id} title={titleAr} ask={() => questions} onBack={navigation.goBack} />;
}
