import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { inProject } from '../paths';

/**
 * Copies an asset into one of 256 small folders, and gives the copy's path. For each asset Metro parses the name of
 * every file beside it, which takes minutes when thousands share a folder.
 */
export function inSmallFolder(file: string): string {
  const name = path.basename(file);
  const copy = `assets/bundled/${createHash('md5').update(name).digest('hex').slice(0, 2)}/${name}`;
  const bytes = fs.readFileSync(inProject(file));
  const target = inProject(copy);
  fs.mkdirSync(path.dirname(target), { recursive: true });
  if (!fs.existsSync(target) || !bytes.equals(fs.readFileSync(target))) fs.writeFileSync(target, bytes);
  return copy;
}
