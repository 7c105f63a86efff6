/** Prints the problems, and makes the command fail if there are any. */
export function report(problems: string[], whenClean: string): void {
  if (!problems.length) return console.log(whenClean);
  console.error([...problems, `${problems.length} to fix.`].join('\n'));
  process.exitCode = 1;
}
