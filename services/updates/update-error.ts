import type { ConnectivityService } from '@/services/connectivity.service';
import { DirectoryError, type DirectoryErrorCode } from '@/services/directory/directory-error';
import type { UpdateFailure } from '@/types/updates.types';
import { BackendError } from '@/utils/backend-error';
import { CodedError } from '@/utils/coded-error';
import { isDiskFullError } from '@/utils/storage-errors';

export class UpdateError extends CodedError<UpdateFailure> {
  override readonly name = 'UpdateError';
}

const INSTALL_FAILURES: Partial<Record<DirectoryErrorCode, UpdateFailure>> = {
  malformedFile: 'invalidFile',
  truncatedFile: 'invalidFile',
  wrongCommunity: 'invalidFile',
  unsupportedFormat: 'unsupportedFormat',
  limitExceeded: 'tooLarge',
  diskFull: 'diskFull',
};

/** Maps an error from any step of an update to the failure that the user is told about. */
export async function classifyUpdateError(
  error: unknown,
  connectivity: ConnectivityService,
): Promise<UpdateFailure> {
  if (error instanceof UpdateError) return error.code;
  if (error instanceof BackendError) return connectivity.classifyFailure(error);
  if (error instanceof DirectoryError) return INSTALL_FAILURES[error.code] ?? 'storageError';
  return isDiskFullError(error) ? 'diskFull' : 'storageError';
}
