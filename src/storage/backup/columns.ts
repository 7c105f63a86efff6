import * as v from 'valibot';

/**
 * One kind of record for all the children. Each id is written once, and each child has a list of values for each
 * field. Like values then sit together, which compresses far better than records do.
 */
export const columnsSchema = v.pipe(
  v.object({ ids: v.array(v.string()), children: v.array(v.record(v.string(), v.array(v.unknown()))) }),
  v.check(({ ids, children }) => children.flatMap(Object.values).every((column) => column.length === ids.length)),
);

export type Columns = v.InferOutput<typeof columnsSchema>;
type Fields = Record<string, unknown>;

/** A plain value, such as a count of stars, goes as an object with this one field. */
const PLAIN = '';
/** No field holds a list, while null is a value that some do hold. */
const MISSING: never[] = [];

function toFields(value: unknown): Fields {
  if (value === undefined) return {};
  return typeof value === 'object' ? (value as Fields) : { [PLAIN]: value };
}

function fromFields(entries: [string, unknown][]): unknown {
  return entries.at(0)?.[0] === PLAIN ? entries[0][1] : Object.fromEntries(entries);
}

function keysOf(objects: Fields[]): string[] {
  return [...new Set(objects.flatMap(Object.keys))];
}

export function toColumns(groups: unknown[]): Columns {
  const ids = keysOf(groups.map(toFields));
  const children = groups.map(toFields).map((group) => {
    const records = ids.map((id) => toFields(group[id]));
    const column = (field: string): unknown[] => records.map(({ [field]: value = MISSING }) => value);
    return Object.fromEntries(keysOf(records).map((field) => [field, column(field)]));
  });
  return { ids, children };
}

export function fromColumns({ ids, children }: Columns): unknown[] {
  return children.map(Object.entries<unknown[]>).map((columns) =>
    fromFields(
      ids.flatMap((id, row): [string, unknown][] => {
        const held = columns.filter(([, values]) => !Array.isArray(values[row]));
        return held.length > 0 ? [[id, fromFields(held.map(([field, values]) => [field, values[row]]))]] : [];
      }),
    ),
  );
}
