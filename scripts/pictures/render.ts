import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { availableParallelism } from 'node:os';
import pLimit from 'p-limit';
import { inProject } from '../paths';
import { PICTURES_FOLDER, pictureFile } from './files';
import { raster } from './raster';

const WIDTH = 640;
const WEBP = { quality: 64, alphaQuality: 50, effort: 4 };
const RENDERED = inProject('.cache/pictures.json');

function fingerprint(svg: string): string {
  return createHash('sha1')
    .update(JSON.stringify([WIDTH, WEBP, svg]))
    .digest('hex');
}

/** Renders the pictures whose SVG has changed since the last run. */
export async function renderPictures(svgs: Map<string, string>): Promise<void> {
  fs.mkdirSync(inProject(PICTURES_FOLDER), { recursive: true });
  fs.mkdirSync(inProject('.cache'), { recursive: true });
  const rendered: Record<string, string> = fs.existsSync(RENDERED) ? JSON.parse(fs.readFileSync(RENDERED, 'utf8')) : {};
  const due = [...svgs].filter(
    ([image, svg]) => rendered[image] !== fingerprint(svg) || !fs.existsSync(inProject(pictureFile(image))),
  );
  let done = 0;
  await pLimit(availableParallelism()).map(due, async ([image, svg]) => {
    await (await raster(svg, WIDTH)).webp(WEBP).toFile(inProject(pictureFile(image)));
    rendered[image] = fingerprint(svg);
    if (++done % 100 && done < due.length) return;
    fs.writeFileSync(RENDERED, JSON.stringify(rendered));
    console.log(`Pictures: ${done} of ${due.length}`);
  });
}
