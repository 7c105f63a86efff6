import type { JSX } from 'react';
import { withGap } from '../../arabic/joining';
import type { GapQuestion } from '../../contracts/exercise';
import { ChooseOne } from './ChooseOne';
import type { RendererProps } from './renderer';

/** The word under its picture, with a gap that the right letter fills. */
export function MissingLetter({ question, ...props }: RendererProps<GapQuestion>): JSX.Element {
  const { before, after, options, answer } = question;
  const missing = options.find(({ id }) => id === answer)?.label ?? '';
  const [head, middle, tail] = props.tries.solved ? [before, missing, after] : withGap(before, missing, after);
  const subject = {
    ...question.subject,
    label: head + middle + tail,
    lit: [head.length, head.length + middle.length] as const,
  };
  return <ChooseOne {...props} question={{ ...question, subject }} />;
}
