import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Files } from '@/types/files.types';
import { formatHexadecimal } from '@/utils/hexadecimal';

export interface MemoryFiles extends Files {
  store: StoreApi<{ isDiskFull: boolean }>;
  listFileUris(): string[];
}

function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** The app keeps only temporary files, so these need not survive a reload. */
export function createMemoryFiles(): MemoryFiles {
  const store = createStore(() => ({ isDiskFull: false }));
  const chunksByUri = new Map<string, Uint8Array<ArrayBuffer>[]>();

  function getBytes(fileUri: string): Uint8Array<ArrayBuffer> {
    const chunks = chunksByUri.get(fileUri);
    if (!chunks?.[0]) throw new Error(`ENOENT: no such file ${fileUri}`);
    const bytes = chunks.length === 1 ? chunks[0] : concatenateBytes(chunks);
    chunksByUri.set(fileUri, [bytes]);
    return bytes;
  }

  return {
    store,
    listFileUris: () => [...chunksByUri.keys()],
    getFileUri: (location, fileName) => `memory:///${location}/${fileName}`,
    getFileSize: async (fileUri) => (chunksByUri.has(fileUri) ? getBytes(fileUri).length : null),
    readBytes: async (fileUri, offset, byteCount) =>
      getBytes(fileUri).slice(offset, offset + byteCount),
    async appendToFile(fileUri, content) {
      if (store.getState().isDiskFull) throw new Error('ENOSPC: no space left on device');
      const bytes =
        typeof content === 'string' ? new TextEncoder().encode(content) : new Uint8Array(content);
      chunksByUri.set(fileUri, [...(chunksByUri.get(fileUri) ?? []), bytes]);
    },
    computeSha256: async (fileUri) =>
      formatHexadecimal(await crypto.subtle.digest('SHA-256', getBytes(fileUri))),
    async deleteFile(fileUri) {
      chunksByUri.delete(fileUri);
    },
  };
}
