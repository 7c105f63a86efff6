import type { JSX } from 'react';
import styled from 'styled-components/native';
import { colours, space, textSizes } from '../../theme';
import { Direction } from '../Direction';

/** English text that is shown as it is: a licence, or an error's message. */
export function Verbatim({ text }: { text: string }): JSX.Element {
  return (
    <Direction dir="ltr">
      <Body selectable>{text}</Body>
    </Direction>
  );
}

const Body = styled.Text`
  padding: ${space.sm}px 0;
  color: ${colours.ink};
  font-size: ${textSizes.caption}px;
`;
