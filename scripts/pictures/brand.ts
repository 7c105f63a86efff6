import fs from 'node:fs';
import { inProject } from '../paths';
import { compose } from './compose';
import { raster } from './raster';

/** Each file in assets/brand, with its drawing and its width. */
export const BRAND: Record<string, [image: string, width: number]> = {
  icon: ['app/icon', 1024],
  'adaptive-icon': ['app/adaptive-icon', 1024],
  splash: ['app/logo', 768],
  favicon: ['app/logo', 96],
};

export async function renderBrand(): Promise<void> {
  fs.mkdirSync(inProject('assets/brand'), { recursive: true });
  await Promise.all(
    Object.entries(BRAND).map(async ([name, [image, width]]) =>
      (await raster(compose(image).svg, width)).png().toFile(inProject(`assets/brand/${name}.png`)),
    ),
  );
}
