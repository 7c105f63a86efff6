import type { JSX } from 'react';
import type { ReportRow } from '../../content/report';
import { useDigits } from '../../hooks/useDigits';
import { fonts, space, textSizes } from '../../theme';
import { CARD } from '../layout';
import { Stars } from '../Stars';
import { scaledSize } from '../textScale';
import { LINE_TEXT_SCALE, Line } from './Line';
import { SkillMarks, describeSkills } from './SkillMarks';

/** Room for a title of two lines. */
export function reportLineHeight(): number {
  return 2 * fonts.label.lineHeight * scaledSize(textSizes.body, LINE_TEXT_SCALE) + space.xs;
}

export function ReportLine({ row, onOpen }: { row: ReportRow; onOpen: (id: string) => void }): JSX.Element {
  const digits = useDigits();
  const { id, titleAr, visual, noteAr, value, stars, skills, opens } = row;
  return (
    <Line
      testID={`report-${id}`}
      label={titleAr}
      aria-label={digits([titleAr, noteAr, value ?? stars, skills && describeSkills(skills)].join(' ').trim())}
      note={noteAr}
      visual={visual}
      value={value && digits(value)}
      icon={opens ? 'next' : (value ?? stars ?? skills ?? noteAr) === undefined ? 'speaker' : undefined}
      onPress={opens ? () => onOpen(id) : undefined}
      style={[CARD, { flex: 1, paddingHorizontal: space.md - space.xs }]}
    >
      {stars !== undefined && <Stars count={stars} testID={`report-stars-${id}`} />}
      {skills && <SkillMarks skills={skills} />}
    </Line>
  );
}
