// Checks all content, with no model: npm run check -- [--no-speech] [FILTER...]
import { parseArgs } from 'node:util';
import { fontProblems } from './fonts';
import { currentIds, idProblems, readRecordedIds } from './ids';
import { loadContent } from './load';
import { composePictures } from './pictures';
import { report, whileClean } from './report';
import { speechProblems } from './speech';
import { spokenTexts } from './spoken';
import { recordingProblems, unusedArt } from './unused';
import { cardsOf, vocabularyProblems } from './vocabulary';

async function main(): Promise<void> {
  const { values, positionals: filters } = parseArgs({
    allowPositionals: true,
    options: { 'no-speech': { type: 'boolean' } },
  });
  const problems: string[] = [];
  const content = loadContent(problems);
  const pictures = composePictures(content, whileClean(problems));
  const recorded = readRecordedIds(problems);
  // What failed to load would look deleted to the checks below.
  if (problems.length || !recorded) return report(problems, '');

  problems.push(...vocabularyProblems(content.topics, (image) => pictures.get(image)?.svg));
  whileClean(problems).push(
    ...unusedArt([...pictures.values()]),
    ...recordingProblems(content),
    ...idProblems(currentIds(content), recorded),
    ...(await fontProblems(content)),
    ...(values['no-speech'] ? [] : await speechProblems(spokenTexts(content))),
  );

  const words = cardsOf(content.topics).filter(({ item }) => !item.letter).length;
  report(
    problems.filter((problem) => !filters.length || filters.some((filter) => problem.includes(filter))),
    `No problems in ${words} words, ${content.lessons.length} lessons and ${content.exercises.length} exercises.`,
  );
}

void main();
