/** One string of the content, and where it stands. */
export interface ContentString {
  /** The name of the field that holds it. */
  key: string;
  value: string;
  /** The way to it, naming each entry by its id where it has one. */
  where: string;
}

export function entryName(entry: unknown, key: string | number): string {
  const id = (entry as { id?: unknown } | null | undefined)?.id;
  return typeof key === 'number' ? (typeof id === 'string' ? id : `#${key + 1}`) : key;
}

/** Every string in a piece of content. A string in a list belongs to the list's field. */
export function fieldsOf(value: unknown, where = '', key = ''): ContentString[] {
  if (typeof value === 'string') return [{ key, value, where }];
  if (typeof value !== 'object' || value === null) return [];
  const into = (name: string): string => (where ? `${where} > ${name}` : name);
  return Array.isArray(value)
    ? value.flatMap((entry, index) => fieldsOf(entry, into(entryName(entry, index)), key))
    : Object.entries(value).flatMap(([name, entry]) => fieldsOf(entry, into(name), name));
}

export function isSpoken({ key }: Pick<ContentString, 'key'>): boolean {
  return key.endsWith('Ar');
}

export function isPicture({ key }: ContentString): boolean {
  return key === 'image' || key === 'icon';
}
