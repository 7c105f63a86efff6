import { memo, type JSX } from 'react';
import type { TopicSummary } from '../../contracts/topic';
import { useDigits } from '../../hooks/useDigits';
import { colours, space, tints } from '../../theme';
import { Label } from '../Label';
import { Picture } from '../Picture';
import { Tile } from '../Tile';
import { Ring } from './Ring';

interface TopicTileProps {
  topic: TopicSummary;
  percent: number;
  width: number;
  onOpen: (topicId: string) => void;
}

const CORNER = { position: 'absolute', top: 0, start: space.sm } as const;

export const TopicTile = memo(function TopicTile({ topic, percent, width, onOpen }: TopicTileProps): JSX.Element {
  const { pale, deep } = tints[topic.group];
  const size = Math.round(width * 0.72);
  const share = useDigits()(`${percent}%`);
  return (
    <Tile
      testID={`topic-${topic.id}`}
      label={topic.titleAr}
      aria-label={`${topic.titleAr} ${share}`}
      width={width}
      ground={pale}
      onPress={() => onOpen(topic.id)}
    >
      <Ring testID={`ring-${topic.id}`} label={topic.titleAr} percent={percent} size={size} colour={deep}>
        <Picture image={topic.icon} size={Math.round(size * 0.6)} />
      </Ring>
      <Label size="caption" colour={colours.inkSoft} maxFontSizeMultiplier={1.2} style={CORNER}>
        {share}
      </Label>
    </Tile>
  );
});
