import fs from 'node:fs';
import * as v from 'valibot';
import { vowellingProblems } from '../../src/arabic/vowelling';
import { inProject } from '../paths';
import { entryName, fieldsOf, isSpoken, type ContentString } from './fields';

/** Marks typed in any order, stray spaces and pasted direction marks all give the same text. */
function tidy(_key: string, value: unknown): unknown {
  if (typeof value !== 'string') return value;
  return value
    .replace(/\p{Bidi_Control}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .normalize('NFC');
}

function issueLine(issue: v.BaseIssue<unknown>): string {
  const where = issue.path?.map((step) => entryName(step.value, step.key as string | number)).join(' > ');
  const isField = issue.type === 'strict_object' && issue.path?.at(-1)?.origin === 'key';
  const fieldProblem = issue.expected === 'never' ? 'there is no such field' : 'the field is missing';
  return `${where ?? 'the whole file'}: ${isField ? fieldProblem : issue.message}`;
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
  let data: unknown;
  try {
    data = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(fs.readFileSync(inProject(file))), tidy);
  } catch (error) {
    problems.push(`${file}: cannot be read as UTF-8 JSON: ${(error as Error).message}`);
    return undefined;
  }
  const result = v.safeParse(schema, data);
  if (!result.success) {
    problems.push(...result.issues.map((issue) => `${file}: ${issueLine(issue)}`));
    return undefined;
  }
  for (const { value, where } of fieldsOf(data).filter(isVowelled)) {
    problems.push(...vowellingProblems(value).map((problem) => `${file}: ${where}: ${problem}`));
  }
  return result.output;
}
