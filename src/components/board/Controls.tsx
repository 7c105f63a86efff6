import type { JSX } from 'react';
import styled from 'styled-components/native';
import { labels } from '../../content/labels';
import { TOUCH, colours, space } from '../../theme';
import { Button } from '../Button';
import { Label } from '../Label';
import { Column, Row } from '../layout';
import { Stars } from '../Stars';
import { Onward } from './Onward';
import { Tool } from './Tool';
import type { Tracing } from './useTracing';

interface ControlsProps {
  tracing: Tracing;
  onNext: () => void;
}

/** The message's line must fit this at any text size, or a phone shrinks it to nothing. */
const STATUS_HEIGHT = 56;
export const CONTROLS_HEIGHT = STATUS_HEIGHT + 2 * (TOUCH + space.sm);

export function Controls({ tracing, onNext }: ControlsProps): JSX.Element {
  const { verdict, demo, strokes, message } = tracing;
  return (
    <Column>
      <Status aria-live="polite">
        {verdict && <Stars testID="board-stars" count={verdict.stars} size={verdict.flaw ? 40 : 52} />}
        <Label
          testID="board-message"
          colour={verdict ? colours.ink : colours.inkSoft}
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
          active={demo === null && !verdict}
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
      {verdict ? (
        <Onward perfect={!verdict.flaw} onAgain={tracing.clear} onNext={onNext} />
      ) : (
        <Button
          testID="board-done"
          icon="check"
          label={labels.app.done}
          disabled={!strokes.length}
          onPress={tracing.finish}
        />
      )}
    </Column>
  );
}

const Status = styled(Row)`
  height: ${STATUS_HEIGHT}px;
`;
