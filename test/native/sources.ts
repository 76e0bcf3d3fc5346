import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const PROJECT_ROOT = join(__dirname, '../..');

export function readProjectFile(path: string) {
  return readFileSync(join(PROJECT_ROOT, path), 'utf8');
}

export function listFiles(directories: string[], pattern: RegExp) {
  return directories
    .flatMap((directory) =>
      readdirSync(join(PROJECT_ROOT, directory), { recursive: true }).map((name) =>
        join(directory, String(name)),
      ),
    )
    .filter((path) => pattern.test(path));
}

export function readSources(directory: string, pattern: RegExp) {
  return listFiles([directory], pattern).map(readProjectFile).join('\n');
}

/** Returns the distinct values of the first capture group, sorted. */
export function listMatches(text: string, pattern: RegExp) {
  return [...new Set([...text.matchAll(pattern)].map((match) => match[1]))].sort();
}
