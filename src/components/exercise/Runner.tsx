import { useState, type JSX } from 'react';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import { Screen } from '../Screen';
import { Attempt, type AttemptProps } from './Attempt';

/** The one engine behind every exercise. */
export function Runner({ title, ...props }: Omit<AttemptProps, 'onAgain'> & { title: string }): JSX.Element {
  const [attempt, setAttempt] = useState(0);
  usePracticeClock();
  return (
    <Screen title={title} body="fixed">
      <Attempt key={attempt} {...props} onAgain={() => setAttempt(attempt + 1)} />
    </Screen>
  );
}
