import type { JSX } from 'react';
import { StyleSheet } from 'react-native';
import { labels } from '../../content/labels';
import { Beckon } from '../Beckon';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import type { DeckLayout } from './deckLayout';

interface DeckLinksProps {
  /** Draws only the buttons that the layout puts here. */
  place: DeckLayout['exercise'];
  layout: DeckLayout;
  inviting: boolean;
  onExercise: () => void;
  onTrace: () => void;
}

/** The ways out of a deck: to its exercise, and from a letter to the board. */
export function DeckLinks({ place, layout, inviting, onExercise, onTrace }: DeckLinksProps): JSX.Element {
  const inBar = place === 'bar';
  const ExerciseButton = inBar ? Button : IconButton;
  return (
    <>
      {layout.exercise === place && (
        <Beckon take={inviting ? 1 : null} swell={inBar ? 1.06 : undefined} style={place && styles[place]}>
          <ExerciseButton
            testID="card-exercise"
            icon="star"
            variant="gold"
            label={labels.cards.exercise}
            onPress={onExercise}
          />
        </Beckon>
      )}
      {layout.trace === place && (
        <IconButton
          testID="card-trace"
          icon="pencil"
          label={labels.cards.trace}
          size={layout.button}
          onPress={onTrace}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {},
  bar: { flex: 1 },
  corner: { position: 'absolute', top: 0, start: 0 },
});
