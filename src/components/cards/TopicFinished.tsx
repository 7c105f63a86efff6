import type { JSX } from 'react';
import styled from 'styled-components/native';
import { labels, pictures } from '../../content/labels';
import { colours, radii, space } from '../../theme';
import { Label } from '../Label';
import { Row } from '../layout';
import { Picture } from '../Picture';

/** A ribbon over the top of the card. It blocks no touch. */
export function TopicFinished(): JSX.Element {
  return (
    <Ribbon testID="topic-finished" role="alert" style={{ pointerEvents: 'none' }}>
      <Picture image={pictures.app.trophy} size={56} />
      <Label style={{ flexShrink: 1 }}>{labels.cards.finished}</Label>
    </Ribbon>
  );
}

const Ribbon = styled(Row)`
  position: absolute;
  top: 0;
  align-self: center;
  max-width: 94%;
  padding: ${space.sm}px ${space.md}px;
  border: 2px solid ${colours.star};
  border-radius: ${radii.lg}px;
  background-color: ${colours.starPale};
`;
