import { useEffect, useState, type JSX } from 'react';
import { labels } from '../../content/labels';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Row } from '../layout';
import type { TouchableProps } from '../Touchable';
import type { Tracing } from './useTracing';

export type NextButton = Pick<TouchableProps, 'testID' | 'label' | 'onPress'>;

const WAKE_MS = 600;
const WIDE = { flex: 1 };

/** Done, then Again or Next, always in one place. Once earned, Next stays beside Done through later tries. */
export function MainButton({ tracing, next }: { tracing: Tracing; next: NextButton }): JSX.Element {
  const { score, strokes, mayMoveOn } = tracing;
  const [asleep, setAsleep] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setAsleep(!score), score ? WAKE_MS : 0);
    return () => clearTimeout(timer);
  }, [score]);
  if (score && mayMoveOn) return <Button key="next" icon="next" disabled={asleep} {...next} />;
  if (score) {
    return (
      <Button
        key="again"
        testID="board-again"
        icon="again"
        label={labels.app.again}
        disabled={asleep}
        onPress={tracing.clear}
      />
    );
  }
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
