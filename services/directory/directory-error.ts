export type DirectoryErrorCode =
  | 'malformedFile'
  | 'truncatedFile'
  | 'wrongCommunity'
  /** The file's `formatVersion` needs a newer app. */
  | 'unsupportedFormat'
  | 'limitExceeded'
  | 'diskFull'
  | 'cancelled'
  | 'queryTooLong';

export class DirectoryError extends Error {
  override readonly name = 'DirectoryError';
  readonly code: DirectoryErrorCode;

  constructor(code: DirectoryErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
