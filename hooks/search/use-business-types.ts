import { useCallback } from 'react';

import { useDirectoryRevision } from '@/hooks/use-directory-state';
import { useQuery } from '@/hooks/use-query';
import { useServices } from '@/hooks/use-services';
import type { BusinessTypeCount } from '@/types/directory.types';

const NO_TYPES: BusinessTypeCount[] = [];

/** The most frequent first. Empty while they load and if they cannot. */
export function useBusinessTypes(communityIds: string[] | undefined): BusinessTypeCount[] {
  const { listings } = useServices();
  const load = useCallback(
    () => listings.listBusinessTypes(communityIds),
    [listings, communityIds],
  );
  return useQuery('list business types', load, useDirectoryRevision()).data ?? NO_TYPES;
}
