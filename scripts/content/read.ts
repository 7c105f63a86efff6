import fs from 'node:fs';
import * as v from 'valibot';
import { vowellingProblems } from '../../src/arabic/vowelling';
import { inProject } from '../paths';
import { entryName, fieldsOf, isSpoken, type ContentString } from './fields';
import { syntaxProblem } from './syntax';

/** Marks typed in any order, stray spaces and pasted direction marks all give the same text. */
function tidy(_key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return value
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

function whereOf({ path }: v.BaseIssue<unknown>): string {
  return path?.map((step) => entryName(step.value, step.key as string | number)).join(' > ') ?? 'the whole file';
}

function issueLines(issues: v.BaseIssue<unknown>[]): string[] {
  const aboutNames = issues.filter(({ type, path }) => type === 'strict_object' && path?.at(-1)?.origin === 'key');
  return issues.flatMap((issue) => {
    const where = whereOf(issue);
    if (!aboutNames.includes(issue)) return `${where}: ${issue.message}`;
    // A misspelt name is one slip, though it makes both an unknown field and a missing one.
    const beside = aboutNames.filter((other) => other.path?.at(-1)?.input === issue.path?.at(-1)?.input);
    const missing = beside.filter(({ expected }) => expected !== 'never');
    if (missing.includes(issue)) return missing.length < beside.length ? [] : `${where}: the field is missing`;
    return `${where}: there is no such field${missing.map(({ expected }) => `, and ${expected} is missing`).join('')}`;
  });
}

/** The files of one kind directly inside a folder, as paths from the project's root. */
export function contentFiles(folder: string, extension = '.json'): string[] {
  const names = fs.readdirSync(inProject(folder)).filter((name) => name.endsWith(extension));
  return names.sort().map((name) => `${folder}/${name}`);
}

/** Reads one content file. Each problem names the file, the entry and the cause. */
export function readContent<Schema extends v.GenericSchema>(
  file: string,
  schema: Schema,
  problems: string[],
  isVowelled: (field: ContentString) => boolean = isSpoken,
): v.InferOutput<Schema> | undefined {
  const text = new TextDecoder().decode(fs.readFileSync(inProject(file)));
  const slip = syntaxProblem(text);
  if (slip) {
    problems.push(`${file}:${slip}`);
    return undefined;
  }
  const data: unknown = JSON.parse(text, tidy);
  const result = v.safeParse(schema, data);
  if (!result.success) {
    problems.push(...issueLines(result.issues).map((line) => `${file}: ${line}`));
    return undefined;
  }
  for (const { value, where } of fieldsOf(data).filter(isVowelled)) {
    const causes = vowellingProblems(value);
    if (causes.length) problems.push(`${file}: ${where}: ${causes.join('; ')}`);
  }
  return result.output;
}
