import path from 'node:path';
import type { Content } from '../content/load';
import { pictureFile } from '../pictures/files';

/** Links that fetch the fonts and the first screens' pictures while the script is compiled, and not after it has run. */
export function preloadLinks(names: string[], { app, avatars, chick, home, parent }: Content['pictures']): string {
  const images = [app.logo, chick.wave, parent.restoreCopy, ...Object.values(home), ...Object.values(avatars)];
  const stems = new Set(images.map((image) => path.parse(pictureFile(image)).name));
  const link = (name: string): string => {
    if (name.endsWith('.ttf')) return `<link rel="preload" href="./${name}" as="font" crossorigin>`;
    return stems.has(path.basename(name).split('.')[0]) ? `<link rel="preload" href="./${name}" as="image">` : '';
  };
  return names.map(link).join('');
}
