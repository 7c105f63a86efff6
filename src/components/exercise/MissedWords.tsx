import type { JSX } from 'react';
import { ScrollView } from 'react-native';
import { say } from '../../audio/narrator';
import type { Room } from '../../contracts/activity';
import type { Question } from '../../contracts/exercise';
import { reviewVisual } from '../../rules/questionVisuals';
import { VisualTile } from './VisualTile';
import { layOutScrollingGrid } from './tileLayout';
import { Tiles } from './Tiles';

const CENTRED = { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } as const;

/** What the missed questions taught. Each says itself when tapped. */
export function MissedWords({ missed, ...room }: Room & { missed: readonly Question[] }): JSX.Element {
  const words = missed.map((question, index) => ({ ...reviewVisual(question), id: String(index) }));
  const layout = layOutScrollingGrid(words, room);
  return (
    <ScrollView style={room} contentContainerStyle={CENTRED}>
      <Tiles options={words} layout={layout}>
        {(word) => (
          <VisualTile
            testID="missed-word"
            visual={word}
            {...layout.sizeOf(word)}
            onPress={() => say(word.sayAr ?? [])}
          />
        )}
      </Tiles>
    </ScrollView>
  );
}
