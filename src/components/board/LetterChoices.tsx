import type { JSX } from 'react';
import styled from 'styled-components/native';
import { letterName } from '../../content/guides';
import { LETTERS, LETTER_IDS, type LetterId } from '../../contracts/letter';
import { usePage } from '../../hooks/usePage';
import { traceId } from '../../rules/stars';
import { useProgress } from '../../state/progress';
import { space } from '../../theme';
import { VisualView } from '../VisualView';
import { Grid } from '../Grid';
import { CARD } from '../layout';
import { FORM_ORDER } from '../LetterForms';
import { Stars } from '../Stars';
import { Touchable } from '../Touchable';

/** The 28 letters, each with the stars of its best form. */
export function LetterChoices({ onChoose }: { onChoose: (letterId: LetterId) => void }): JSX.Element {
  const { width, roomy } = usePage();
  const traces = useProgress((progress) => progress.traces);
  const columns = width >= 500 ? 7 : 4;
  const cell = Math.floor((width + space.sm) / columns - space.sm);
  return (
    <Grid style={{ gap: space.sm }}>
      {LETTER_IDS.map((letterId) => (
        <Choice
          key={letterId}
          testID={`letter-${LETTERS[letterId]}`}
          label={letterName(letterId)}
          speaks="press"
          onPress={() => onChoose(letterId)}
          style={CARD}
        >
          <VisualView
            visual={{ label: LETTERS[letterId] }}
            width={cell}
            height={roomy ? 130 : Math.min(68, cell * 0.88)}
          />
          <Stars
            count={Math.max(...FORM_ORDER.map((form) => traces[traceId(letterId, form)] ?? 0))}
            size={roomy ? 24 : 18}
          />
        </Choice>
      ))}
    </Grid>
  );
}

const Choice = styled(Touchable)`
  gap: ${space.sm}px;
  padding-bottom: ${space.sm}px;
`;
