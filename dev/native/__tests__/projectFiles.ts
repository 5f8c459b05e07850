import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

const GENERATED_DIRECTORY_NAMES = ['Pods', 'build', '.build'];

/** `filePath` is absolute, or relative to the repository root. */
export function readText(filePath: string) {
  return readFileSync(path.resolve(ROOT_DIRECTORY, filePath), 'utf8');
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

export function listFiles(directory: string): string[] {
  return readdirSync(directory, { withFileTypes: true })
    .filter(entry => !GENERATED_DIRECTORY_NAMES.includes(entry.name))
    .flatMap(entry => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listFiles(entryPath) : [entryPath];
    });
}
