import * as v from 'valibot';
import { letterIdOf } from '../contracts/letter';
import type { MemoryRecord } from '../contracts/memory';
import { dayOf } from '../rules/days';
import { RUN_TO_KNOW, byEar, memoryId } from '../rules/memory';
import { byId, stars, text } from './schemas';

/** Checks a value of one format, and turns it into the next. */
export type Migration = v.GenericSchema<unknown, unknown>;

function withNewIds(value: v.GenericSchema<unknown, unknown>, newId: (id: string) => string): Migration {
  return v.pipe(
    byId(value),
    v.transform((entries) => Object.fromEntries(Object.entries(entries).map(([id, entry]) => [newId(id), entry]))),
  );
}

/** Format 1 called a word known after two right days, unless it was missed the last time. */
const wordOnLadder = v.pipe(
  v.object({ askedAt: text, missed: v.boolean(), rightDays: v.array(text) }),
  v.transform(({ askedAt, missed, rightDays }): MemoryRecord => {
    const askedOn = dayOf(new Date(askedAt));
    const learning = { step: 0, run: 0, due: askedOn + 1, askedOn, ...(missed && { missedOn: askedOn }) };
    if (rightDays.length < 2) return learning;
    return { ...learning, everKnown: true, ...(!missed && { step: 2, run: RUN_TO_KNOW, due: null }) };
  }),
);

export const wordsToMemory = withNewIds(wordOnLadder, (itemId) => memoryId(byEar(itemId)));

/** `ب:final` becomes `baa:final`. */
export const tracesToLetterIds = withNewIds(stars, (id) => id.replace(/^./, (letter) => letterIdOf(letter) ?? letter));
