import { useCallback } from 'react';

import { getCommunityName } from '@/utils/listing/listing-text';

import { useDirectoryState } from './use-directory-state';
import { useLanguage } from './use-language';

/** The returned function gives the name in the app's language, or the id of an unknown community. */
export function useCommunityName(): (communityId: string) => string {
  const language = useLanguage();
  const communities = useDirectoryState((state) => state.communities);
  return useCallback(
    (communityId) => {
      const community = communities.find(({ id }) => id === communityId);
      return community ? getCommunityName(community, language) : communityId;
    },
    [communities, language],
  );
}
