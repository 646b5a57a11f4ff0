import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { File, FileMode, Paths } from 'expo-file-system';

import type { Files } from '@/types/files.types';
import { formatHexadecimal } from '@/utils/hexadecimal';

export function createFiles(): Files {
  return {
    getFileUri: (location, fileName) =>
      new File(location === 'cache' ? Paths.cache : Paths.document, fileName).uri,
    async getFileSize(fileUri) {
      const file = new File(fileUri);
      return file.exists ? file.size : null;
    },
    async readBytes(fileUri, offset, byteCount) {
      const handle = new File(fileUri).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(byteCount);
      } finally {
        handle.close();
      }
    },
    appendToFile: async (fileUri, content) => new File(fileUri).write(content, { append: true }),
    async computeSha256(fileUri) {
      // expo-crypto has no incremental digest. An ArrayBuffer is allocated outside the JS heap.
      const bytes = await new File(fileUri).bytes();
      return formatHexadecimal(await digest(CryptoDigestAlgorithm.SHA256, bytes));
    },
    async deleteFile(fileUri) {
      const file = new File(fileUri);
      if (file.exists) file.delete();
    },
  };
}
