// Adds new content ids to the ledger; part of npm run words.
import fs from 'node:fs';
import { inProject } from '../paths';
import { LEDGER, currentIds, readLedger } from './ids';
import { loadContent } from './load';
import { report } from './report';

const problems: string[] = [];
const [content, ledger] = [loadContent(problems), readLedger(problems)];
if (ledger && !problems.length) {
  const released = [...new Set([...ledger.released, ...currentIds(content)])].sort();
  fs.writeFileSync(inProject(LEDGER), `${JSON.stringify({ ...ledger, released }, null, 2)}\n`);
}
report(problems, `${LEDGER} is up to date.`);
