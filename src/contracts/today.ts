import * as v from 'valibot';
import { countSchema } from './fields';
import { letterTaskSchema } from './letterPath';

export const PARTS = ['remember', 'newWords', 'letters'] as const;

const taskSchema = v.variant('type', [
  v.object({ type: v.literal('card'), itemId: v.string() }),
  v.object({ type: v.literal('hear'), itemId: v.string() }),
  letterTaskSchema,
]);

const stepSchema = v.object({
  part: v.picklist(PARTS),
  task: taskSchema,
  /** Its question has been missed in this lesson, so a further answer is no first try. */
  missed: v.optional(v.literal(true)),
});

/** The lesson that was last begun. It holds ids only, and its questions are made as they are asked. */
export const todayLessonSchema = v.object({
  /** The day for which it was planned. */
  day: v.nullable(v.number()),
  steps: v.array(stepSchema),
  /** The step being played. One past the last is the end. */
  at: countSchema,
  /** It was the turn of words never seen to go before browsed ones. */
  unseenFirst: v.optional(v.boolean()),
});

export type Part = (typeof PARTS)[number];
export type Task = v.InferOutput<typeof taskSchema>;
export type Step = v.InferOutput<typeof stepSchema>;
export type TodayLesson = v.InferOutput<typeof todayLessonSchema>;
