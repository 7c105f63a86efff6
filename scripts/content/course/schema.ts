import * as v from 'valibot';
import { countSchema, imageSchema, slugSchema, textSchema } from '../../../src/contracts/fields';

// A plain string that holds a word is in the notation of notation.ts. docs/lessons.md describes every field.

const optionalText = v.optional(textSchema);
const words = v.pipe(v.array(textSchema), v.minLength(1));
const rows = v.array(v.pipe(v.array(textSchema), v.minLength(2, 'a row needs at least two entries')));
const hear = v.optional(v.picklist(['twice', 'after-wa']));
const promptAr = optionalText;

const slideSchema = v.strictObject({
  textAr: textSchema,
  examples: v.optional(words),
  forms: optionalText,
  split: v.optional(v.boolean()),
  hear,
});

export const levelSchema = v.array(
  v.strictObject({
    id: slugSchema,
    titleAr: textSchema,
    cover: textSchema,
    slides: v.array(slideSchema),
    practice: v.optional(v.strictObject({ exerciseIds: v.array(slugSchema), asks: words })),
  }),
);

export const lettersSchema = v.strictObject({
  template: v.strictObject({
    nameAr: textSchema,
    formsAr: textSchema,
    nonJoinerAr: textSchema,
    placesAr: textSchema,
    vowelsAr: textSchema,
  }),
  letters: v.array(
    v.strictObject({ id: slugSchema, titleAr: textSchema, middle: textSchema, end: textSchema, noteAr: optionalText }),
  ),
});

export const storySchema = v.strictObject({
  id: slugSchema,
  kind: v.picklist(['manners', 'islam']),
  level: v.null(),
  order: countSchema,
  titleAr: textSchema,
  cover: v.strictObject({ image: imageSchema }),
  slides: v.array(v.strictObject({ textAr: textSchema, image: imageSchema, step: v.optional(countSchema) })),
});

export const glossarySchema = v.strictObject({
  signs: v.array(v.strictObject({ sign: textSchema, nameAr: textSchema })),
  pictures: v.array(v.strictObject({ wordAr: textSchema, image: imageSchema })),
});

const binSchema = v.strictObject({
  sayAr: textSchema,
  label: optionalText,
  image: v.optional(imageSchema),
  number: v.optional(countSchema),
  findAr: optionalText,
  wordsAr: v.optional(words),
});

const sortPrompt = v.pipe(
  textSchema,
  v.check((text) => !/^هَل.* أَم[\u0650\u0652] /.test(text), 'a choice with أَمْ opens with the hamza, not with هَلْ'),
);

export const rulesSchema = v.record(
  slugSchema,
  v.strictObject({ sortAr: v.optional(sortPrompt), oddAr: optionalText, bins: v.record(slugSchema, binSchema) }),
);

export const promptsSchema = v.strictObject(
  v.entriesFromList(
    [
      ...(['gapAr', 'spellAr', 'blankAr', 'buildAr', 'orderAr', 'matchAr', 'captionAr'] as const),
      ...(['twinAr', 'initialAr', 'sharedAr', 'countAr', 'digitAr', 'pictureAr', 'pairAr'] as const),
    ],
    textSchema,
  ),
);

const sortSchema = v.strictObject({
  drill: v.literal('sort'),
  rule: slugSchema,
  show: v.optional(v.picklist(['bare', 'hidden'])),
  hear,
  words,
});
const findSchema = v.strictObject({ drill: v.literal('find'), rule: slugSchema, bin: slugSchema, rows });
const oddSchema = v.strictObject({ drill: v.literal('odd'), rule: slugSchema, rows });

const spellingSchema = v.strictObject({
  drill: v.picklist(['gap', 'spell', 'blank', 'build', 'order']),
  promptAr,
  rule: v.optional(slugSchema),
  choices: v.optional(words),
  by: v.optional(v.picklist(['syllable', 'word'])),
  hear,
  words,
});

const matchingSchema = v.strictObject({
  drill: v.picklist(['match', 'twin', 'initial', 'shared', 'count', 'digit', 'picture', 'pair']),
  promptAr,
  rows,
});

const exerciseSchema = v.strictObject({
  id: slugSchema,
  titleAr: textSchema,
  cover: optionalText,
  drills: v.array(v.variant('drill', [sortSchema, findSchema, oddSchema, spellingSchema, matchingSchema])),
});

export const exerciseListSchema = v.array(exerciseSchema);
export const exercisesByLessonSchema = v.record(slugSchema, exerciseListSchema);

export type Hear = v.InferOutput<typeof hear>;
export type SlideSource = v.InferOutput<typeof slideSchema>;
export type LevelSource = v.InferOutput<typeof levelSchema>;
export type LettersSource = v.InferOutput<typeof lettersSchema>;
export type Glossary = v.InferOutput<typeof glossarySchema>;
export type Rules = v.InferOutput<typeof rulesSchema>;
export type Prompts = v.InferOutput<typeof promptsSchema>;
export type SortDrill = v.InferOutput<typeof sortSchema>;
export type FindDrill = v.InferOutput<typeof findSchema>;
export type OddDrill = v.InferOutput<typeof oddSchema>;
export type SpellingDrill = v.InferOutput<typeof spellingSchema>;
export type MatchingDrill = v.InferOutput<typeof matchingSchema>;
export type ExerciseSource = v.InferOutput<typeof exerciseSchema>;
export type Drill = ExerciseSource['drills'][number];
