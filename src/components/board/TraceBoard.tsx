import type { JSX } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { letterName } from '../../content/guides';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import { useAutoSay } from '../../hooks/useAutoSay';
import { space } from '../../theme';
import { Centre } from '../layout';
import { Canvas } from './Canvas';
import { CONTROLS_HEIGHT, Controls } from './Controls';
import { useTracing, type TracingTask } from './useTracing';

interface TraceBoardProps extends TracingTask, Room {
  onNext: () => void;
}

const CONTROLS_BESIDE = 300;
const CONTROLS_BELOW = 400;

/** The board with its controls: under it, or beside it in a wide room. Give each guide its own `key`. */
export function TraceBoard({ width, height, onNext, ...task }: TraceBoardProps): JSX.Element {
  const tracing = useTracing(task);
  const name = letterName(task.guide.letterId);
  useAutoSay(name, [name, labels.board.follow]);

  const next = task.inLesson
    ? { testID: 'today-next', label: labels.app.next, onPress: onNext }
    : { testID: 'board-next', label: labels.board.nextLetter, onPress: onNext };
  const above = Math.min(width, height - CONTROLS_HEIGHT - space.sm);
  const beside = Math.min(width - CONTROLS_BESIDE - space.md, height);
  const wide = beside > above;
  return (
    <Desk style={wide && { flexDirection: 'row', gap: space.md }}>
      <Canvas guide={task.guide} size={Math.max(above, beside)} tracing={tracing} />
      <View style={{ width: wide ? CONTROLS_BESIDE : Math.max(above, Math.min(width, CONTROLS_BELOW)) }}>
        <Controls tracing={tracing} next={next} />
      </View>
    </Desk>
  );
}

const Desk = styled(Centre)`
  gap: ${space.sm}px;
`;
