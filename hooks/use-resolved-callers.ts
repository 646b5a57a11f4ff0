import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { CallerQuery, ResolvedCaller } from '@/types/caller-id.types';

import { useServices } from './use-services';

function getQueryKey({ number, region }: CallerQuery): string {
  return `${region}:${number}`;
}

/**
 * Returns the caller of each of `queries`, which must be memoized: null if it is unknown, and
 * undefined until its first lookup ends. Looks again when the contacts or the directory change.
 */
export function useResolvedCallers(
  queries: readonly CallerQuery[],
): (ResolvedCaller | null | undefined)[] {
  const { callerId } = useServices();
  const revision = useStore(callerId.store, (state) => state.revision);
  const [callersByKey, setCallersByKey] = useState<Map<string, ResolvedCaller | null>>();

  useEffect(() => {
    let isCurrent = true;
    void callerId.resolveNumbers(queries).then((callers) => {
      if (!isCurrent) return;
      setCallersByKey(
        new Map(queries.map((query, index) => [getQueryKey(query), callers[index] ?? null])),
      );
    });
    return () => {
      isCurrent = false;
    };
  }, [callerId, queries, revision]);

  return useMemo(
    () => queries.map((query) => callersByKey?.get(getQueryKey(query))),
    [callersByKey, queries],
  );
}
