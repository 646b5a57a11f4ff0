import { useCallback, useEffect, useMemo, useState } from 'react';

import { reportError } from '@/utils/report-error';

export interface Query<Data> {
  /** The last result, which stays while the next one loads. Null at first and after a failure. */
  data: Data | null;
  isLoading: boolean;
  hasFailed: boolean;
  retry(): void;
}

interface QueryResponse<Data> {
  request: object;
  data: Data | null;
  hasFailed: boolean;
}

/**
 * Runs the memoized `load` whenever it or `revision` changes, and discards the results of earlier
 * runs. A null `load` clears the result. A failure is logged as `operation`.
 */
export function useQuery<Data>(
  operation: string,
  load: (() => Promise<Data>) | null,
  revision?: unknown,
): Query<Data> {
  const [retryCount, setRetryCount] = useState(0);
  const [response, setResponse] = useState<QueryResponse<Data> | null>(null);
  const request = useMemo(() => ({ load, revision, retryCount }), [load, revision, retryCount]);
  const retry = useCallback(() => setRetryCount((count) => count + 1), []);

  if (!load && response) setResponse(null);

  useEffect(() => {
    let isCurrent = true;
    request.load?.().then(
      (data) => {
        if (isCurrent) setResponse({ request, data, hasFailed: false });
      },
      (error: unknown) => {
        reportError(operation, error);
        if (isCurrent) setResponse({ request, data: null, hasFailed: true });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [operation, request]);

  const isSettled = response?.request === request;
  return {
    data: response?.data ?? null,
    isLoading: load !== null && !isSettled,
    hasFailed: isSettled && response.hasFailed,
    retry,
  };
}
