import { createContext, memo, use, type JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../../content/labels';
import { useProgress } from '../../state/progress';
import { TOUCH, space } from '../../theme';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { Later } from '../Later';
import { CARD } from '../layout';
import type { CardProps } from './card';
import { LetterCard } from './LetterCard';
import { WordCard } from './WordCard';

type Speaking = Pick<CardProps, 'replays' | 'lit' | 'onReplay'>;

interface CardPageProps extends Omit<CardProps, keyof Speaking> {
  /** Given to the last card only. */
  onExercise?: () => void;
}

const PADDING = 12;
const SILENT: Speaking = { replays: null, onReplay: () => undefined };

/** The card in view. A context, so that a turn or a spoken syllable redraws that card and not the list. */
export const Showing = createContext<Speaking & { itemId?: string }>(SILENT);

/** One page of the deck. Here `width` and `height` are the whole page's. */
export function CardPage(page: CardPageProps): JSX.Element {
  const { itemId, ...speaking } = use(Showing);
  const inView = itemId === page.item.id;
  return (
    <Later now={inView}>
      <Card {...page} {...(inView ? speaking : SILENT)} />
    </Later>
  );
}

const Card = memo(function Card({ onExercise, ...card }: CardPageProps & Speaking): JSX.Element {
  const { item } = card;
  const seen = useProgress((progress) => Boolean(progress.seen[item.id]));
  const inside = {
    width: card.width - 2 * PADDING,
    height: card.height - 2 * PADDING - (onExercise ? TOUCH + space.sm : 0),
  };
  return (
    <View aria-hidden={card.replays === null} style={{ gap: space.sm }}>
      <View style={[CARD, { padding: PADDING, alignItems: 'center' }]}>
        {item.letter ? <LetterCard {...card} {...inside} letter={item.letter} /> : <WordCard {...card} {...inside} />}
        {seen && <Badge mark="check" />}
      </View>
      {onExercise && <Button testID="card-exercise" icon="play" label={labels.cards.exercise} onPress={onExercise} />}
    </View>
  );
});
