import { useEffect, useEffectEvent, useState, type JSX } from 'react';
import { SingleCard } from '../../components/cards/SingleCard';
import { QuestionPlayer } from '../../components/exercise/QuestionPlayer';
import { LetterActivity } from '../../components/letters/LetterActivity';
import type { Pose } from '../../components/today/Chick';
import { isLetterTask, taskExists, taskQuestion } from '../../content/todayLesson';
import { itemById, topicOfItem } from '../../content/topics';
import type { Room } from '../../contracts/activity';
import type { Task } from '../../contracts/today';
import { getProgress, markSeen, recordTrace } from '../../state/progress';
import { missStep, recordStepTry } from '../../state/today';
import { tints } from '../../theme';

interface StepPlayerProps extends Room {
  task: Task;
  promptHeard: boolean;
  /** How the chick takes an answer. */
  onReaction: (pose: Pose) => void;
  onEnd: () => void;
}

/** Plays one step with the activity that it needs, and saves what that reports. */
export function StepPlayer({ task, promptHeard, onReaction, onEnd, ...room }: StepPlayerProps): JSX.Element | null {
  const retired = !taskExists(task);
  const [question] = useState(() => (retired ? undefined : taskQuestion(task, getProgress(), Math.random)));
  const skip = useEffectEvent(onEnd);
  useEffect(() => {
    if (retired) skip();
  }, [retired]);

  if (retired) return null;
  if (question) {
    const miss = (): void => {
      missStep();
      onReaction('hint');
    };
    return (
      <QuestionPlayer
        {...room}
        question={question}
        promptHeard={promptHeard}
        onFirstTry={recordStepTry}
        onMiss={miss}
        onSolved={() => onReaction('cheer')}
        onEnd={onEnd}
      />
    );
  }
  if (isLetterTask(task)) return <LetterActivity {...room} task={task} onTrace={recordTrace} onEnd={onEnd} />;
  return (
    <SingleCard
      {...room}
      item={itemById(task.itemId)}
      tint={tints[topicOfItem(task.itemId)!.group]}
      nextTestID="today-next"
      onSeen={() => markSeen(task.itemId)}
      onNext={onEnd}
    />
  );
}
