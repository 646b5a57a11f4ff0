import { useMemo, useState } from 'react';

import type { CommunityScope } from '@/types/search.types';

import { useDirectoryState, useInstalledCommunityIds } from './use-directory-state';
import { usePreference } from './use-preference';

export interface CommunityFilterState {
  scope: CommunityScope;
  setScope(scope: CommunityScope): void;
  /** The communities to search. Undefined means every installed one. */
  communityIds: string[] | undefined;
  /** The communities that can be searched alone: the selected ones, then other installed ones. */
  availableIds: string[];
  /** True if none of the communities to search is installed. */
  isDownloadNeeded: boolean;
}

function getCommunityIds(scope: CommunityScope, selectedIds: string[]): string[] | undefined {
  if (scope === 'all') return undefined;
  return scope === 'selected' ? selectedIds : [scope.communityId];
}

/** Returns to `defaultScope` if the chosen community is removed. */
export function useCommunityFilter(defaultScope: 'selected' | 'all'): CommunityFilterState {
  const selectedIds = usePreference('communities');
  const installedIds = useInstalledCommunityIds();
  const isLoaded = useDirectoryState((state) => state.isLoaded);
  const [chosenScope, setScope] = useState<CommunityScope>(defaultScope);

  return useMemo(() => {
    const availableIds = [...new Set([...selectedIds, ...installedIds])];
    const isRemoved =
      typeof chosenScope === 'object' && !availableIds.includes(chosenScope.communityId);
    const scope = isRemoved ? defaultScope : chosenScope;
    const communityIds = getCommunityIds(scope, selectedIds);
    const isDownloadNeeded =
      isLoaded && !installedIds.some((id) => communityIds?.includes(id) ?? true);
    return { scope, setScope, availableIds, communityIds, isDownloadNeeded };
  }, [chosenScope, defaultScope, installedIds, isLoaded, selectedIds]);
}
