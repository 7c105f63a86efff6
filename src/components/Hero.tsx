import type { JSX, ReactNode } from 'react';
import styled from 'styled-components/native';
import { usePage } from '../hooks/usePage';
import { space } from '../theme';
import { Label } from './Label';
import { Centre, Column } from './layout';
import { Picture } from './Picture';
import { Touchable } from './Touchable';

interface HeroProps {
  image: string;
  title: string;
  /** Sits under the title: a line of text, or stars. */
  detail?: ReactNode;
  /** The buttons. */
  children?: ReactNode;
}

/** One big picture, a title and full-width buttons: welcome, empty and result screens. */
export function Hero({ image, title, detail, children }: HeroProps): JSX.Element {
  const { height } = usePage();
  return (
    <>
      <Centre>
        <Picture image={image} size={Math.min(280, height * 0.28)} />
        <Title label={title} speaks="press">
          <Label size={title.length > 24 ? 'title' : 'hero'}>{title}</Label>
        </Title>
        {detail}
      </Centre>
      <Buttons>{children}</Buttons>
    </>
  );
}

const Title = styled(Touchable)`
  margin-top: ${space.sm}px;
`;

const Buttons = styled(Column)`
  align-self: center;
  width: 100%;
  max-width: 480px;
`;
