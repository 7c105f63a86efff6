import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export function filesUnder(folder: string): string[] {
  return fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

/** The files as a site addresses them. */
export function namesUnder(folder: string): string[] {
  return filesUnder(folder)
    .map((file) => path.relative(folder, file).replaceAll(path.sep, '/'))
    .sort();
}

export function hashOf(data: string | Buffer): string {
  return createHash('md5').update(data).digest('hex');
}

export function megabytes(files: string[]): number {
  return files.reduce((sum, file) => sum + fs.statSync(file).size, 0) / 1e6;
}
