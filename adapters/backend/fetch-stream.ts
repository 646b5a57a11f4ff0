import type { DownloadOptions } from '@/types/backend.types';
import { BackendError } from '@/utils/backend-error';

import { checkResponse } from './check-response';

async function readBody(response: Response, onChunk: DownloadOptions['onChunk']): Promise<void> {
  if (!response.body) throw new BackendError('invalidResponse', 'the response has no body');
  const reader = response.body.getReader();
  for (;;) {
    const result = await reader.read().catch((cause: unknown) => {
      throw new BackendError('connectionDropped', 'reading the response body failed', { cause });
    });
    if (result.done) return;
    await onChunk(result.value);
  }
}

/** Uses `fetch`, which streams and decompresses; on a phone, axios buffers the whole body. */
export async function fetchStream(
  url: string,
  { signal, onChunk }: DownloadOptions,
): Promise<void> {
  const request = new AbortController();
  try {
    const response = await fetch(url, {
      credentials: 'omit',
      signal: AbortSignal.any([signal, request.signal]),
    }).catch((cause: unknown) => {
      throw new BackendError('unreachable', `GET ${url} failed`, { cause });
    });
    checkResponse(response.status, response.headers.get('content-type') ?? '');
    await readBody(response, onChunk);
  } catch (error) {
    // Otherwise the rest of the body is still transferred.
    request.abort();
    throw error;
  }
}
