import type { JSX } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { labels } from '../../content/labels';
import { HEADER_HEIGHT } from '../../hooks/usePage';
import { useSpeakerHint } from './useSpeakerHint';
import { useSaved } from '../../state/store';
import { space } from '../../theme';
import { Notice } from './Notice';

/** Floats under every screen's header, and lets touches through. */
export function Notices(): JSX.Element {
  const { top } = useSafeAreaInsets();
  const saveFailed = useSaved((state) => state.saveFailed);
  const hinting = useSpeakerHint();
  return (
    <Overlay style={{ top: top + HEADER_HEIGHT - 12, pointerEvents: 'none' }}>
      {saveFailed && <Notice testID="save-failed" icon="cross" text={labels.parent.saveFailed} />}
      {hinting && <Notice testID="speaker-hint" icon="speaker" text={labels.parent.speakerHint} />}
    </Overlay>
  );
}

const Overlay = styled.View`
  position: absolute;
  width: 100%;
  align-items: center;
  gap: ${space.xs}px;
  padding: ${space.xs}px ${space.sm}px;
`;
