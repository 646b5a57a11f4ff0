import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/use-services';
import type { DialPadResult } from '@/types/dial-pad.types';

/** How long the previous rows may stay while the directory is being searched. */
const DIRECTORY_TIMEOUT_MS = 150;

/**
 * Returns null until the first search ends. The response to an earlier `searchNumber` is
 * discarded, and a slow directory does not hold back the contacts and the call history.
 */
export function useDialPadResult(
  searchNumber: string,
  communityIds: readonly string[] | undefined,
): DialPadResult | null {
  const { callerId, callLog, dialPadSearch } = useServices();
  const nameRevision = useStore(callerId.store, (state) => state.revision);
  const callLogState = useStore(callLog.store);
  const [result, setResult] = useState<DialPadResult | null>(null);

  useEffect(() => {
    let isCurrent = true;
    const timer = setTimeout(
      () => setResult(dialPadSearch.findDeviceMatches(searchNumber)),
      DIRECTORY_TIMEOUT_MS,
    );
    void dialPadSearch.findMatches(searchNumber, communityIds).then((newResult) => {
      clearTimeout(timer);
      if (isCurrent) setResult(newResult);
    });
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [callLogState, communityIds, dialPadSearch, nameRevision, searchNumber]);

  return result;
}
