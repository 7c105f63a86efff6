import * as v from 'valibot';
import { countSchema } from '../contracts/fields';
import { AVATAR_COUNT } from '../rules/names';

export const text = v.string();
export const count = countSchema;
export const formatNumber = v.pipe(count, v.minValue(1));
export const avatar = v.pipe(count, v.maxValue(AVATAR_COUNT - 1));
export const stars = v.picklist([0, 1, 2, 3]);

/** valibot takes an array for a record, which would let `[]` pass for any group. */
export function byId<Value>(value: v.GenericSchema<unknown, Value>): v.GenericSchema<unknown, Record<string, Value>> {
  return v.pipe(
    v.custom<Record<string, unknown>>((input) => !Array.isArray(input)),
    v.record(text, value),
  );
}
