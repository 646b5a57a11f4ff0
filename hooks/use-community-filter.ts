import { useMemo, useState } from 'react';

import type { CommunityScope } from '@/types/search.types';

import { useInstalledCommunityIds } from './use-directory-state';
import { usePreference } from './use-preference';

export interface CommunityFilterState {
  scope: CommunityScope;
  setScope(scope: CommunityScope): void;
  /** The communities to search. Undefined means every installed one. */
  communityIds: string[] | undefined;
  /** The communities that can be searched alone: the selected ones, then other installed ones. */
  availableIds: string[];
}

/** Returns to `defaultScope` if the chosen community is removed. */
export function useCommunityFilter(defaultScope: 'selected' | 'all'): CommunityFilterState {
  const selectedIds = usePreference('communities');
  const installedIds = useInstalledCommunityIds();
  const [chosenScope, setScope] = useState<CommunityScope>(defaultScope);

  return useMemo(() => {
    const availableIds = [...new Set([...selectedIds, ...installedIds])];
    const isRemoved =
      typeof chosenScope === 'object' && !availableIds.includes(chosenScope.communityId);
    const scope = isRemoved ? defaultScope : chosenScope;
    if (scope === 'all') return { scope, setScope, availableIds, communityIds: undefined };
    const communityIds = scope === 'selected' ? selectedIds : [scope.communityId];
    return { scope, setScope, availableIds, communityIds };
  }, [chosenScope, defaultScope, installedIds, selectedIds]);
}
