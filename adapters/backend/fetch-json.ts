import { AxiosError, isAxiosError, type AxiosInstance } from 'axios';
import type { Schema } from 'yup';

import { BackendError } from '@/utils/backend-error';

import { checkResponse } from './check-response';

/** Rejects with a BackendError unless the response to `path` matches `schema`. */
export async function fetchJson<Body>(
  client: AxiosInstance,
  path: string,
  schema: Schema<Body>,
): Promise<Body> {
  const response = await client
    .get<unknown>(path, { validateStatus: null, transitional: { clarifyTimeoutError: true } })
    .catch((cause: unknown) => {
      const isTimeout = isAxiosError(cause) && cause.code === AxiosError.ETIMEDOUT;
      throw new BackendError(isTimeout ? 'timeout' : 'unreachable', `GET ${path} failed`, {
        cause,
      });
    });
  checkResponse(response.status, String(response.headers['content-type'] ?? ''));
  try {
    return schema.validateSync(response.data, { strict: true });
  } catch (cause) {
    throw new BackendError('invalidResponse', `GET ${path} returned an invalid body`, { cause });
  }
}
