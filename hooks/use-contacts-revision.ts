import { useStore } from 'zustand';

import { useServices } from './use-services';

/** Changes whenever a lookup in the `contacts` service may give another result. */
export function useContactsRevision(): number {
  return useStore(useServices().contacts.store, (state) => state.revision);
}
