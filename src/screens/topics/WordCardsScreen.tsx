import { usePreventRemove } from '@react-navigation/native';
import { useState, type JSX } from 'react';
import { IconButton, Screen } from '../../components';
import { Deck } from '../../components/cards/Deck';
import { Overview } from '../../components/cards/Overview';
import { labels } from '../../content/shell';
import { itemsOf, topicById } from '../../content/topics';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import type { ScreenProps } from '../../navigation/types';
import { resumeIndex } from '../../rules/rings';
import { getProgress } from '../../state/progress';

const LONG_TOPIC = 12;

export function WordCardsScreen({ navigation, route }: ScreenProps<'WordCards'>): JSX.Element {
  const { topicId } = route.params;
  const [topic, items] = [topicById(topicId), itemsOf(topicId)];
  const [currentId, setCurrentId] = useState(() => topic.itemIds[resumeIndex(topic.itemIds, getProgress().seen)]);
  const [inOverview, setInOverview] = useState(false);
  usePreventRemove(inOverview, () => setInOverview(false));
  usePracticeClock();

  const onExercise = (): void => navigation.navigate('TopicQuiz', { topicId });
  // The board knows alif without its hamza.
  const onTrace = (glyph: string): void => navigation.navigate('Board', { letter: glyph.normalize('NFD')[0] });
  const jumpTo = (itemId: string): void => {
    setCurrentId(itemId);
    setInOverview(false);
  };
  const overviewButton = (
    <IconButton
      testID="card-overview"
      icon="grid"
      label={labels.cards.overview}
      speaks="press"
      onPress={() => setInOverview(true)}
    />
  );

  return (
    <Screen title={topic.titleAr} body="list" action={!inOverview && items.length >= LONG_TOPIC && overviewButton}>
      {inOverview ? (
        <Overview topic={topic} items={items} onPick={jumpTo} onExercise={onExercise} />
      ) : (
        <Deck
          topic={topic}
          items={items}
          currentId={currentId}
          onTurn={setCurrentId}
          onExercise={onExercise}
          onTrace={onTrace}
        />
      )}
    </Screen>
  );
}
