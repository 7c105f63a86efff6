import type { JSX } from 'react';
import { FlatList } from 'react-native';
import { BODY, Hero, Screen, Stars } from '../../components';
import { Line } from '../../components/parent/Line';
import { reportRows } from '../../content/report';
import { labels, pictures } from '../../content/labels';
import { useDigits } from '../../hooks/useDigits';
import type { ScreenProps } from '../../navigation/routes';
import { progressOf, useSaved } from '../../state/store';

export function ReportScreen({ route }: ScreenProps<'Report'>): JSX.Element {
  const { childId, part } = route.params;
  const digits = useDigits();
  const progress = useSaved((state) => progressOf(state, childId));
  return (
    <Screen title={labels.parent[part]} body="list">
      <FlatList
        testID="report"
        data={reportRows(part, progress)}
        contentContainerStyle={[BODY, { gap: 0 }]}
        ListEmptyComponent={<Hero image={pictures.app.encourage} title={labels.parent.nothingYet} />}
        renderItem={({ item: { id, titleAr, image, percent, stars } }) => (
          <Line
            testID={`report-${id}`}
            label={titleAr}
            image={image}
            value={percent === undefined ? undefined : digits(`${percent}%`)}
            icon={(percent ?? stars) === undefined ? 'speaker' : undefined}
          >
            {stars !== undefined && <Stars count={stars} testID={`report-stars-${id}`} />}
          </Line>
        )}
      />
    </Screen>
  );
}
