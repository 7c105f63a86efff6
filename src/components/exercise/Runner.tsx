import { useState, type JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import type { FirstTry } from '../../contracts/answer';
import type { Question } from '../../contracts/exercise';
import { questionsDone, scoreOf, type ExerciseScore, type Outcome } from '../../rules/exerciseScore';
import { space } from '../../theme';
import { ProgressBar } from '../ProgressBar';
import { QuestionPlayer } from './QuestionPlayer';

interface RunnerProps extends Room {
  /** At least one, and the same list for as long as it plays. */
  questions: readonly Question[];
  onFirstTry?: (tried: FirstTry) => void;
  /** The last scored question is solved. Missed ones are still to return. */
  onScored?: (score: ExerciseScore) => void;
  onEnd: (score: ExerciseScore) => void;
}

/** The progress bar and the gap under it. */
const BAR_ROOM = 2 * space.sm;

/** Plays the questions in turn, and then the missed ones again, unscored. */
export function Runner({ questions, width, height, onFirstTry, onScored, onEnd }: RunnerProps): JSX.Element {
  const [outcomes, setOutcomes] = useState<readonly Outcome[]>([]);
  const [turn, setTurn] = useState(0);
  const queue = [...questions, ...scoreOf(questions, outcomes).missed];
  const isScored = turn < questions.length;

  const settle = (outcome: Outcome): readonly Outcome[] => {
    if (!isScored) return outcomes;
    const settled = [...outcomes, outcome];
    setOutcomes(settled);
    if (settled.length === questions.length) onScored?.(scoreOf(questions, settled));
    return settled;
  };
  const moveOn = (settled: readonly Outcome[]): void => {
    const score = scoreOf(questions, settled);
    if (turn + 1 < questions.length + score.missed.length) setTurn(turn + 1);
    else onEnd(score);
  };

  return (
    <View testID={`question-${turn}`} style={{ width, height, gap: space.sm }}>
      <ProgressBar
        testID="run-progress"
        label={labels.home.exercises}
        value={questionsDone(outcomes, Math.max(0, turn - questions.length))}
        max={questions.length}
      />
      <QuestionPlayer
        key={turn}
        question={queue[turn]}
        width={width}
        height={height - BAR_ROOM}
        promptHeard={queue[turn - 1]?.promptAr === queue[turn].promptAr}
        onFirstTry={isScored ? onFirstTry : undefined}
        onSolved={(rightFirstTime) => settle(rightFirstTime ? 'right' : 'missed')}
        onEnd={() => moveOn(outcomes)}
        onLeftOut={() => moveOn(settle('left-out'))}
      />
    </View>
  );
}
