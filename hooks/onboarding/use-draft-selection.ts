import { useState } from 'react';

import { usePreference } from '@/hooks/use-preference';
import type { CommunityEntry, CommunitySelection } from '@/types/updates.types';

export interface DraftSelection {
  selection: CommunitySelection;
  setSelected(communityId: string, isSelected: boolean): void;
  setSearchAll(searchAllCommunities: boolean): void;
}

/** If the preferences were lost, the installed communities start checked, so they are kept. */
function listInitialIds(entries: readonly CommunityEntry[]): string[] {
  const hasSelection = entries.some(({ isSelected }) => isSelected);
  return entries
    .filter(({ isSelected, hasListings }) => (hasSelection ? isSelected : hasListings))
    .map(({ community }) => community.id);
}

/** The picker's choices, which take effect only when the user confirms them. */
export function useDraftSelection(entries: readonly CommunityEntry[]): DraftSelection {
  const [searchAllCommunities, setSearchAll] = useState(usePreference('searchAllCommunities'));
  const [editedIds, setEditedIds] = useState<string[] | null>(null);
  const communities = editedIds ?? listInitialIds(entries);

  function setSelected(communityId: string, isSelected: boolean): void {
    const otherIds = communities.filter((id) => id !== communityId);
    setEditedIds(isSelected ? [...otherIds, communityId] : otherIds);
  }

  return { selection: { communities, searchAllCommunities }, setSelected, setSearchAll };
}
