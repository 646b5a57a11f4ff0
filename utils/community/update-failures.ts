import type { UpdateFailure } from '@/types/updates.types';

const IS_TRANSIENT: Record<UpdateFailure, boolean> = {
  offline: true,
  unreachable: true,
  connectionDropped: true,
  timeout: true,
  blocked: true,
  serverError: true,
  interrupted: true,
  invalidResponse: false,
  checksumMismatch: false,
  invalidFile: false,
  unsupportedFormat: false,
  tooLarge: false,
  unpublished: false,
  diskFull: false,
  storageError: false,
};

/** A failure that is not transient would cost a whole download on each automatic retry. */
export function isTransientFailure(failure: UpdateFailure): boolean {
  return IS_TRANSIENT[failure];
}

export function isUpdateFailure(value: string | null): value is UpdateFailure {
  return value !== null && value in IS_TRANSIENT;
}
