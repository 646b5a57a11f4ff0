import { useStore } from 'zustand';

import { useLanguage } from '@/hooks/use-language';
import { usePreference } from '@/hooks/use-preference';
import { useServices } from '@/hooks/use-services';
import type { CommunityEntry } from '@/types/updates.types';
import { describeUnknownCommunity } from '@/utils/community/community-entries';
import { getCommunityStatus } from '@/utils/community/community-status';
import { getCommunityName } from '@/utils/listing/listing-text';

interface CommunityEntries {
  /** The selected communities in their order, then the others. */
  entries: CommunityEntry[];
  /** While false, the statuses are not yet known. */
  isLoaded: boolean;
  /** Whether a list of communities is saved on the phone. */
  hasCatalog: boolean;
}

/** Renders again on each step of a download, so call it in the component that shows progress. */
export function useCommunityEntries(): CommunityEntries {
  const services = useServices();
  const directory = useStore(services.directory.store);
  const updates = useStore(services.updates.store);
  const selectedIds = usePreference('communities');
  const language = useLanguage();

  const catalog = new Map(directory.communities.map((community) => [community.id, community]));
  const entries = [...new Set([...selectedIds, ...catalog.keys()])].map((id) => {
    const community = catalog.get(id) ?? describeUnknownCommunity(id);
    return {
      community,
      name: getCommunityName(community, language),
      status: getCommunityStatus(id, directory, updates),
      isSelected: selectedIds.includes(id),
      hasListings: Boolean(directory.subscriptions[id]?.installedSha256),
    };
  });
  return { entries, hasCatalog: catalog.size > 0, isLoaded: directory.isLoaded };
}
