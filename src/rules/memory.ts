import type { FirstTry, Tested } from '../contracts/answer';
import { isLetterId } from '../contracts/letter';
import type { Day, Memory, MemoryId, MemoryRecord } from '../contracts/memory';

/** Days until a thing is due again, for each step. */
export const GAPS = [1, 2, 5, 12, 30, 75];
export const RUN_TO_KNOW = 3;
const STEPS_LOST = 2;
const FEWEST_CHOICES = 3;

export function memoryId({ itemId, skill }: Tested): MemoryId {
  return `${itemId}:${skill}`;
}

export function recordOf(memory: Memory, tested: Tested): MemoryRecord | undefined {
  return memory[memoryId(tested)];
}

/** What a card teaches, and what picking it out by ear tests. */
export function byEar(itemId: string): Tested {
  return { itemId, skill: isLetterId(itemId) ? 'name' : 'hear' };
}

export function wasAsked(record: MemoryRecord | undefined): boolean {
  return record?.askedOn !== undefined;
}

/** Missed, and not proved since. */
export function wasMissed(record: MemoryRecord | undefined): boolean {
  return record?.missedOn !== undefined && record.run === 0;
}

export function isDue(record: MemoryRecord | undefined, today: Day): boolean {
  if (!record) return false;
  const wait = (record.due ?? today) - today;
  // A wait longer than the gap means that the clock was set back. One day more may be a new time zone.
  return wait <= 0 || wait > GAPS[record.step] + 1;
}

export function isKnown(record: MemoryRecord | undefined, today: Day): boolean {
  if (!record || record.run < RUN_TO_KNOW) return false;
  return today - (record.due ?? today) <= 2 * GAPS[record.step];
}

/** A card was seen or a letter taught. Until it is asked, each showing puts off the day that can prove it. */
export function afterMeeting(record: MemoryRecord | undefined, today: Day): MemoryRecord {
  return record && (wasAsked(record) || record.due === today + 1) ? record : { step: 0, run: 0, due: today + 1 };
}

/** It came up as a question, whether or not that proved anything. From now on it is reviewed, and not new. */
export function afterAsking(record: MemoryRecord | undefined, today: Day): MemoryRecord {
  return record?.askedOn === today ? record : { ...(record ?? afterMeeting(undefined, today)), askedOn: today };
}

function stepUp({ mistakenFor, ...record }: MemoryRecord, today: Day): MemoryRecord {
  const [step, run] = [Math.min(record.step + 1, GAPS.length - 1), Math.min(record.run + 1, RUN_TO_KNOW)];
  const standing = run === RUN_TO_KNOW ? { everKnown: true as const } : mistakenFor ? { mistakenFor } : {};
  return { ...record, ...standing, step, run, due: today + GAPS[step] };
}

function stepDown(record: MemoryRecord, { mistakenFor }: FirstTry, today: Day): MemoryRecord {
  const step = record.missedOn === today ? record.step : Math.max(0, record.step - STEPS_LOST);
  return { ...record, ...(mistakenFor && { mistakenFor }), step, run: 0, due: today + 1, missedOn: today };
}

export function afterFirstTry(record: MemoryRecord | undefined, tried: FirstTry, today: Day): MemoryRecord | undefined {
  // A game teaches nothing new, and a miss in one may be only a slow hand.
  if (tried.timed && !record) return undefined;
  if (tried.timed && !tried.right) return record && !isDue(record, today) ? { ...record, due: today + 1 } : record;
  const asked = afterAsking(record, today);
  if (!tried.right) return stepDown(asked, tried, today);
  return tried.choices >= FEWEST_CHOICES && !tried.helped && isDue(record, today) ? stepUp(asked, today) : asked;
}

export function withRecord(
  memory: Memory,
  tested: Tested,
  edit: (record?: MemoryRecord) => MemoryRecord | undefined,
): Memory {
  const record = edit(recordOf(memory, tested));
  return record === recordOf(memory, tested) ? memory : { ...memory, [memoryId(tested)]: record };
}

/** Finding the picture of a known word from its print shows that the word is still held, too. */
export function remember(memory: Memory, tried: FirstTry, today: Day): Memory {
  const heard: FirstTry = { ...tried, skill: 'hear' };
  const provesBoth = tried.skill === 'read' && tried.right && isKnown(recordOf(memory, heard), today);
  return (provesBoth ? [tried, heard] : [tried]).reduce(
    (held, each) => withRecord(held, each, (record) => afterFirstTry(record, each, today)),
    memory,
  );
}

/** Those of `things` that have been asked before and are due, the least secure first. Ties keep their order. */
export function dueAmong<Thing extends Tested>(things: readonly Thing[], memory: Memory, today: Day): Thing[] {
  return things
    .flatMap((thing) => {
      const record = recordOf(memory, thing);
      return record?.askedOn !== undefined && isDue(record, today)
        ? { thing, step: record.step, askedOn: record.askedOn }
        : [];
    })
    .sort((a, b) => a.step - b.step || a.askedOn - b.askedOn)
    .map(({ thing }) => thing);
}
