import type { BackendFailure } from '@/types/backend.types';

import { CodedError } from './coded-error';

export class BackendError extends CodedError<BackendFailure> {
  override readonly name = 'BackendError';
}
