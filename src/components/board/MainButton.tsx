import type { JSX } from 'react';
import { labels } from '../../content/labels';
import { useTapShield } from '../../hooks/useTapShield';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import type { TouchableProps } from '../Touchable';
import type { Tracing } from './useTracing';

export type NextButton = Pick<TouchableProps, 'testID' | 'label' | 'onPress'>;

const WIDE = { flex: 1 };

/** Done, then Again or Next, always in one place. Once earned, Next stays beside Done through later tries. */
export function MainButton({ tracing, next }: { tracing: Tracing; next: NextButton }): JSX.Element {
  const { score, strokes, tries, mayMoveOn } = tracing;
  useTapShield(tries);
  if (score && mayMoveOn) return <Button icon="next" {...next} />;
  if (score) return <Button testID="board-again" icon="again" label={labels.app.again} onPress={tracing.clear} />;
  return (
    <Row>
      <Button
        testID="board-done"
        icon="check"
        label={labels.app.done}
        disabled={!strokes.length}
        onPress={tracing.finish}
        style={WIDE}
      />
      {mayMoveOn && <IconButton icon="next" {...next} />}
    </Row>
  );
}
