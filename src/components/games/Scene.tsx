import type { JSX, ReactNode } from 'react';
import styled from 'styled-components/native';
import { square, type Size } from './gameLayout';
import { radii } from '../../theme';
import { Direction } from '../Direction';
import { Prop } from './Prop';

export interface Backdrop {
  colour: string;
  /** Square pictures as wide as the field, held to its top and bottom edges, so that any height is filled. */
  top?: string;
  bottom: string;
}

interface SceneProps extends Size, Backdrop {
  children: ReactNode;
}

export function Scene({ width, height, colour, top, bottom, children }: SceneProps): JSX.Element {
  return (
    <Frame testID="game-field" dir="ltr" style={{ width, height, backgroundColor: colour }}>
      <Prop image={bottom} box={square(width / 2, height - width / 2, width)} />
      {top && <Prop image={top} box={square(width / 2, width / 2, width)} />}
      {children}
    </Frame>
  );
}

const Frame = styled(Direction)`
  overflow: hidden;
  border-radius: ${radii.lg}px;
`;
