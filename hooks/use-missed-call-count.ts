import { useStore } from 'zustand';

import { useServices } from './use-services';

/** The missed calls that the user has not yet seen in Recents. */
export function useMissedCallCount(): number {
  return useStore(useServices().callLog.store, (state) => state.newMissedCount);
}
