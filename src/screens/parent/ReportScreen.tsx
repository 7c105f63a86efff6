import type { JSX } from 'react';
import { Hero, List, Screen } from '../../components';
import { CHILD_HEADING_HEIGHT, ChildHeading } from '../../components/parent/ChildHeading';
import { ReportLine, reportLineHeight } from '../../components/parent/ReportLine';
import { SkillLegend } from '../../components/parent/SkillMarks';
import { labels, pictures } from '../../content/labels';
import { REPORTS, knownWordRows } from '../../content/report';
import { topicById } from '../../content/topics';
import type { ScreenProps } from '../../navigation/routes';
import { useProfiles } from '../../state/profiles';
import { getToday } from '../../state/progress';
import { progressOf, useSaved } from '../../state/store';
import { TOUCH, space } from '../../theme';

/** One report on one child. With a topic, it lists that topic's known words. */
export function ReportScreen({ navigation, route }: ScreenProps<'Report'>): JSX.Element {
  const { childId, part, topicId } = route.params;
  const child = useProfiles().find(({ id }) => id === childId);
  const progress = useSaved((state) => progressOf(state, childId));
  const rows = topicId ? knownWordRows(topicId, progress, getToday()) : REPORTS[part].rows(progress, getToday());
  const hasLegend = part === 'knownLetters';
  const title = topicId ? topicById(topicId).titleAr : hasLegend ? labels.parent.letters : labels.parent[part];
  const heading = (
    <>
      {child && <ChildHeading child={child} />}
      {hasLegend && <SkillLegend />}
    </>
  );
  const open = (id: string): void => navigation.push('Report', { childId, part, topicId: id });

  return rows.length === 0 ? (
    <Screen testID="report" title={title}>
      {heading}
      <Hero image={pictures.app.encourage} title={labels.parent.nothingYet} />
    </Screen>
  ) : (
    <Screen testID="report" title={title} body="list">
      <List
        items={rows}
        rowHeight={reportLineHeight()}
        header={{ view: heading, height: CHILD_HEADING_HEIGHT + (hasLegend ? TOUCH : space.sm) }}
        renderItem={(row) => <ReportLine row={row} onOpen={open} />}
      />
    </Screen>
  );
}
