import type { JSX } from 'react';
import { formsOf } from '../../arabic/letters';
import { labels } from '../../content/shell';
import type { LetterForm } from '../../contracts/lesson';
import { usePage } from '../../hooks/usePage';
import { traceId } from '../../rules/stars';
import { useProgress } from '../../state/progress';
import { space } from '../../theme';
import { FaceView } from '../FaceView';
import { Grid, cellWidth } from '../Grid';
import { CARD } from '../layout';
import { FORM_ORDER } from '../LetterForms';
import { Stars } from '../Stars';
import { Tile } from '../Tile';

interface FormChoicesProps {
  letter: string;
  onChoose: (form: LetterForm) => void;
}

export function FormChoices({ letter, onChoose }: FormChoicesProps): JSX.Element {
  const { width, roomy } = usePage();
  const traces = useProgress((progress) => progress.traces);
  const cell = cellWidth(width, 2);
  return (
    <Grid>
      {FORM_ORDER.map((form) => (
        <Tile
          key={form}
          testID={`form-${form}`}
          label={labels.cards[form]}
          width={cell}
          onPress={() => onChoose(form)}
          style={CARD}
        >
          <FaceView face={{ label: formsOf(letter)[form] }} width={cell - space.md} height={roomy ? 220 : 140} />
          <Stars count={traces[traceId(letter, form)] ?? 0} size={28} />
        </Tile>
      ))}
    </Grid>
  );
}
