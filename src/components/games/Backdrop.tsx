import type { JSX, ReactNode } from 'react';
import styled from 'styled-components/native';
import type { Room } from '../../contracts/activity';
import { radii } from '../../theme';
import { Direction } from '../Direction';
import { square } from './gameLayout';
import { StillPicture } from './StillPicture';

export interface BackdropArt {
  colour: string;
  /** Square pictures as wide as the scene, held to its top and bottom edges, so that any height is filled. */
  top?: string;
  bottom: string;
  /** Held to the top too, but behind the ground where they meet. */
  sky?: string;
}

interface BackdropProps extends Room, BackdropArt {
  children: ReactNode;
}

export function Backdrop({ width, height, colour, sky, top, bottom, children }: BackdropProps): JSX.Element {
  const upper = square(width / 2, width / 2, width);
  return (
    <Frame testID="game-field" dir="ltr" style={{ width, height, backgroundColor: colour }}>
      {sky && <StillPicture image={sky} box={upper} />}
      <StillPicture image={bottom} box={square(width / 2, height - width / 2, width)} />
      {top && <StillPicture image={top} box={upper} />}
      {children}
    </Frame>
  );
}

const Frame = styled(Direction)`
  overflow: hidden;
  border-radius: ${radii.lg}px;
`;
