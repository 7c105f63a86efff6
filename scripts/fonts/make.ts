// Makes assets/fonts from Scheherazade New: npm run fonts
import fs from 'node:fs';
import { report } from '../content/report';
import { markedForms } from './characters';
import { cutDown } from './cut';
import { FONT_FILES } from './files';
import { judgeOf } from './judge';
import { raiseMarks } from './raiseMarks';
import { rename } from './rename';
import { readFont, writeFont } from './tables';

async function main(): Promise<void> {
  const problems: string[] = [];
  const forms = markedForms();
  for (const file of Object.values(FONT_FILES)) {
    const font = readFont(await cutDown(fs.readFileSync(file.source)));
    rename(font, file.weight);
    await raiseMarks(font);
    fs.writeFileSync(file.made, writeFont(font));
    const problemOf = await judgeOf(file);
    for (const text of forms) {
      const problem = problemOf(text);
      if (problem) problems.push(`${file.weight}: ${text} ${problem}`);
    }
  }
  report(problems, `Both fonts draw all ${forms.length} marked forms as Scheherazade New does.`);
}

void main();
