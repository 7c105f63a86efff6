import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type JSX } from 'react';
import { GRID_GAP, Grid, Screen, cellWidth } from '../../components';
import { TopicTile } from '../../components/topics/TopicTile';
import { labels } from '../../content/labels';
import { TOPICS } from '../../content/topics';
import { useGrowingCount } from '../../hooks/useGrowingCount';
import { usePage } from '../../hooks/usePage';
import type { ScreenProps } from '../../navigation/routes';
import { ringPercent } from '../../rules/rings';
import { getProgress } from '../../state/progress';

export function TopicsScreen({ navigation }: ScreenProps<'Topics'>): JSX.Element {
  const { width, roomy } = usePage();
  // Read on return rather than live, so that the child sees the ring fill.
  const [seen, setSeen] = useState(getProgress().seen);
  useFocusEffect(useCallback(() => setSeen(getProgress().seen), []));
  const open = useCallback((topicId: string) => navigation.navigate('WordCards', { topicId }), [navigation]);

  const columns = roomy ? 4 : 2;
  const tileWidth = cellWidth(width, columns);
  const drawn = useGrowingCount(tileWidth + GRID_GAP, TOPICS.length, columns);
  return (
    <Screen title={labels.home.topics}>
      <Grid style={{ justifyContent: 'flex-start' }}>
        {TOPICS.slice(0, drawn).map((topic) => (
          <TopicTile
            key={topic.id}
            topic={topic}
            percent={ringPercent(topic.itemIds, seen)}
            width={tileWidth}
            onOpen={open}
          />
        ))}
      </Grid>
    </Screen>
  );
}
