import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import type { Files } from '@/types/files.types';
import { formatHexadecimal } from '@/utils/hexadecimal';

const CHUNK_BYTES = 1024 * 1024;

async function readBytes(fileUri: string, offset: number, byteCount: number): Promise<Uint8Array> {
  const handle = new File(fileUri).open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(byteCount);
  } finally {
    handle.close();
  }
}

/**
 * expo-crypto has no incremental digest. The buffer is outside the JavaScript and Java heaps,
 * whereas `File.bytes` would hold two copies of the file in the Java heap.
 */
async function computeSha256(fileUri: string): Promise<string> {
  const bytes = new Uint8Array(new File(fileUri).size);
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    bytes.set(await readBytes(fileUri, offset, CHUNK_BYTES), offset);
  }
  return formatHexadecimal(await digest(CryptoDigestAlgorithm.SHA256, bytes));
}

export function createFiles(): Files {
  return {
    getFileUri: (location, fileName) =>
      new File(location === 'cache' ? Paths.cache : Paths.document, fileName).uri,
    async getFileSize(fileUri) {
      const file = new File(fileUri);
      return file.exists ? file.size : null;
    },
    readBytes,
    appendToFile: async (fileUri, content) => new File(fileUri).write(content, { append: true }),
    computeSha256,
    async deleteFile(fileUri) {
      const file = new File(fileUri);
      if (file.exists) file.delete();
    },
  };
}
