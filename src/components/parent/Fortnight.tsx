import type { JSX } from 'react';
import styled from 'styled-components/native';
import { labels } from '../../content/labels';
import type { Day } from '../../contracts/memory';
import type { Progress } from '../../contracts/records';
import { useDigits } from '../../hooks/useDigits';
import { IDLE_DAY } from '../../rules/days';
import { colours, space } from '../../theme';
import { Label } from '../Label';
import { Line } from './Line';
import { Section } from './Section';

const DAYS = 14;
const TALLEST_BAR = 64;

/** A bar for each day's minutes, ending with today's. */
export function Fortnight({ days, today }: { days: Progress['days']; today: Day }): JSX.Element {
  const digits = useDigits();
  const records = Array.from({ length: DAYS }, (_, index) => days[today - DAYS + 1 + index] ?? IDLE_DAY);
  const most = Math.max(10, ...records.map(({ minutes }) => minutes));
  const sum = (field: 'tries' | 'right'): number => records.reduce((total, record) => total + record[field], 0);
  return (
    <Section title={labels.parent.fortnight}>
      <Chart>
        {records.map(({ minutes }, index) => (
          <DayColumn key={index} testID="parent-day">
            <Label size="caption" maxFontSizeMultiplier={1} style={{ width: 32, fontSize: 13 }}>
              {minutes > 0 ? digits(Math.max(1, Math.floor(minutes))) : ''}
            </Label>
            <Bar
              style={{
                height: 4 + (TALLEST_BAR * minutes) / most,
                backgroundColor: minutes > 0 ? colours.primary : colours.line,
              }}
            />
          </DayColumn>
        ))}
      </Chart>
      <Label size="caption" colour={colours.inkSoft} style={{ alignSelf: 'flex-end' }}>
        {labels.parent.thisDay}
      </Label>
      {sum('tries') > 0 && (
        <Line
          testID="parent-right"
          label={labels.parent.rightAnswers}
          value={digits(`${Math.floor((100 * sum('right')) / sum('tries'))}%`)}
        />
      )}
    </Section>
  );
}

const Chart = styled.View`
  flex-direction: row;
  align-items: flex-end;
  gap: ${space.xs}px;
`;

const DayColumn = styled.View`
  flex: 1;
  align-items: center;
`;

const Bar = styled.View`
  align-self: stretch;
  border-radius: ${space.xs}px;
`;
