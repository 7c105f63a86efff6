import type { JSX } from 'react';
import { say } from '../../audio/narrator';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import type { Visual } from '../../contracts/visual';
import { VisualView } from '../VisualView';
import { Touchable } from '../Touchable';
import type { RendererProps } from './renderer';

/** Says the subject again. A word that is there to be read has no clip, so the prompt is said in its place. */
export function saySubject({ question: { subject }, tries, repeat }: RendererProps): void {
  if (tries.solved) return;
  if (subject?.sayAr) say(subject.sayAr, { aside: true });
  else repeat();
}

/** What a question is about. */
export function Subject({
  visual,
  width,
  height,
  onPress,
}: Room & { visual: Visual; onPress: () => void }): JSX.Element {
  return (
    <Touchable
      testID="subject"
      label={visual.label || (visual.sayAr ?? labels.app.listen)}
      speaks="never"
      onPress={onPress}
    >
      <VisualView visual={visual} width={width} height={height} />
    </Touchable>
  );
}
