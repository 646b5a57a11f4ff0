import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DirectoryState } from '@/services/directory/directory.service';

import { useServices } from './use-services';

/** `selector` may return a new array or object: results are compared shallowly. */
export function useDirectoryState<Value>(selector: (state: DirectoryState) => Value): Value {
  return useStore(useServices().directory.store, useShallow(selector));
}

/** The communities that have listings on the device, in the catalog's order. */
export function useInstalledCommunityIds(): string[] {
  return useDirectoryState(({ communities, subscriptions }) =>
    communities.map(({ id }) => id).filter((id) => subscriptions[id]?.installedSha256),
  );
}

export function useDirectoryRevision(): number {
  return useDirectoryState((state) => state.revision);
}
