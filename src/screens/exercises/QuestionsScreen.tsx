import { useState, type JSX } from 'react';
import { useNarration } from '../../audio/narrator';
import { Screen } from '../../components';
import { ExerciseResult } from '../../components/exercise/ExerciseResult';
import { NeedsSound } from '../../components/exercise/NeedsSound';
import { Runner } from '../../components/exercise/Runner';
import type { Question } from '../../contracts/exercise';
import { usePage } from '../../hooks/usePage';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import type { ExerciseScore } from '../../rules/exerciseScore';
import { fairQuestions } from '../../rules/fairness';
import { recordExercise, recordFirstTry } from '../../state/progress';

interface QuestionsScreenProps {
  title: string;
  /** Called afresh each time the child plays. */
  ask: () => readonly Question[];
  /** Where its stars are saved. Without it none are earned or shown, and first tries are still remembered. */
  exerciseId?: string;
  /** The last scored question is solved. */
  onScored?: (score: ExerciseScore) => void;
  onBack: () => void;
}

/** Frames any list of questions: plays the fair ones, saves the answers and shows the result. */
export function QuestionsScreen({ title, ask, exerciseId, onScored, onBack }: QuestionsScreenProps): JSX.Element {
  const { width, height } = usePage();
  const soundOn = useNarration((narration) => narration.soundOn);
  const [questions, setQuestions] = useState(() => fairQuestions(ask(), soundOn));
  const [result, setResult] = useState<ExerciseScore>();
  usePracticeClock();

  const save = (score: ExerciseScore): void => {
    if (!score.total) return;
    if (exerciseId) recordExercise(exerciseId, score.right, score.total);
    onScored?.(score);
  };
  const again = (): void => {
    setQuestions(fairQuestions(ask(), soundOn));
    setResult(undefined);
  };

  return (
    <Screen title={title} body="fixed">
      {!questions.length || result?.total === 0 ? (
        <NeedsSound onBack={onBack} />
      ) : result ? (
        <ExerciseResult score={result} earnsStars={exerciseId !== undefined} onAgain={again} onBack={onBack} />
      ) : (
        <Runner
          questions={questions}
          width={width}
          height={height}
          onFirstTry={recordFirstTry}
          onScored={save}
          onEnd={setResult}
        />
      )}
    </Screen>
  );
}
