// Adds new content ids to content/ids.json; part of npm run words.
import fs from 'node:fs';
import { inProject } from '../paths';
import { IDS_FILE, currentIds, readRecordedIds } from './ids';
import { loadContent } from './load';
import { report } from './report';

const problems: string[] = [];
const [content, recorded] = [loadContent(problems), readRecordedIds(problems)];
if (recorded && !problems.length) {
  const released = [...new Set([...recorded.released, ...currentIds(content)])].sort();
  fs.writeFileSync(inProject(IDS_FILE), `${JSON.stringify({ ...recorded, released }, null, 2)}\n`);
}
report(problems, `${IDS_FILE} is up to date.`);
