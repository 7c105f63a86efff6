import * as v from 'valibot';

// Field names carry meaning across all content: a field that ends in `Ar` is checked for its
// vowels and gets a clip, and one named `image` or `icon` gets a rendered picture.

export const slugSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'an id is lower-case English words joined by hyphens'),
);

export const textSchema = v.pipe(v.string(), v.nonEmpty('the text is empty'));

/** `noto/<icon>`, `flag/<country code>`, or `<folder>/<name>` for art/<folder>/<name>.svg. */
export const imageSchema = v.pipe(
  v.string(),
  v.regex(/^[a-z0-9-]+\/[a-z0-9-]+$/, 'a picture is named like noto/red-apple, flag/eg or fruits/fig'),
);

export const countSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
