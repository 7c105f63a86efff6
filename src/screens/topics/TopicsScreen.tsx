import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState, type JSX } from 'react';
import { List, Screen, cellWidth } from '../../components';
import { TopicTile, topicTileHeight } from '../../components/topics/TopicTile';
import { labels } from '../../content/labels';
import { TOPICS } from '../../content/topics';
import { usePage } from '../../hooks/usePage';
import type { ScreenProps } from '../../navigation/routes';
import { knownPercent } from '../../rules/knownWords';
import { ringPercent } from '../../rules/rings';
import { getProgress, getToday } from '../../state/progress';

export function TopicsScreen({ navigation }: ScreenProps<'Topics'>): JSX.Element {
  const { width, height } = usePage();
  // Read on return rather than live, so that the child sees the rings fill.
  const [{ seen, memory }, setProgress] = useState(getProgress);
  useFocusEffect(useCallback(() => setProgress(getProgress()), []));
  const open = useCallback((topicId: string) => navigation.navigate('WordCards', { topicId }), [navigation]);

  const columns = Math.max(2, Math.floor(width / (width > height ? 150 : 180)));
  const tileWidth = cellWidth(width, columns);
  return (
    <Screen title={labels.home.topics} body="list">
      <List
        items={TOPICS}
        columns={columns}
        rowHeight={topicTileHeight(tileWidth)}
        renderItem={(topic) => (
          <TopicTile
            topic={topic}
            seen={ringPercent(topic.itemIds, seen)}
            known={knownPercent(topic.itemIds, memory, getToday())}
            width={tileWidth}
            onOpen={open}
          />
        )}
      />
    </Screen>
  );
}
