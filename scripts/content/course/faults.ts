/** Rejects the entry that is being compiled. */
export function fail(cause: string): never {
  throw new Error(cause);
}

/** Compiles each entry. One that is rejected is left out, and its cause is added to `problems`. */
export function compileEach<Entry, Compiled>(
  entries: Entry[],
  where: (entry: Entry) => string,
  problems: string[],
  compile: (entry: Entry) => Compiled,
): Compiled[] {
  return entries.flatMap((entry) => {
    try {
      return [compile(entry)];
    } catch (error) {
      problems.push(`${where(entry)}: ${(error as Error).message}`);
      return [];
    }
  });
}
