import fs from 'node:fs';
import { icons as noto } from '@iconify-json/noto';
import { inProject } from '../paths';
import { withoutStrays } from './strays';

function svg(viewBox: string, body: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${body}</svg>`;
}

function notoSource(name: string): string {
  const icon = noto.icons[noto.aliases?.[name]?.parent ?? name];
  if (!icon) throw new Error(`Noto has no icon named "${name}"`);
  const [width, height] = [icon.width ?? noto.width, icon.height ?? noto.height].map(Number);
  return withoutStrays(svg(`0 0 ${width} ${height}`, icon.body), Math.max(width, height));
}

function readSvg(file: string): string {
  if (!fs.existsSync(inProject(file))) throw new Error(`${file} does not exist`);
  return new TextDecoder().decode(fs.readFileSync(inProject(file)));
}

/** A hairline keeps a flag's white stripes from melting into the card. */
function flagSource(code: string): string {
  const place = 'x="4" y="19" width="120" height="90"';
  const flag = readSvg(`node_modules/flag-icons/flags/4x3/${code}.svg`).replace('<svg ', `<svg ${place} `);
  return svg('0 0 128 128', `${flag}<rect ${place} fill="none" stroke="#9AA3AF" stroke-width=".6"/>`);
}

/** The SVG behind a picture's name, with its custom elements still unexpanded. */
export function sourceOf(image: string): string {
  const [folder, name] = image.split('/');
  if (folder === 'noto') return notoSource(name);
  return folder === 'flag' ? flagSource(name) : readSvg(`art/${image}.svg`);
}
