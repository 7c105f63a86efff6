import type { ById, WordRecord } from '../contracts/records';

const DAYS_TO_KNOW = 2;

function localDay(date: Date): string {
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');
}

export function afterAnswer(record: WordRecord | undefined, rightFirstTime: boolean, now: Date): WordRecord {
  const days = record?.rightDays ?? [];
  return {
    askedAt: now.toISOString(),
    missed: !rightFirstTime,
    rightDays: rightFirstTime ? [...new Set([...days, localDay(now)])].slice(0, DAYS_TO_KNOW) : days,
  };
}

export function isKnown(record: WordRecord | undefined): boolean {
  return record !== undefined && record.rightDays.length >= DAYS_TO_KNOW;
}

/** Missed last time, then never asked, then asked longest ago. Ties keep the order given. */
export function inAskingOrder(itemIds: readonly string[], words: ById<WordRecord>): string[] {
  const urgency = (id: string): number => (words[id] ? (words[id].missed ? 0 : 2) : 1);
  const askedAt = (id: string): number => (words[id] ? Date.parse(words[id].askedAt) : 0);
  return [...itemIds].sort((a, b) => urgency(a) - urgency(b) || askedAt(a) - askedAt(b));
}
