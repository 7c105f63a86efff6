import fs from 'node:fs';
import path from 'node:path';

export function filesUnder(folder: string): string[] {
  return fs
    .readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

export function megabytes(files: string[]): number {
  return files.reduce((sum, file) => sum + fs.statSync(file).size, 0) / 1e6;
}
