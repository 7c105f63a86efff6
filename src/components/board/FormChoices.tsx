import type { JSX } from 'react';
import { View } from 'react-native';
import { formsOf } from '../../arabic/letters';
import { labels } from '../../content/labels';
import type { LetterForm } from '../../contracts/lesson';
import { LETTERS, type LetterId } from '../../contracts/letter';
import { usePage } from '../../hooks/usePage';
import { traceId } from '../../rules/stars';
import { useProgress } from '../../state/progress';
import { space } from '../../theme';
import { Grid, cellWidth } from '../Grid';
import { CARD } from '../layout';
import { FORM_ORDER } from '../LetterForms';
import { Stars } from '../Stars';
import { TaughtText } from '../TaughtText';
import { Tile } from '../Tile';

interface FormChoicesProps {
  letterId: LetterId;
  onChoose: (form: LetterForm) => void;
}

const PROMPT_HEIGHT = 52;
/** A tile's padding, stars and name, and the gap under it. */
const TILE_TRIM = 92;

export function FormChoices({ letterId, onChoose }: FormChoicesProps): JSX.Element {
  const { width, height } = usePage();
  const traces = useProgress((progress) => progress.traces);
  const rows = width > 1.5 * height ? 1 : 2;
  const cell = cellWidth(width, FORM_ORDER.length / rows);
  const size = Math.min(170, cell * 0.55, ((height - PROMPT_HEIGHT) / rows - TILE_TRIM) / 1.85);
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
          <View
            style={{ height: size * 1.7, marginBottom: size * 0.15, justifyContent: 'center', pointerEvents: 'none' }}
          >
            <TaughtText text={formsOf(LETTERS[letterId])[form]} size={size} fitWidth={cell - space.md} />
          </View>
          <Stars count={traces[traceId(letterId, form)] ?? 0} size={28} />
        </Tile>
      ))}
    </Grid>
  );
}
