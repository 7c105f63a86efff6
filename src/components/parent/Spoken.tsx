import type { ComponentProps, JSX } from 'react';
import { Label } from '../Label';
import { Touchable } from '../Touchable';

interface SpokenProps extends Pick<ComponentProps<typeof Label>, 'size' | 'colour' | 'start' | 'testID'> {
  text: string;
}

/** A line of text that says itself on a tap. */
export function Spoken({ text, testID, ...type }: SpokenProps): JSX.Element {
  return (
    <Touchable
      testID={testID}
      label={text}
      speaks="press"
      style={{ flexShrink: 1, alignItems: type.start ? 'flex-start' : 'center' }}
    >
      <Label {...type}>{text}</Label>
    </Touchable>
  );
}
