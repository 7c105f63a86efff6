import * as v from 'valibot';
import { countSchema, imageSchema, slugSchema, textSchema } from './fields';
import type { GameId } from './records';

const GAME_IDS = ['balloons', 'ball', 'cannon', 'kitchen', 'body'] as const satisfies GameId[];

const regionSchema = v.strictObject({
  /** The item that names it. */
  id: slugSchema,
  /** Where it is tapped: the centre, width and height of each box, on the pictures' 128 grid. */
  spots: v.pipe(v.array(v.strictTuple([v.number(), v.number(), v.number(), v.number()])), v.nonEmpty()),
  /** An SVG path. A region that has one is coloured in. */
  outline: v.optional(textSchema),
});

const figureSchema = v.strictObject({ image: imageSchema, regions: v.array(regionSchema) });

export const gameSchema = v.strictObject({
  id: v.picklist(GAME_IDS),
  /** Turns go through these in order, again and again, so a topic listed twice is asked twice as often. */
  poolTopicIds: v.pipe(v.array(slugSchema), v.nonEmpty()),
  /** How many things a turn offers, the target among them. A figure offers its regions instead. */
  choices: v.pipe(countSchema, v.minValue(2), v.maxValue(4)),
  /** Narrows a topic to these items. */
  only: v.optional(v.record(slugSchema, v.pipe(v.array(slugSchema), v.nonEmpty()))),
  /** The paint that each colour item stands for. */
  paints: v.optional(v.record(slugSchema, v.pipe(v.string(), v.hexColor()))),
  figures: v.optional(v.array(figureSchema)),
});

export type Game = v.InferOutput<typeof gameSchema>;
export type Figure = v.InferOutput<typeof figureSchema>;
