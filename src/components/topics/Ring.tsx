import type { JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../../content/labels';
import type { TopicSummary } from '../../contracts/topic';
import { colours, tints } from '../../theme';
import { Badge } from '../Badge';
import { Picture } from '../Picture';
import { Arc } from './Arc';

export interface RingProps {
  topic: TopicSummary;
  /** The percent of its cards that were seen, and of its words that are known. */
  seen: number;
  known: number;
}

/** A topic's picture inside its two rings. The inner one is gold, for known words. */
export function Ring({ topic, seen, known, size }: RingProps & { size: number }): JSX.Element {
  const stroke = Math.round(size * 0.07);
  return (
    <View style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}>
      <Arc
        testID={`ring-${topic.id}`}
        label={topic.titleAr}
        percent={seen}
        size={size}
        stroke={stroke}
        colour={seen === 100 ? colours.right : tints[topic.group].deep}
        track={colours.surface}
      />
      {known > 0 && (
        <Arc
          testID={`known-${topic.id}`}
          label={labels.today.album}
          percent={known}
          size={size - 2 * stroke - 2}
          stroke={stroke}
          colour={colours.star}
        />
      )}
      <Picture image={topic.icon} size={Math.round(size * 0.56)} />
      {seen === 100 && <Badge mark="check" size={size * 0.3} />}
    </View>
  );
}
