import { useStore } from 'zustand';

import type { BlockedNumbersState } from '@/services/calls/blocked-numbers.service';

import { useServices } from './use-services';

export function useBlockedNumbers(): BlockedNumbersState & { reloadEntries(): void } {
  const { store, reloadEntries } = useServices().blockedNumbers;
  return { ...useStore(store), reloadEntries };
}
