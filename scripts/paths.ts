import path from 'node:path';

/** Resolves from the project's root, wherever the command was started. */
export function inProject(...parts: string[]): string {
  return path.resolve(__dirname, '..', ...parts);
}
