import { memo, type JSX } from 'react';
import { useDigits } from '../../hooks/useDigits';
import { colours, fonts, space, textSizes, tints } from '../../theme';
import { Label } from '../Label';
import { scaledSize } from '../textScale';
import { Tile } from '../Tile';
import { Ring, type RingProps } from './Ring';

interface TopicTileProps extends RingProps {
  width: number;
  onOpen: (topicId: string) => void;
}

const RING_SHARE = 0.72;
const CORNER = { position: 'absolute', top: 0, start: space.sm } as const;

/** Leaves room for a title of two lines, unless the tile is wide enough for the longest. */
export function topicTileHeight(width: number): number {
  const titleSize = scaledSize(textSizes.body, 1.8);
  const lines = width < 9 * titleSize ? 2 : 1;
  return Math.round(width * RING_SHARE + lines * titleSize * fonts.label.lineHeight + space.md + space.xs);
}

export const TopicTile = memo(function TopicTile({ topic, seen, known, width, onOpen }: TopicTileProps): JSX.Element {
  const share = useDigits()(`${seen}%`);
  return (
    <Tile
      testID={`topic-${topic.id}`}
      label={topic.titleAr}
      aria-label={`${topic.titleAr} ${share}`}
      width={width}
      ground={tints[topic.group].pale}
      onPress={() => onOpen(topic.id)}
      style={{ flex: 1, justifyContent: 'center' }}
    >
      <Ring topic={topic} seen={seen} known={known} size={Math.round(width * RING_SHARE)} />
      <Label size="caption" colour={colours.inkSoft} maxFontSizeMultiplier={1.2} style={CORNER}>
        {share}
      </Label>
    </Tile>
  );
});
