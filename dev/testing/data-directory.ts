import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const rootDirectory = mkdtempSync(join(tmpdir(), 'kol-kehila-'));
afterAll(() => rmSync(rootDirectory, { recursive: true, force: true }));

/** Returns an empty directory that is deleted after the test file has run. */
export function createDataDirectory(): string {
  return mkdtempSync(join(rootDirectory, 'data-'));
}

/** Returns a copy of the files as they are now, which is what a killed process leaves behind. */
export function copyDataDirectory(sourceDirectory: string): string {
  const dataDirectory = createDataDirectory();
  cpSync(sourceDirectory, dataDirectory, { recursive: true });
  return dataDirectory;
}
