import * as v from 'valibot';
import { LETTER_IDS } from './letter';

export const SHORT_VOWELS = ['a', 'i', 'u'] as const;
export const LONG_VOWELS = ['aa', 'ii', 'uu'] as const;
export const VOWELS = [...SHORT_VOWELS, ...LONG_VOWELS] as const;

export type Vowel = (typeof VOWELS)[number];

const letterId = v.picklist(LETTER_IDS);
/** The stop of which this is the last task. */
const passes = v.optional(v.string());

/** One step of the letter part of today's lesson. It is saved, so it holds ids and no content. */
export const letterTaskSchema = v.variant('type', [
  v.object({ type: v.literal('slides'), lessonId: v.string(), brief: v.boolean(), passes }),
  v.object({ type: v.literal('compare'), letterId, otherId: letterId, passes }),
  v.object({ type: v.literal('stretch'), letterId, vowel: v.picklist(LONG_VOWELS), passes }),
  v.object({ type: v.literal('blend'), itemId: v.string(), passes }),
  v.object({
    type: v.literal('trace'),
    letterId,
    form: v.picklist(['isolated', 'initial', 'medial', 'final']),
    passes,
  }),
  v.object({ type: v.picklist(['name', 'first-sound', 'find', 'gap']), letterId, passes }),
  v.object({ type: v.picklist(['vowel', 'consonant']), letterId, vowel: v.picklist(VOWELS), passes }),
  v.object({ type: v.literal('read'), itemId: v.string(), passes }),
  v.object({ type: v.literal('build'), itemId: v.string(), passes }),
]);

export type LetterTask = v.InferOutput<typeof letterTaskSchema>;
