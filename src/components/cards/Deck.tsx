import { useCallback, useRef, useState, type JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../../content/labels';
import { isLetterId, type LetterId } from '../../contracts/letter';
import type { Item, TopicSummary } from '../../contracts/topic';
import { useArrowKeys } from '../../hooks/useArrowKeys';
import { useCardVoice } from './useCardVoice';
import { usePage } from '../../hooks/usePage';
import { useSeenTimer } from './useSeenTimer';
import { seenCount } from '../../rules/rings';
import { useProgress } from '../../state/progress';
import { TOUCH, space, tints } from '../../theme';
import { Cheer } from '../Cheer';
import { ProgressBar } from '../ProgressBar';
import { CardControls } from './CardControls';
import { CardPage, Showing } from './CardPage';
import { Pager, type PagerHandle } from './Pager';
import { TopicFinished } from './TopicFinished';

interface DeckProps {
  topic: TopicSummary;
  items: readonly Item[];
  firstId: string;
  onTurn: (itemId: string) => void;
  onExercise: () => void;
  onTrace: (letterId: LetterId) => void;
}

/** The progress bar, and the air around the card that its shadow needs. */
const TRIM = space.sm + 2 * space.md;

export function Deck({ topic, items, firstId, onTurn, onExercise, onTrace }: DeckProps): JSX.Element {
  const page = usePage();
  const pager = useRef<PagerHandle>(null);
  const [currentId, setCurrentId] = useState(firstId);
  const [settled, setSettled] = useState(true);
  const index = topic.itemIds.indexOf(currentId);
  const item = items[index];
  const voice = useCardVoice(item, settled, items[index + 1]);
  const cheer = useSeenTimer(topic, settled ? currentId : null);
  const seen = useProgress((progress) => seenCount(topic.itemIds, progress.seen));

  const onSettle = useCallback(
    (itemId: string | null) => {
      setSettled(itemId !== null);
      if (itemId === null) return;
      setCurrentId(itemId);
      onTurn(itemId);
    },
    [onTurn],
  );
  const stepper = (step: number): (() => void) | undefined =>
    items[index + step] &&
    (() => {
      pager.current?.show(index + step);
      onSettle(items[index + step].id);
    });
  useArrowKeys((step) => stepper(step)?.());

  const tint = tints[topic.group];
  const buttonSize = page.roomy ? 88 : TOUCH;
  const [width, height] = [page.width, page.height - buttonSize - TRIM];
  const pageWidth = width + 2 * space.md;
  const renderPage = useCallback(
    (shown: Item) => (
      <CardPage
        item={shown}
        tint={tint}
        width={width}
        height={height}
        onExercise={shown === items.at(-1) ? onExercise : undefined}
      />
    ),
    [items, tint, width, height, onExercise],
  );

  return (
    <>
      <View style={{ paddingHorizontal: space.md }}>
        <ProgressBar
          testID="card-progress"
          label={labels.cards.seen}
          value={seen}
          max={items.length}
          colour={tint.deep}
        />
      </View>
      <Showing value={{ itemId: currentId, replays: voice.replays, lit: voice.lit, onReplay: voice.replay }}>
        <Pager
          key={pageWidth}
          ref={pager}
          items={items}
          firstIndex={index}
          width={pageWidth}
          renderPage={renderPage}
          onSettle={onSettle}
        />
      </Showing>
      <View style={{ paddingHorizontal: space.md, paddingBottom: space.md }}>
        <CardControls
          item={item}
          voice={voice}
          size={buttonSize}
          onPrevious={stepper(-1)}
          onNext={stepper(1)}
          onTrace={isLetterId(currentId) ? () => onTrace(currentId) : undefined}
        />
      </View>
      {cheer && (
        <Cheer key={cheer} stars={cheer === 'topic' ? 18 : 8} reach={page.width * (cheer === 'topic' ? 0.62 : 0.45)} />
      )}
      {cheer === 'topic' && <TopicFinished />}
    </>
  );
}
