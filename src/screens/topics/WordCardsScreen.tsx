import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState, type JSX } from 'react';
import { Cheer, IconButton, Screen } from '../../components';
import { Deck } from '../../components/cards/Deck';
import { Overview } from '../../components/cards/Overview';
import { TopicFinished } from '../../components/cards/TopicFinished';
import { labels } from '../../content/labels';
import { itemsOf, topicById } from '../../content/topics';
import type { TopicSummary } from '../../contracts/topic';
import { usePage } from '../../hooks/usePage';
import { usePracticeClock } from '../../hooks/usePracticeClock';
import { useTapShield } from '../../hooks/useTapShield';
import type { ScreenProps } from '../../navigation/routes';
import { resumeCard } from '../../rules/rings';
import { getProgress, keepPlace, useProgress } from '../../state/progress';
import { tints } from '../../theme';
import { useMilestones } from './useMilestones';

const LONG_TOPIC = 12;

function openingCard({ id, itemIds }: TopicSummary): string {
  const { seen, places } = getProgress();
  return resumeCard(itemIds, seen, places[id]);
}

export function WordCardsScreen({ navigation, route }: ScreenProps<'WordCards'>): JSX.Element {
  const { topicId } = route.params;
  const [topic, items] = [topicById(topicId), itemsOf(topicId)];
  const { width, height } = usePage();
  const seen = useProgress((progress) => progress.seen);
  // The card that the deck or the overview opens on. It does not follow a swipe, which then redraws only the deck.
  const [{ itemId, inOverview }, setView] = useState(() => ({ itemId: openingCard(topic), inOverview: false }));
  const { cheer, inviting, onSeen } = useMilestones(topic);
  const showCard = useCallback((picked: string) => setView({ itemId: picked, inOverview: false }), []);
  const onTurn = useCallback((shown: string) => keepPlace(topicId, shown), [topicId]);
  usePreventRemove(inOverview, () => showCard(itemId));
  useEffect(() => onTurn(itemId), [onTurn, itemId]);
  useTapShield(inOverview);
  usePracticeClock();

  const onExercise = (): void => navigation.navigate('TopicQuiz', { topicId });
  const showOverview = (): void => setView({ itemId: getProgress().places[topicId] ?? itemId, inOverview: true });
  const action = inOverview ? (
    <IconButton
      testID="overview-exercise"
      icon="star"
      variant="gold"
      label={labels.cards.exercise}
      onPress={onExercise}
    />
  ) : (
    <IconButton
      testID="card-overview"
      icon="grid"
      label={labels.cards.overview}
      speaks="press"
      onPress={showOverview}
    />
  );

  const cards = { items, tint: tints[topic.group], seen };
  return (
    <Screen title={topic.titleAr} body={inOverview ? 'list' : 'fixed'} action={items.length >= LONG_TOPIC && action}>
      {inOverview ? (
        <Overview {...cards} currentId={itemId} showWords={topic.showWords} onPick={showCard} />
      ) : (
        <Deck
          {...cards}
          width={width}
          height={height}
          firstId={itemId}
          inviting={inviting}
          onTurn={onTurn}
          onSeen={onSeen}
          onExercise={onExercise}
          onTrace={(letterId) => navigation.navigate('Board', { letterId })}
        />
      )}
      {cheer && (
        <Cheer
          key={cheer}
          stars={cheer === 'topic' ? 18 : 8}
          reach={Math.min(width, height) * (cheer === 'topic' ? 0.62 : 0.45)}
        />
      )}
      {cheer === 'topic' && <TopicFinished />}
    </Screen>
  );
}
