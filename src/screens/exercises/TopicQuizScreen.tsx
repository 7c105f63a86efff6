import type { JSX } from 'react';
import { topicQuestions } from '../../content/questions';
import { topicById } from '../../content/topics';
import type { ScreenProps } from '../../navigation/routes';
import { quizId } from '../../rules/quiz';
import { getProgress, getToday } from '../../state/progress';
import { QuestionsScreen } from './QuestionsScreen';

export function TopicQuizScreen({ navigation, route }: ScreenProps<'TopicQuiz'>): JSX.Element {
  const { id, titleAr } = topicById(route.params.topicId);
  return (
    <QuestionsScreen
      exerciseId={quizId(id)}
      title={titleAr}
      ask={() => topicQuestions(id, getProgress(), getToday(), Math.random)}
      onBack={navigation.goBack}
    />
  );
}
