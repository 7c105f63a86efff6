// Writes contact sheets: npm run sheet -- OUT.png TOPIC_OR_PICTURE... [--size 300] [--blind]
import fs from 'node:fs';
import { parseArgs } from 'node:util';
import sharp, { type OverlayOptions } from 'sharp';
import { readContent } from '../content/read';
import { topicSchema } from '../../src/contracts/topic';
import { inProject } from '../paths';
import { compose } from './compose';
import { raster } from './raster';

const SHEET_WIDTH = 1500;
const SHEET_HEIGHT = 1400;
const CAPTION = 26;
const MARGIN = 10;

interface Cell {
  image: string;
  caption: string;
}

function cellsOf(name: string): Cell[] {
  if (name.includes('/')) return [{ image: name, caption: name }];
  const problems: string[] = [];
  const topic = readContent(`content/topics/${name}.json`, topicSchema, problems);
  if (!topic) throw new Error(problems.join('\n'));
  return topic.items.map(({ id, image }) => ({ image, caption: id }));
}

async function overlays({ image, caption }: Cell, left: number, top: number, size: number): Promise<OverlayOptions[]> {
  const text = await sharp({ text: { text: caption, dpi: 100, width: size, rgba: true } })
    .png()
    .toBuffer();
  const label = { input: text, left, top: top + size + 4 };
  try {
    return [{ input: await (await raster(compose(image).svg, size)).png().toBuffer(), left, top }, label];
  } catch (error) {
    console.error(`${image}: ${(error as Error).message}`);
    process.exitCode = 1;
    return [label];
  }
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { size: { type: 'string', default: '230' }, blind: { type: 'boolean' } },
  });
  const [out, ...names] = positionals;
  if (!out?.endsWith('.png') || !names.length) throw new Error('Usage: npm run sheet -- OUT.png TOPIC_OR_PICTURE...');
  const size = Number(values.size);
  const [width, height] = [size + 2 * MARGIN, size + 2 * MARGIN + CAPTION];
  const columns = Math.floor(SHEET_WIDTH / width);
  const perSheet = columns * Math.floor(SHEET_HEIGHT / height);
  const cells = names.flatMap(cellsOf).map((cell, i) => (values.blind ? { ...cell, caption: `${i + 1}` } : cell));
  fs.mkdirSync(inProject(out, '..'), { recursive: true });

  for (let first = 0; first < cells.length; first += perSheet) {
    const page = cells.slice(first, first + perSheet);
    const layers = await Promise.all(
      page.map((cell, i) =>
        overlays(cell, (i % columns) * width + MARGIN, Math.floor(i / columns) * height + MARGIN, size),
      ),
    );
    const file = first ? out.replace(/\.png$/, `-${first / perSheet + 1}.png`) : out;
    const canvas = { width: columns * width, height: Math.ceil(page.length / columns) * height + CAPTION };
    await sharp({ create: { ...canvas, channels: 3, background: '#ECEBFF' } })
      .composite(layers.flat())
      .toFile(file);
    console.log(file);
  }
}

void main();
