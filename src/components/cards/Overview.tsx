import type { JSX } from 'react';
import { ScrollView, View } from 'react-native';
import { labels } from '../../content/labels';
import type { Item, TopicSummary } from '../../contracts/topic';
import { useGrowingCount } from '../../hooks/useGrowingCount';
import { usePage } from '../../hooks/usePage';
import { useProgress } from '../../state/progress';
import { space, tints } from '../../theme';
import { Button } from '../Button';
import { GRID_GAP, Grid, cellWidth } from '../Grid';
import { BODY } from '../Screen';
import { OverviewCell } from './OverviewCell';

interface OverviewProps {
  topic: TopicSummary;
  items: readonly Item[];
  onPick: (itemId: string) => void;
  onExercise: () => void;
}

/** Every picture of a topic, with a tick on those seen. */
export function Overview({ topic, items, onPick, onExercise }: OverviewProps): JSX.Element {
  const { width, roomy } = usePage();
  const seen = useProgress((progress) => progress.seen);
  const columns = roomy ? 5 : 3;
  const side = cellWidth(width, columns);
  const drawn = useGrowingCount(side + GRID_GAP, items.length, columns);
  return (
    <>
      <ScrollView contentContainerStyle={BODY}>
        <Grid style={{ justifyContent: 'flex-start' }}>
          {items.slice(0, drawn).map((item) => (
            <OverviewCell
              key={item.id}
              item={item}
              seen={Boolean(seen[item.id])}
              side={side}
              ground={tints[topic.group].pale}
              onPick={onPick}
            />
          ))}
        </Grid>
      </ScrollView>
      <View style={{ padding: space.md, paddingTop: space.sm }}>
        <Button testID="overview-exercise" icon="play" label={labels.cards.exercise} onPress={onExercise} />
      </View>
    </>
  );
}
