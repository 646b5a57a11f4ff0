import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const MODULE_DIRECTORY = join(__dirname, '../../modules/telecom');
export const MAIN_SOURCE_SET = join(MODULE_DIRECTORY, 'android/src/main');
export const KOTLIN_DIRECTORY = join(MAIN_SOURCE_SET, 'java/app/kolkehila/telecom');

/** Returns paths relative to `directory`, including those in its subdirectories. */
export function listFiles(directory: string, extension: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((path) =>
    path.endsWith(extension),
  );
}

export function readSources(directory: string, extension: string): string {
  return listFiles(directory, extension)
    .map((path) => readFileSync(join(directory, path), 'utf8'))
    .join('\n');
}

/** Returns each match's first group. Throws if there is none, so a stale pattern cannot pass. */
export function extractMatches(text: string, pattern: RegExp): string[] {
  const values = [...text.matchAll(pattern)].map((match) => match[1] ?? '');
  if (values.length === 0) {
    throw new Error(`pattern ${pattern} has no match`);
  }
  return values;
}
