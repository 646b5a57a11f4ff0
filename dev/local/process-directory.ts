import { mkdtempSync, rmSync } from 'node:fs';
import { constants, tmpdir } from 'node:os';
import { join } from 'node:path';

const SIGNAL_EXIT_CODE_BASE = 128;

/** Creates a directory that is deleted when the process exits, also after an interrupt. */
export function createProcessDirectory(namePrefix: string): string {
  const path = mkdtempSync(join(tmpdir(), namePrefix));
  process.once('exit', () => rmSync(path, { recursive: true, force: true }));
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.once(signal, () => process.exit(SIGNAL_EXIT_CODE_BASE + constants.signals[signal]));
  }
  return path;
}
