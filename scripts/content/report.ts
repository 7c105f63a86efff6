import { withLine } from './lines';

/** The list for a step that builds on earlier ones. After a fault, what it finds may only follow, and is dropped. */
export function whileClean(problems: string[]): string[] {
  return problems.length ? [] : problems;
}

/** Prints the problems, and makes the command fail if there are any. */
export function report(problems: string[], whenClean: string): void {
  if (!problems.length) return console.log(whenClean);
  console.error([...problems.map(withLine), `${problems.length} to fix.`].join('\n'));
  process.exitCode = 1;
}
