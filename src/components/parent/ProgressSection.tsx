import type { JSX } from 'react';
import { REPORT_PARTS, reportFigure, type ReportPart } from '../../content/report';
import { labels } from '../../content/labels';
import { useDigits } from '../../hooks/useDigits';
import { starTotal } from '../../rules/stars';
import { progressOf, useSaved } from '../../state/store';
import { Line } from './Line';
import { Section } from './Section';

export function ProgressSection({
  childId,
  onOpen,
}: {
  childId: string;
  onOpen: (part: ReportPart) => void;
}): JSX.Element {
  const digits = useDigits();
  const progress = useSaved((state) => progressOf(state, childId));
  return (
    <>
      <Section>
        <Line testID="parent-stars" label={labels.app.stars} value={digits(starTotal(progress))} />
        <Line testID="parent-minutes" label={labels.parent.minutes} value={digits(Math.floor(progress.minutes))} />
        <Line testID="parent-seen" label={labels.parent.seen} value={digits(Object.keys(progress.seen).length)} />
      </Section>
      <Section>
        {REPORT_PARTS.map((part) => (
          <Line
            key={part}
            testID={`parent-${part}`}
            label={labels.parent[part]}
            value={digits(reportFigure(part, progress))}
            icon="next"
            onPress={() => onOpen(part)}
          />
        ))}
      </Section>
    </>
  );
}
