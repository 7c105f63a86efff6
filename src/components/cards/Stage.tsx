import type { JSX, ReactNode } from 'react';
import styled from 'styled-components/native';
import { radii } from '../../theme';
import { Touchable } from '../Touchable';
import type { CardProps } from './cardProps';

/** The tinted part of a card, which speaks the card again when touched. */
export function Stage({
  item,
  tint,
  width,
  height,
  voice,
  children,
}: CardProps & { children: ReactNode }): JSX.Element {
  return (
    <Ground
      testID={voice && 'card-picture'}
      label={item.wordAr}
      onPress={voice?.replay}
      onLongPress={voice?.replay}
      style={{ width, height, backgroundColor: tint.pale }}
    >
      {children}
    </Ground>
  );
}

const Ground = styled(Touchable)`
  flex-direction: row;
  overflow: hidden;
  border-radius: ${radii.md}px;
`;
