import { Children, type JSX, type ReactNode } from 'react';
import styled from 'styled-components/native';
import { usePage } from '../hooks/usePage';
import { space } from '../theme';
import { isSideways } from './controlLayout';
import { Label } from './Label';
import { Centre, Column, Row } from './layout';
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
  const page = usePage();
  const sideways = isSideways(page);
  return (
    <>
      <Centre style={sideways && { flexDirection: 'row', gap: space.xl }}>
        <Picture image={image} size={Math.min(280, page.height * (sideways ? 0.58 : 0.27))} />
        <Words>
          <Touchable label={title} speaks="press">
            <Label size={title.length > (page.width < 320 ? 16 : 24) ? 'title' : 'hero'}>{title}</Label>
          </Touchable>
          {detail}
        </Words>
      </Centre>
      {sideways ? (
        <Row>{Children.map(children, (button) => button && <Share>{button}</Share>)}</Row>
      ) : (
        <Buttons>{children}</Buttons>
      )}
    </>
  );
}

const Words = styled.View`
  flex-shrink: 1;
  align-items: center;
`;

const Share = styled.View`
  flex: 1;
  max-width: 480px;
`;

const Buttons = styled(Column)`
  align-self: center;
  width: 100%;
  max-width: 480px;
`;
