import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, useState, type JSX } from 'react';
import { IconButton, Screen } from '../../components';
import { Deck } from '../../components/cards/Deck';
import { Overview } from '../../components/cards/Overview';
import { labels } from '../../content/labels';
import { itemsOf, topicById } from '../../content/topics';
import type { LetterId } from '../../contracts/letter';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import type { ScreenProps } from '../../navigation/routes';
import { resumeIndex } from '../../rules/rings';
import { getProgress } from '../../state/progress';

const LONG_TOPIC = 12;

export function WordCardsScreen({ navigation, route }: ScreenProps<'WordCards'>): JSX.Element {
  const { topicId } = route.params;
  const [topic, items] = [topicById(topicId), itemsOf(topicId)];
  const [firstId, setFirstId] = useState(() => topic.itemIds[resumeIndex(topic.itemIds, getProgress().seen)]);
  // Not state, so that a swipe redraws only the deck.
  const lastShown = useRef(firstId);
  const onTurn = useCallback((itemId: string) => void (lastShown.current = itemId), []);
  const [inOverview, setInOverview] = useState(false);
  usePreventRemove(inOverview, () => setInOverview(false));
  usePracticeClock();

  const onExercise = useCallback(() => navigation.navigate('TopicQuiz', { topicId }), [navigation, topicId]);
  const onTrace = (letterId: LetterId): void => navigation.navigate('Board', { letterId });
  const jumpTo = useCallback((itemId: string) => {
    lastShown.current = itemId;
    setFirstId(itemId);
    setInOverview(false);
  }, []);
  const showOverview = (): void => {
    setFirstId(lastShown.current);
    setInOverview(true);
  };
  const overviewButton = (
    <IconButton
      testID="card-overview"
      icon="grid"
      label={labels.cards.overview}
      speaks="press"
      onPress={showOverview}
    />
  );

  return (
    <Screen title={topic.titleAr} body="list" action={!inOverview && items.length >= LONG_TOPIC && overviewButton}>
      {inOverview ? (
        <Overview topic={topic} items={items} onPick={jumpTo} onExercise={onExercise} />
      ) : (
        <Deck topic={topic} items={items} firstId={firstId} onTurn={onTurn} onExercise={onExercise} onTrace={onTrace} />
      )}
    </Screen>
  );
}
