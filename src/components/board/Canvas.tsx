import type { JSX } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import type { LetterGuide } from '../../contracts/guide';
import { labels } from '../../content/labels';
import { Cheer } from '../Cheer';
import { Direction } from '../Direction';
import { CARD } from '../layout';
import { Demo } from './Demo';
import { Guide } from './Guide';
import { Ink } from './Ink';
import type { Tracing } from './useTracing';

interface CanvasProps {
  guide: LetterGuide;
  size: number;
  tracing: Tracing;
}

/** The square that guides are normalised to. It is never mirrored. */
export function Canvas({ guide, size, tracing }: CanvasProps): JSX.Element {
  const { sheet, strokes, demo, score } = tracing;
  const perfect = score?.stars === 3;
  return (
    <Direction
      dir="ltr"
      testID="board-canvas"
      accessible
      role="img"
      aria-label={labels.board.follow}
      style={[CARD, { width: size, height: size }]}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Guide guide={guide} size={size} />
        <Ink
          key={sheet}
          size={size}
          strokes={strokes}
          finished={perfect}
          onTouch={tracing.touch}
          onStroke={tracing.add}
        />
        {demo !== null && <Demo key={`demo-${demo}`} guide={guide} size={size} onEnd={tracing.endDemo} />}
      </GestureHandlerRootView>
      {perfect && <Cheer stars={12} reach={size * 0.45} />}
    </Direction>
  );
}
