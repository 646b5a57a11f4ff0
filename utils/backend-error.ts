import type { BackendFailure } from '@/types/backend.types';

export class BackendError extends Error {
  override readonly name = 'BackendError';
  readonly code: BackendFailure;

  constructor(code: BackendFailure, message: string, options?: ErrorOptions) {
    super(message, options);
    this.code = code;
  }
}
