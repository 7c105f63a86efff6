import { useEffect, type JSX } from 'react';
import { View } from 'react-native';
import { labels } from '../../content/labels';
import type { Room } from '../../contracts/activity';
import { feedback } from '../../hooks/feedback';
import { useAutoSay } from '../../hooks/useAutoSay';
import { useTapShield } from '../../hooks/useTapShield';
import { TOUCH, space } from '../../theme';
import { Sticker } from '../album/Sticker';
import { Button } from '../Button';
import { Cheer } from '../Cheer';
import { GRID_GAP, Grid, cellWidth } from '../Grid';
import { ChickStage } from './ChickStage';

interface GoodbyeProps extends Room {
  /** The most important first, since only two rows are shown. */
  itemIds: readonly string[];
  onDone: () => void;
}

const [ROWS, COLUMNS] = [2, 3];

export function Goodbye({ itemIds, width, height, onDone }: GoodbyeProps): JSX.Element {
  useEffect(() => feedback('finish'), []);
  useAutoSay('goodbye', [labels.app.great, labels.today.learnt, labels.today.goodbye]);
  useTapShield(null, 'everywhere');

  const beside = width > height;
  const pageWidth = beside ? width / 2 : width;
  const free = (beside ? height : height * 0.66) - TOUCH - space.md;
  const sticker = {
    width: cellWidth(pageWidth, COLUMNS),
    height: Math.min(cellWidth(pageWidth, COLUMNS), cellWidth(free, ROWS)),
  };
  const shown = itemIds.slice(0, ROWS * COLUMNS);
  const pageHeight = Math.ceil(shown.length / COLUMNS) * (sticker.height + GRID_GAP) - GRID_GAP + space.md + TOUCH;
  const stage = beside
    ? { width: width - pageWidth - space.md, height }
    : { width, height: height - pageHeight - space.md };
  return (
    <View style={{ flexDirection: beside ? 'row' : 'column', gap: space.md }}>
      <ChickStage {...stage} pose="cheer" text={labels.today.goodbye} />
      <View style={{ width: pageWidth, justifyContent: 'space-between', gap: space.md }}>
        <Grid>
          {shown.map((itemId, place) => (
            <Sticker key={itemId} itemId={itemId} place={place} {...sticker} />
          ))}
        </Grid>
        <Button testID="today-done" icon="check" label={labels.app.done} onPress={onDone} />
      </View>
      <Cheer stars={14} reach={Math.min(width, height) * 0.6} />
    </View>
  );
}
