import { useCallback } from 'react';

import { useDirectoryRevision } from '@/hooks/use-directory-state';
import { useQuery, type Query } from '@/hooks/use-query';
import { useServices } from '@/hooks/use-services';
import type { BusinessTypeCount } from '@/types/directory.types';

/** The most frequent first. */
export function useBusinessTypes(communityIds: string[] | undefined): Query<BusinessTypeCount[]> {
  const { listings } = useServices();
  const load = useCallback(
    () => listings.listBusinessTypes(communityIds),
    [listings, communityIds],
  );
  return useQuery('list business types', load, useDirectoryRevision());
}
