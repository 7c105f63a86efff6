import * as v from 'valibot';
import type { ConfusedSounds } from '../../src/rules/confusedSounds';
import { readContent } from './read';

const letterSchema = v.pipe(v.string(), v.regex(/^[أب-غف-وي]$/, 'write one bare letter, with أ for hamza'));
const schema = v.strictObject({ pairs: v.array(v.strictTuple([letterSchema, letterSchema])) });

export function loadConfusedSounds(problems: string[]): ConfusedSounds {
  return readContent('content/confused-sounds.json', schema, problems)?.pairs ?? [];
}
