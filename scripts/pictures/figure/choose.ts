/** The entry of a table that an attribute names. A slip fails the build instead of drawing the wrong thing. */
export function choose<Entry>(table: Record<string, Entry>, name: string): Entry {
  if (!Object.hasOwn(table, name)) throw new Error(`<child>: "${name}" is not one of ${Object.keys(table).join(', ')}`);
  return table[name];
}
