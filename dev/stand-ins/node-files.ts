import { createHash } from 'node:crypto';
import { statSync } from 'node:fs';
import { appendFile, open, readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Files } from '@/types/files.types';

/** Files on disk, under `rootDirectory`, which must exist. A file's URI is its path. */
export function createNodeFiles(rootDirectory: string): Files {
  return {
    getFileUri: (location, fileName) => join(rootDirectory, `${location}-${fileName}`),
    getFileSize: async (path) => statSync(path, { throwIfNoEntry: false })?.size ?? null,
    async readBytes(path, offset, byteCount) {
      const handle = await open(path);
      try {
        const bytes = new Uint8Array(byteCount);
        const { bytesRead } = await handle.read(bytes, 0, byteCount, offset);
        return bytes.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    appendToFile: (path, content) => appendFile(path, content),
    async computeSha256(path) {
      const bytes = await readFile(path);
      return createHash('sha256').update(bytes).digest('hex');
    },
    deleteFile: (path) => rm(path, { force: true }),
  };
}
