// Exports to dist/web, dist/android and dist/ios: npm run build -- [PLATFORM...]
import fs from 'node:fs';
import { loadContent, type Content } from '../content/load';
import { clipFiles, soundFiles } from '../content/media';
import { pictureNames } from '../content/pictures';
import { report } from '../content/report';
import { inProject } from '../paths';
import { pictureFile } from '../pictures/files';
import { PLATFORMS, exportApp, type Platform } from './expo';
import { filesUnder, hashOf, megabytes, namesUnder } from './files';
import { isDroppedByHosts } from './hosts';
import { finishWeb } from './web';

const EXPORT_MB = 55;
const PICTURES_MB = 21;

async function buildFor(platform: Platform, content: Content, assets: Map<string, string>): Promise<string[]> {
  const start = performance.now();
  console.log(`Exporting dist/${platform}...`);
  const folder = inProject('dist', platform);
  exportApp(platform, folder);
  if (platform === 'web') await finishWeb(folder, content);
  const files = filesUnder(folder);
  const [size, shipped] = [megabytes(files), new Set(files.map((file) => hashOf(fs.readFileSync(file))))];
  const seconds = Math.round((performance.now() - start) / 1000);
  console.log(`dist/${platform}: ${files.length} files, ${size.toFixed(1)} MB, in ${seconds} s`);
  return [
    ...[...assets].filter(([, hash]) => !shipped.has(hash)).map(([asset]) => `lacks ${asset}`),
    ...(platform === 'web' ? namesUnder(folder) : [])
      .filter(isDroppedByHosts)
      .map((name) => `has ${name}, which hosts drop`),
    ...(size > EXPORT_MB ? [`is over ${EXPORT_MB} MB`] : []),
    ...(platform !== 'web' && !files.some((file) => file.endsWith('.hbc')) ? ['has no Hermes bundle'] : []),
  ].map((problem) => `dist/${platform} ${problem}`);
}

async function main(): Promise<void> {
  const asked = process.argv.slice(2);
  const unknown = asked.filter((name) => !PLATFORMS.some((platform) => platform === name));
  if (unknown.length)
    return report([`No such platform: ${unknown.join(', ')}. Choose from ${PLATFORMS.join(', ')}.`], '');

  const content = loadContent([]);
  const pictures = pictureNames(content).map((image) => inProject(pictureFile(image)));
  const sounds = [...clipFiles(), ...soundFiles()].map(([, file]) => inProject(file));
  console.log(`Pictures: ${megabytes(pictures).toFixed(1)} MB. Speech and sounds: ${megabytes(sounds).toFixed(1)} MB.`);
  const problems = megabytes(pictures) > PICTURES_MB ? [`The pictures are over ${PICTURES_MB} MB`] : [];
  const assets = new Map([...pictures, ...sounds].map((file) => [file, hashOf(fs.readFileSync(file))]));
  for (const platform of PLATFORMS.filter((name) => !asked.length || asked.includes(name))) {
    problems.push(...(await buildFor(platform, content, assets)));
  }
  report(problems, 'Every export holds every picture and sound.');
}

void main();
