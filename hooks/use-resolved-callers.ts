import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import type { CallerQuery, ResolvedCaller } from '@/types/caller-id.types';

import { useQuery } from './use-query';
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
  const resolveCallers = useCallback(async () => {
    const callers = await callerId.resolveNumbers(queries);
    return new Map(queries.map((query, index) => [getQueryKey(query), callers[index]]));
  }, [callerId, queries]);
  const callersByKey = useQuery('resolve callers', resolveCallers, revision).data;

  return useMemo(
    () => queries.map((query) => callersByKey?.get(getQueryKey(query))),
    [callersByKey, queries],
  );
}
