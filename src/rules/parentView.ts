import type { Day, Memory, MemoryRecord } from '../contracts/memory';
import { isKnown, wasAsked, wasMissed } from './memory';

const TO_PRACTISE = 5;

export type Standing = 'standingNew' | 'standingLearning' | 'standingKnown';

export function standingOf(record: MemoryRecord | undefined, today: Day): Standing {
  return isKnown(record, today) ? 'standingKnown' : record ? 'standingLearning' : 'standingNew';
}

/** Words and letters that are not known: those missed, then those asked, then those only met, the latest first. */
export function toPractise(memory: Memory, today: Day, exists: (itemId: string) => boolean): string[] {
  const need = (record?: MemoryRecord): number => Number(wasMissed(record)) + Number(wasAsked(record));
  const lastMet = (record?: MemoryRecord): Day => record?.askedOn ?? record?.due ?? today;
  const itemIds = Object.entries(memory)
    .filter(([, record]) => !isKnown(record, today))
    .sort(([, a], [, b]) => need(b) - need(a) || lastMet(b) - lastMet(a))
    .map(([id]) => id.split(':')[0]);
  return [...new Set(itemIds)].filter(exists).slice(0, TO_PRACTISE);
}
