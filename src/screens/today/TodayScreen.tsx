import { useLayoutEffect, useState, type JSX } from 'react';
import { IconButton, Screen } from '../../components';
import type { Pose } from '../../components/today/Chick';
import { Goodbye } from '../../components/today/Goodbye';
import { PartIntro } from '../../components/today/PartIntro';
import { Trail } from '../../components/today/Trail';
import { labels } from '../../content/labels';
import { topicOfItem } from '../../content/topics';
import type { Part } from '../../contracts/today';
import { usePage } from '../../hooks/usePage';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import type { ScreenProps } from '../../navigation/routes';
import { itemsLearnt } from '../../rules/today/lesson';
import { useProgress } from '../../state/progress';
import { beginLesson, endStep } from '../../state/today';
import { StepPlayer } from './StepPlayer';

export function TodayScreen({ navigation }: ScreenProps<'Today'>): JSX.Element | null {
  const { width, height } = usePage();
  const lesson = useProgress((progress) => progress.today);
  const [found] = useState(lesson);
  const [introduced, setIntroduced] = useState<{ part: Part; at: number }>();
  const [reaction, setReaction] = useState<{ pose: Pose; at: number }>();
  useLayoutEffect(() => beginLesson(Math.random), []);
  usePracticeClock();

  const { steps, at } = lesson;
  const step = steps.at(at);
  // The last lesson, about to be replaced before anything is drawn.
  if (!step && lesson === found) return null;

  const scene = (): JSX.Element => {
    const room = { width, height };
    if (!step)
      return <Goodbye {...room} itemIds={itemsLearnt(lesson).filter(topicOfItem)} onDone={navigation.goBack} />;
    const { part, task } = step;
    if (part !== introduced?.part) {
      return (
        <PartIntro key={part} {...room} part={part} greets={!introduced} onEnd={() => setIntroduced({ part, at })} />
      );
    }
    return (
      <StepPlayer
        key={at}
        {...room}
        task={task}
        promptHeard={at > introduced.at && task.type === 'hear' && steps[at - 1].task.type === 'hear'}
        onReaction={(pose) => setReaction({ pose, at })}
        onEnd={() => endStep(at)}
      />
    );
  };
  const header = (
    <>
      <IconButton testID="back" icon="back" label={labels.app.back} onPress={navigation.goBack} />
      <Trail lesson={lesson} pose={!step ? 'rest' : reaction?.at === at ? reaction.pose : 'walk'} />
    </>
  );
  return (
    <Screen header={header} body="fixed">
      {scene()}
    </Screen>
  );
}
