import type { JSX } from 'react';
import { labels } from '../../content/labels';
import { useDigits } from '../../hooks/useDigits';
import type { ExerciseScore } from '../../rules/exerciseScore';
import { exerciseStars } from '../../rules/stars';
import { Label } from '../Label';
import { Result } from '../Result';
import { MissedWords } from './MissedWords';

interface ExerciseResultProps {
  score: ExerciseScore;
  earnsStars: boolean;
  onAgain: () => void;
  onBack: () => void;
}

export function ExerciseResult({ score: { right, total, missed }, ...props }: ExerciseResultProps): JSX.Element {
  const digits = useDigits();
  return (
    <Result
      stars={exerciseStars(right / total)}
      review={missed.length ? (room) => <MissedWords missed={missed} {...room} /> : undefined}
      {...props}
    >
      <Label testID="result-score" size="title">{`${digits(right)} ${labels.runner.outOf} ${digits(total)}`}</Label>
    </Result>
  );
}
