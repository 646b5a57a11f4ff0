import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useDeviceRegions } from '@/hooks/use-device-regions';
import { useServices } from '@/hooks/use-services';
import type { DialPadResult } from '@/types/dial-pad.types';
import { getSearchNumber } from '@/utils/phone/search-number';

import { useDialPadState } from './use-dial-pad-state';

const EMPTY_RESULT: DialPadResult = {
  searchNumber: '',
  matches: [],
  listingMatches: [],
  directoryStatus: 'pending',
};

/**
 * The matches of the typed number. Until the directory answers, they are those that are known
 * without it, so that the rows change in the same frame as the number.
 */
export function useDialPadResult(communityIds: readonly string[] | undefined): DialPadResult {
  const { callerId, callLog, dialPadSearch } = useServices();
  const [homeRegion = null] = useDeviceRegions();
  const searchNumber = getSearchNumber(useDialPadState('dialString'), homeRegion) ?? '';
  const nameRevision = useStore(callerId.store, (state) => state.revision);
  const callLogState = useStore(callLog.store);
  const [lastResult, setLastResult] = useState<DialPadResult | null>(null);
  // No search runs for an empty field, so a result that was kept would become outdated.
  if (searchNumber === '' && lastResult) setLastResult(null);

  useEffect(() => {
    if (searchNumber === '') return;
    let isCurrent = true;
    void dialPadSearch.findMatches(searchNumber, communityIds).then((result) => {
      if (isCurrent) setLastResult(result);
    });
    return () => {
      isCurrent = false;
    };
  }, [callLogState, communityIds, dialPadSearch, nameRevision, searchNumber]);

  return useMemo(() => {
    if (searchNumber === '') return EMPTY_RESULT;
    if (searchNumber === lastResult?.searchNumber) return lastResult;
    return dialPadSearch.findKnownMatches(searchNumber, lastResult);
  }, [dialPadSearch, lastResult, searchNumber]);
}
