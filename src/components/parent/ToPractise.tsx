import type { JSX } from 'react';
import { labels } from '../../content/labels';
import { practiceRows } from '../../content/report';
import type { Day } from '../../contracts/memory';
import type { Progress } from '../../contracts/records';
import { Line } from './Line';
import { Section } from './Section';

export function ToPractise({ progress, today }: { progress: Progress; today: Day }): JSX.Element | null {
  const rows = practiceRows(progress, today);
  if (rows.length === 0) return null;
  return (
    <Section title={labels.parent.toPractise}>
      {rows.map(({ id, titleAr, visual }) => (
        <Line key={id} testID={`practise-${id}`} label={titleAr} visual={visual} icon="speaker" />
      ))}
    </Section>
  );
}
