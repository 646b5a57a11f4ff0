/** The system may empty `cache` at any time. */
export type FileLocation = 'cache' | 'documents';

/** The app's private files. A write to a full disk rejects with a message that contains `ENOSPC`. */
export interface Files {
  getFileUri(location: FileLocation, fileName: string): string;
  /** Resolves null if the file is missing. */
  getFileSize(fileUri: string): Promise<number | null>;
  /** Resolves fewer than `byteCount` bytes only at the end of the file. */
  readBytes(fileUri: string, offset: number, byteCount: number): Promise<Uint8Array>;
  /** Creates the file if it is missing. Text is written as UTF-8. */
  appendToFile(fileUri: string, content: string | Uint8Array): Promise<void>;
  /** Resolves lower-case hexadecimal. */
  computeSha256(fileUri: string): Promise<string>;
  /** Does nothing if the file is missing. */
  deleteFile(fileUri: string): Promise<void>;
}
