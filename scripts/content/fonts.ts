import { FONT_FILES } from '../fonts/files';
import { judgeOf } from '../fonts/judge';
import { contentFields, type Content } from './load';

/** The fonts hold only the characters and marked forms that scripts/fonts/characters.ts lists. */
export async function fontProblems(content: Content): Promise<string[]> {
  const judges = await Promise.all(Object.values(FONT_FILES).map(judgeOf));
  return contentFields(content)
    .filter(({ value }) => /\p{Script_Extensions=Arabic}/u.test(value))
    .flatMap(({ value, where }) => {
      const problem = judges.map((problemOf) => problemOf(value)).find(Boolean);
      return problem
        ? `${where}: ${value} ${problem}. Add it to scripts/fonts/characters.ts, and run npm run fonts`
        : [];
    });
}
