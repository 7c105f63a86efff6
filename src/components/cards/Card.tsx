import { memo, type JSX } from 'react';
import { View } from 'react-native';
import { Badge } from '../Badge';
import type { CardProps } from './cardProps';
import { LetterCard } from './LetterCard';
import { WordCard } from './WordCard';

export const Card = memo(function Card({ seen, ...card }: CardProps & { seen?: boolean }): JSX.Element {
  const { item, voice } = card;
  return (
    <View aria-hidden={!voice}>
      {item.letter ? <LetterCard {...card} letter={item.letter} /> : <WordCard {...card} />}
      {seen && <Badge mark="check" />}
    </View>
  );
});
