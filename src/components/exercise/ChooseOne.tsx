import type { JSX } from 'react';
import type { GapQuestion, PickQuestion } from '../../contracts/exercise';
import { Options } from './Options';
import { OptionTile } from './OptionTile';
import { isVisible, shareRoom, type RendererProps } from './renderer';
import { Subject } from './Subject';

/** Tap the right option. Odd one out is the same, with no subject. */
export function ChooseOne({
  question,
  tries,
  width,
  height,
  onAnswer,
}: RendererProps<PickQuestion | GapQuestion>): JSX.Element {
  const { subject, options } = question;
  const { layout, subjectHeight } = shareRoom(options, width, height, isVisible(subject));
  return (
    <>
      {isVisible(subject) && <Subject face={subject} width={width} height={subjectHeight} />}
      <Options options={options} layout={layout}>
        {(option) => (
          <OptionTile
            option={option}
            question={question}
            tries={tries}
            layout={layout}
            onPress={() => onAnswer(option.id)}
          />
        )}
      </Options>
    </>
  );
}
