import type { JSX } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';
import { letterName } from '../../content/guides';
import { labels } from '../../content/labels';
import type { LetterGuide } from '../../contracts/guide';
import { useAutoSay } from '../../hooks/useAutoSay';
import { usePage } from '../../hooks/usePage';
import { space } from '../../theme';
import { Centre } from '../layout';
import { Screen } from '../Screen';
import { SpeakButton } from '../SpeakButton';
import { Canvas } from './Canvas';
import { CONTROLS_HEIGHT, Controls } from './Controls';
import { useTracing } from './useTracing';

interface TraceBoardProps {
  guide: LetterGuide;
  onNext: () => void;
}

const CONTROLS_BESIDE = 300;

/** The board with its controls: under it, or beside it in a wide window. */
export function TraceBoard({ guide, onNext }: TraceBoardProps): JSX.Element {
  const { width, height } = usePage();
  const tracing = useTracing(guide);
  const name = letterName(guide.letterId);
  useAutoSay(name, [name, labels.board.follow]);

  const above = Math.min(width, height - CONTROLS_HEIGHT - space.sm);
  const beside = Math.min(width - CONTROLS_BESIDE - space.sm, height);
  const wide = beside > above;
  return (
    <Screen
      title={name}
      body="fixed"
      action={<SpeakButton clips={[name, labels.cards[guide.form], tracing.message]} />}
    >
      <Desk style={{ flexDirection: wide ? 'row' : 'column' }}>
        <Canvas guide={guide} size={Math.max(above, beside)} tracing={tracing} />
        <View style={{ width: wide ? CONTROLS_BESIDE : Math.max(above, Math.min(width, 400)) }}>
          <Controls tracing={tracing} onNext={onNext} />
        </View>
      </Desk>
    </Screen>
  );
}

const Desk = styled(Centre)`
  gap: ${space.sm}px;
`;
