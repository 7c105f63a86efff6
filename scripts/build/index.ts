// Exports to dist/web, dist/android and dist/ios: npm run build -- [PLATFORM...]
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { loadContent } from '../content/load';
import { clipFiles, soundFiles } from '../content/media';
import { composePictures } from '../content/pictures';
import { report } from '../content/report';
import { inProject } from '../paths';
import { pictureFile } from '../pictures/files';
import { PLATFORMS, exportApp, type Platform } from './expo';
import { filesUnder, megabytes } from './files';
import { finishWeb } from './web';

const EXPORT_MB = 60;
const PICTURES_MB = 21;

function hashOf(file: string): string {
  return createHash('md5').update(fs.readFileSync(file)).digest('hex');
}

async function buildFor(platform: Platform, assets: string[]): Promise<string[]> {
  console.log(`Exporting dist/${platform}...`);
  const folder = inProject('dist', platform);
  exportApp(platform, folder);
  if (platform === 'web') await finishWeb(folder);
  const files = filesUnder(folder);
  const [size, shipped] = [megabytes(files), new Set(files.map(hashOf))];
  console.log(`dist/${platform}: ${files.length} files, ${size.toFixed(1)} MB`);
  return [
    ...assets.filter((asset) => !shipped.has(hashOf(asset))).map((asset) => `lacks ${asset}`),
    ...(size > EXPORT_MB ? [`is over ${EXPORT_MB} MB`] : []),
    ...(platform !== 'web' && !files.some((file) => file.endsWith('.hbc')) ? ['has no Hermes bundle'] : []),
  ].map((problem) => `dist/${platform} ${problem}`);
}

async function main(): Promise<void> {
  const asked = process.argv.slice(2);
  const unknown = asked.filter((name) => !PLATFORMS.some((platform) => platform === name));
  if (unknown.length)
    return report([`No such platform: ${unknown.join(', ')}. Choose from ${PLATFORMS.join(', ')}.`], '');

  const pictures = [...composePictures(loadContent([]), []).keys()].map((image) => inProject(pictureFile(image)));
  const sounds = [...clipFiles(), ...soundFiles()].map(([, file]) => inProject(file));
  console.log(`Pictures: ${megabytes(pictures).toFixed(1)} MB. Speech and sounds: ${megabytes(sounds).toFixed(1)} MB.`);
  const problems = megabytes(pictures) > PICTURES_MB ? [`The pictures are over ${PICTURES_MB} MB`] : [];
  for (const platform of PLATFORMS.filter((name) => !asked.length || asked.includes(name))) {
    problems.push(...(await buildFor(platform, [...pictures, ...sounds])));
  }
  report(problems, 'Every export holds every picture and sound.');
}

void main();
