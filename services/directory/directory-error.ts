import { CodedError } from '@/utils/coded-error';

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

export class DirectoryError extends CodedError<DirectoryErrorCode> {
  override readonly name = 'DirectoryError';
}
