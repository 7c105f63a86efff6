import type { JSX } from 'react';
import { letterQuiz } from '../../content/letterPath';
import { lessonById } from '../../content/course';
import type { ScreenProps } from '../../navigation/routes';
import { getProgress } from '../../state/progress';
import { QuestionsScreen } from '../exercises/QuestionsScreen';

/** A letter's questions. Their stars are saved under the id of its lesson. */
export function LetterQuizScreen({ navigation, route }: ScreenProps<'LetterQuiz'>): JSX.Element {
  const { lessonId, letterId } = route.params;
  return (
    <QuestionsScreen
      title={lessonById(lessonId).titleAr}
      ask={() => letterQuiz(letterId, getProgress(), Math.random)}
      exerciseId={lessonId}
      onBack={navigation.goBack}
    />
  );
}
