import type { JSX } from 'react';
import styled from 'styled-components/native';
import { labels } from '../../content/labels';
import { TOUCH, colours, space } from '../../theme';
import { Label } from '../Label';
import { Column, Row } from '../layout';
import { Stars } from '../Stars';
import { Touchable } from '../Touchable';
import { MainButton, type NextButton } from './MainButton';
import { Tool } from './Tool';
import type { Tracing } from './useTracing';

/** The message, the tools and the main button. */
export const CONTROLS_HEIGHT = 3 * TOUCH + 2 * space.sm;

export function Controls({ tracing, next }: { tracing: Tracing; next: NextButton }): JSX.Element {
  const { score, demo, message } = tracing;
  return (
    <Column>
      <Status label={message} speaks="press" aria-live="polite">
        {score && <Stars testID="board-stars" count={score.stars} size={score.flaw ? 34 : 52} />}
        <Label
          testID="board-message"
          colour={score ? colours.ink : colours.inkSoft}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.5}
          style={{ flexShrink: 1 }}
        >
          {message}
        </Label>
      </Status>
      <Row>
        <Tool
          testID="board-draw"
          icon="pencil"
          label={labels.board.draw}
          active={demo === null && !score}
          onPress={tracing.draw}
        />
        <Tool testID="board-clear" icon="eraser" label={labels.board.clear} onPress={tracing.clear} />
        <Tool
          testID="board-demo"
          icon="eye"
          label={labels.board.demo}
          active={demo !== null}
          onPress={tracing.showDemo}
        />
      </Row>
      <MainButton tracing={tracing} next={next} />
    </Column>
  );
}

// The message's line must fit this at any text size, or a phone shrinks it to nothing.
const Status = styled(Touchable)`
  flex-direction: row;
  gap: ${space.sm}px;
  height: ${TOUCH}px;
`;
