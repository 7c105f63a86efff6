import type { Day, DayRecord } from '../contracts/memory';
import type { ById } from '../contracts/records';

const DAY_MS = 86_400_000;
const DAYS_KEPT = 28;

export const IDLE_DAY: DayRecord = { minutes: 0, tries: 0, right: 0 };

export function dayOf(date: Date): Day {
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

/** Nearest rather than latest, so that days written under a wrong clock are the first to go. */
export function nearestDays(days: ById<DayRecord>, today: Day): [day: string, record: DayRecord][] {
  const distance = ([day]: [string, unknown]): number => Math.abs(Number(day) - today);
  return (Object.entries(days) as [string, DayRecord][]).sort((a, b) => distance(a) - distance(b));
}

export function addToDay(days: ById<DayRecord>, today: Day, added: Partial<DayRecord>): ById<DayRecord> {
  const [{ minutes, tries, right }, more] = [days[today] ?? IDLE_DAY, { ...IDLE_DAY, ...added }];
  const sum = { minutes: minutes + more.minutes, tries: tries + more.tries, right: right + more.right };
  return Object.fromEntries(nearestDays({ ...days, [today]: sum }, today).slice(0, DAYS_KEPT));
}
