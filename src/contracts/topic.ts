import * as v from 'valibot';
import { countSchema, imageSchema, slugSchema, textSchema } from './fields';

/** The top left corner and the width of a layer, on the pictures' 128 grid. */
const placeSchema = v.strictObject({ x: v.number(), y: v.number(), size: v.number() });

/** A layer with no path fills the picture; one with a path travels it and rests at its end. */
const layerSchema = v.strictObject({
  image: imageSchema,
  path: v.optional(v.pipe(v.array(placeSchema), v.minLength(2))),
});

const itemSchema = v.strictObject({
  id: slugSchema,
  wordAr: textSchema,
  /** An English gloss for editors, never shown. */
  en: textSchema,
  /** On a number card, the thing that is counted. On a letter card, the example word's picture. */
  image: imageSchema,
  /** Three to five easy words that hold the word. */
  sentenceAr: v.optional(textSchema),
  /** The card is itself a sentence or an expression, and so needs no `sentenceAr`. */
  isSentence: v.optional(v.literal(true)),
  /** A common regional name. */
  alsoAr: v.optional(textSchema),
  /** Items of this topic that a child could fairly pick for this word; the link holds both ways. */
  alike: v.optional(v.array(slugSchema)),
  letter: v.optional(
    v.strictObject({ glyph: textSchema, soundAr: textSchema, exampleAr: textSchema, noteAr: v.optional(textSchema) }),
  ),
  number: v.optional(countSchema),
  /** A recording in assets/sounds, played before the word. */
  extraSound: v.optional(slugSchema),
  /** Layers from back to front. */
  motion: v.optional(v.array(layerSchema)),
});

export const topicSchema = v.strictObject({
  id: slugSchema,
  order: countSchema,
  group: v.picklist(['language', 'home', 'concepts', 'time', 'activities', 'people', 'things', 'animals', 'world']),
  titleAr: textSchema,
  icon: imageSchema,
  /** Set where pictures alone can't tell the items apart, so that questions show the words too. */
  showWords: v.optional(v.boolean()),
  items: v.pipe(v.array(itemSchema), v.minLength(5, 'a topic needs at least five items')),
});

export type Entry = v.InferOutput<typeof itemSchema>;
/** An entry as the app gets it. */
export type Item = Omit<Entry, 'en'>;
export type Layer = v.InferOutput<typeof layerSchema>;
export type Topic = v.InferOutput<typeof topicSchema>;
export type TopicGroup = Topic['group'];

/** What the grid and the rings need, without the words. */
export interface TopicSummary extends Omit<Topic, 'items'> {
  itemIds: string[];
}
