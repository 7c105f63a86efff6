import type { JSX } from 'react';
import { FlatList, View } from 'react-native';
import { labels } from '../../content/shell';
import type { Item, TopicSummary } from '../../contracts/topic';
import { usePage } from '../../hooks/usePage';
import { faceOf } from '../../rules/cards';
import { useProgress } from '../../state/progress';
import { radii, space, tints } from '../../theme';
import { Badge } from '../Badge';
import { Button } from '../Button';
import { FaceView } from '../FaceView';
import { GRID_GAP, cellWidth } from '../Grid';
import { BODY } from '../Screen';
import { Touchable } from '../Touchable';

interface OverviewProps {
  topic: TopicSummary;
  items: readonly Item[];
  onPick: (itemId: string) => void;
  onExercise: () => void;
}

/** Every picture of a topic, with a tick on those seen. */
export function Overview({ topic, items, onPick, onExercise }: OverviewProps): JSX.Element {
  const { width, height, roomy } = usePage();
  const seen = useProgress((progress) => progress.seen);
  const columns = roomy ? 5 : 3;
  const side = cellWidth(width, columns);
  const cell = { width: side, height: side, borderRadius: radii.md, backgroundColor: tints[topic.group].pale };
  return (
    <>
      <FlatList
        key={columns}
        data={items}
        numColumns={columns}
        initialNumToRender={Math.floor(height / (side + GRID_GAP))}
        maxToRenderPerBatch={2}
        windowSize={5}
        contentContainerStyle={[BODY, { gap: 0 }]}
        columnWrapperStyle={{ gap: GRID_GAP, paddingBottom: GRID_GAP }}
        renderItem={({ item }) => (
          <Touchable
            testID={`overview-${item.id}`}
            label={item.wordAr}
            aria-label={seen[item.id] ? `${item.wordAr} ${labels.cards.seen}` : item.wordAr}
            onPress={() => onPick(item.id)}
            style={cell}
          >
            <FaceView face={faceOf(item)} width={side - space.md} />
            {seen[item.id] && <Badge mark="check" size={26} />}
          </Touchable>
        )}
      />
      <View style={{ padding: space.md, paddingTop: space.sm }}>
        <Button testID="overview-exercise" icon="play" label={labels.cards.exercise} onPress={onExercise} />
      </View>
    </>
  );
}
