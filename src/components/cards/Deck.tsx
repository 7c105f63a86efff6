import { useCallback, useRef, useState, type JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import { isLetterId, type LetterId } from '../../contracts/letter';
import type { ById } from '../../contracts/records';
import type { Item } from '../../contracts/topic';
import { useArrowKeys } from '../../hooks/useArrowKeys';
import { useAutoSay } from '../../hooks/useAutoSay';
import { clipsOf } from '../../rules/cards';
import { CARDS_FOR_EXERCISE } from '../../rules/rings';
import { space, type Tint } from '../../theme';
import { ControlFrame } from '../ControlFrame';
import { CONTROL_GAP } from '../controlLayout';
import { Row } from '../layout';
import { ProgressBar } from '../ProgressBar';
import { CardControls } from './CardControls';
import { CardPage, Showing } from './CardPage';
import { deckLayout } from './deckLayout';
import { DeckLinks } from './DeckLinks';
import { Pager, type PagerHandle } from './Pager';
import { useCardVoice } from './useCardVoice';
import { useSeenTimer } from './useSeenTimer';

interface DeckProps extends Room {
  items: readonly Item[];
  tint: Tint;
  seen: ById<string>;
  /** Read only as the deck mounts. */
  firstId: string;
  /** Makes the way to the exercise beckon. */
  inviting: boolean;
  onTurn: (itemId: string) => void;
  onSeen: (itemId: string) => void;
  onExercise: () => void;
  onTrace: (letterId: LetterId) => void;
}

/** Cards that are swiped through. */
export function Deck({ items, tint, seen, firstId, onTurn, onSeen, ...deck }: DeckProps): JSX.Element {
  const pager = useRef<PagerHandle>(null);
  const [currentId, setCurrentId] = useState(firstId);
  const [settled, setSettled] = useState(true);
  const index = items.findIndex(({ id }) => id === currentId);
  const [item, next] = [items[index], items.at(index + 1)];
  const voice = useCardVoice(item, items[index - 1], next);
  // It waits for no title, since a card that is ticked must have been heard.
  useAutoSay(currentId, clipsOf(item), undefined, { wait: false, resumes: false });
  useSeenTimer(settled ? currentId : null, onSeen);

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
    items[index + step] && (() => pager.current?.show(index + step));
  useArrowKeys((step) => stepper(step)?.());

  const seenHere = items.filter(({ id }) => seen[id]).length;
  const layout = deckLayout(deck, { exercise: !next || seenHere >= CARDS_FOR_EXERCISE, trace: isLetterId(currentId) });
  const { width, height } = layout.card;
  const renderPage = useCallback(
    (shown: Item) => <CardPage item={shown} tint={tint} width={width} height={height} />,
    [tint, width, height],
  );
  const onTrace = (): void => void (isLetterId(currentId) && deck.onTrace(currentId));
  const links = { layout, inviting: deck.inviting, onExercise: deck.onExercise, onTrace };
  const controls = (
    <CardControls item={item} voice={voice} layout={layout} onPrevious={stepper(-1)} onNext={stepper(1)}>
      <DeckLinks place="controls" {...links} />
    </CardControls>
  );

  return (
    <View style={{ gap: space.sm }}>
      <ProgressBar
        testID="card-progress"
        label={labels.cards.seen}
        value={seenHere}
        max={items.length}
        colour={tint.deep}
      />
      <ControlFrame layout={layout} controls={controls}>
        <Showing value={{ itemId: currentId, voice, seen }}>
          <Pager
            key={width}
            ref={pager}
            items={items}
            firstIndex={index}
            width={width}
            height={height}
            renderPage={renderPage}
            onSettle={onSettle}
          />
        </Showing>
        <Row style={{ marginTop: CONTROL_GAP }}>
          <DeckLinks place="bar" {...links} />
        </Row>
        <DeckLinks place="corner" {...links} />
      </ControlFrame>
    </View>
  );
}
