import type { JSX } from 'react';
import type { ArrangeQuestion } from '../../contracts/exercise';
import { useDigits } from '../../hooks/useDigits';
import { spell } from '../../rules/answers';
import { Subject } from './Subject';

interface SpellingProps {
  question: ArrangeQuestion;
  ids: readonly string[];
  width: number;
  height: number;
}

/** The subject's picture, over what the tiles spell so far with their letters joined. */
export function Spelling({ question, ids, width, height }: SpellingProps): JSX.Element {
  const spelt = useDigits()(spell(question, ids));
  const label = question.subject?.label ?? (spelt || ' ');
  return <Subject face={{ ...question.subject, label }} width={width} height={Math.min(height, width * 0.8)} />;
}
