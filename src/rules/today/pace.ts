import type { Day } from '../../contracts/memory';
import type { Progress } from '../../contracts/records';
import { nearestDays } from '../days';

const QUICK = { days: 3, tries: 30, share: 0.9 };

/** Nearly always right over the last few days of answering. */
export function isQuick({ days }: Pick<Progress, 'days'>, today: Day): boolean {
  const recent = nearestDays(days, today)
    .map(([, day]) => day)
    .filter(({ tries }) => tries > 0)
    .slice(0, QUICK.days);
  const total = (count: 'tries' | 'right'): number => recent.reduce((sum, day) => sum + day[count], 0);
  return total('tries') >= QUICK.tries && total('right') >= QUICK.share * total('tries');
}
