import path from 'node:path';

import { TATWEEL, stripMarks } from '../../src/arabic/marks';

function tidied(name: string): string {
  return name
    .replaceAll(TATWEEL, '')
    .replace(/\p{Cf}/gu, '')
    .normalize('NFKC')
    .replace(/\s+/g, ' ')
    .trim();
}

/** Windows allows no colon in a file name. */
function unpunctuated(name: string): string {
  return tidied(name.replace(/[.،؟?!:؛]/g, ' '));
}

/**
 * Which file replaces which text. A name may be the clip's id, its text, the text without punctuation, or its bare
 * letters; the closest kind of match decides.
 */
export function matchRecordings(
  files: string[],
  ids: Map<string, string>,
): { fileOf: Map<string, string>; problems: string[] } {
  const names = [...ids].map(([text, id]) => ({
    text,
    forms: [id, text, unpunctuated(text), stripMarks(unpunctuated(text))],
  }));
  const fileOf = new Map<string, string>();
  const problems: string[] = [];
  for (const file of files.filter((name) => !/^(\.|(readme\.md|thumbs\.db|desktop\.ini)$)/i.test(name))) {
    const name = tidied(path.parse(file).name);
    const [matches = []] = [name.toLowerCase(), name, unpunctuated(name), unpunctuated(name)]
      .map((form, kind) => names.filter(({ forms }) => forms[kind] === form).map(({ text }) => text))
      .filter((texts) => texts.length > 0);
    const complain = (problem: string): number => problems.push(`recordings/${file}: ${problem}`);
    if (matches.length === 0) complain('its name matches no clip');
    else if (matches.length > 1)
      complain(`its name matches several clips (${matches.join(' | ')}); add its marks or use the id`);
    else if (fileOf.has(matches[0])) complain(`${fileOf.get(matches[0])} is a recording of the same text`);
    else fileOf.set(matches[0], file);
  }
  return { fileOf, problems };
}
