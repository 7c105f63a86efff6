import type { JSX } from 'react';
import type { GapQuestion, PickQuestion } from '../../contracts/exercise';
import { gapVisual, isVisible } from '../../rules/questionVisuals';
import { OptionTile } from './OptionTile';
import { QuestionCard } from './QuestionCard';
import type { RendererProps } from './renderer';
import { Subject, saySubject } from './Subject';
import { Tiles } from './Tiles';

/** Tap the right option: the one asked for, the odd one out, or the one that fills the gap. */
export function ChooseOne(props: RendererProps<PickQuestion | GapQuestion>): JSX.Element {
  const { question, tries, layout } = props;
  const visual = question.type === 'missing-letter' ? gapVisual(question, tries.solved) : question.subject;
  return (
    <>
      <QuestionCard {...props}>
        {isVisible(visual) && <Subject visual={visual} {...layout.subject} onPress={() => saySubject(props)} />}
      </QuestionCard>
      <Tiles options={question.options} layout={layout.answers.tiles}>
        {(option) => <OptionTile {...props} option={option} />}
      </Tiles>
    </>
  );
}
