import type { JSX } from 'react';
import { Runner } from '../../components/exercise/Runner';
import { labels } from '../../content/shell';
import { itemsOf, topicById } from '../../content/topics';
import type { ScreenProps } from '../../navigation/types';
import { quizId, topicQuestions } from '../../rules/quiz';
import { getProgress } from '../../state/progress';

export function TopicQuizScreen({ navigation, route }: ScreenProps<'TopicQuiz'>): JSX.Element {
  const { id, titleAr, showWords } = topicById(route.params.topicId);
  const source = { items: itemsOf(id), showWords, promptAr: labels.runner.findPicture };
  return (
    <Runner
      exerciseId={quizId(id)}
      title={titleAr}
      ask={() => topicQuestions(source, getProgress(), Math.random)}
      onBack={navigation.goBack}
    />
  );
}
