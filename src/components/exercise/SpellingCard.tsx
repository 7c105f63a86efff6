import type { JSX } from 'react';
import type { ArrangeQuestion } from '../../contracts/exercise';
import { useDigits } from '../../hooks/useDigits';
import { spell } from '../../rules/answers';
import { QuestionCard } from './QuestionCard';
import type { RendererProps } from './renderer';
import { Subject, saySubject } from './Subject';

/** The subject's picture, over what the tiles spell so far with their letters joined. */
export function SpellingCard({
  ids,
  ...props
}: RendererProps<ArrangeQuestion> & { ids: readonly string[] }): JSX.Element {
  const { question, layout } = props;
  const spelt = useDigits()(spell(question, ids));
  const label = question.subject?.label ?? spelt;
  const visual = { ...question.subject, label };
  return (
    <QuestionCard {...props}>
      {Boolean(visual.image ?? label) && (
        <Subject visual={visual} {...layout.subject} onPress={() => saySubject(props)} />
      )}
    </QuestionCard>
  );
}
