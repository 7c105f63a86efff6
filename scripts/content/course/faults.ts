/** `part` is the piece of the entry that the fault lies in. */
class Rejection extends Error {
  part?: string;
}

/** Rejects the entry that is being compiled. */
export function fail(cause: string): never {
  throw new Rejection(cause);
}

/** Compiles one part of an entry, so that a rejection names it. */
export function inPart<Compiled>(part: string, compile: () => Compiled): Compiled {
  try {
    return compile();
  } catch (error) {
    throw Object.assign(new Rejection((error as Error).message), { part });
  }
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
      const { message, part } = error as Rejection;
      problems.push(`${where(entry)}${part ? ` > ${part}` : ''}: ${message}`);
      return [];
    }
  });
}
