import type { JSX } from 'react';
import { labels, pictures } from '../../content/labels';
import { REPORTS, type ReportPart } from '../../content/report';
import type { Visual } from '../../contracts/visual';
import { LETTERS } from '../../contracts/letter';
import { useDigits } from '../../hooks/useDigits';
import { getToday } from '../../state/progress';
import { progressOf, useSaved } from '../../state/store';
import { colours } from '../../theme';
import { Icon } from '../Icon';
import { Later } from '../Later';
import { Fortnight } from './Fortnight';
import { Line } from './Line';
import { Section } from './Section';
import { ToPractise } from './ToPractise';
import { Totals } from './Totals';

interface ProgressSectionProps {
  childId: string;
  onOpen: (part: ReportPart) => void;
}

const VISUALS: Record<ReportPart, Visual> = {
  knownLetters: { label: LETTERS.baa },
  known: { image: pictures.app.trophy },
  topics: { image: pictures.home.topics },
  lessons: { image: pictures.home.foundation },
  exercises: { image: pictures.home.exercises },
  traces: { image: pictures.home.board },
  games: { image: pictures.home.games },
};
const LEARNT: ReportPart[] = ['knownLetters', 'known', 'topics', 'lessons'];
/** Their stars add up to the total. */
const STARRED: ReportPart[] = ['exercises', 'traces', 'games'];

export function ProgressSection({ childId, onOpen }: ProgressSectionProps): JSX.Element {
  const digits = useDigits();
  const progress = useSaved((state) => progressOf(state, childId));
  const today = getToday();
  const opener = (part: ReportPart): JSX.Element => (
    <Line
      key={part}
      testID={`parent-${part}`}
      label={labels.parent[part === 'topics' ? 'celebrated' : part]}
      visual={VISUALS[part]}
      value={digits(REPORTS[part].figure(progress, today))}
      icon="next"
      onPress={() => onOpen(part)}
    >
      {STARRED.includes(part) && <Icon name="star" filled size={20} colour={colours.star} />}
    </Line>
  );
  return (
    <>
      <Section>
        <Totals progress={progress} />
      </Section>
      <Section>{LEARNT.map(opener)}</Section>
      <Later>
        <ToPractise progress={progress} today={today} />
        <Fortnight days={progress.days} today={today} />
        <Section>{STARRED.map(opener)}</Section>
      </Later>
    </>
  );
}
