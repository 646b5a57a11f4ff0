import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

import { MAX_QUERY_LENGTH } from '@/config/directory-limits';
import { useCommunityFilter, type CommunityFilterState } from '@/hooks/use-community-filter';
import { useDeviceRegions } from '@/hooks/use-device-regions';
import type { ListingKind, SearchRequest } from '@/types/directory.types';
import type { SearchSuggestion } from '@/types/search.types';
import { replaceExitCode } from '@/utils/phone/search-number';

const DEBOUNCE_MS = 100;

export interface SearchFilters {
  kind: ListingKind;
  businessType: string | undefined;
  community: CommunityFilterState;
  /** Null while there is nothing to search for. */
  request: SearchRequest | null;
  /** Clears the business type. */
  selectKind(kind: ListingKind): void;
  /** Switches to businesses. Undefined means all types. */
  selectBusinessType(businessType: string | undefined): void;
  applySuggestion(suggestion: SearchSuggestion): void;
}

/** The first key after a pause, and an emptied field, take effect at once. */
function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  const [scheduleUpdate] = useState(() =>
    debounce(setDebouncedText, DEBOUNCE_MS, { leading: true }),
  );

  useEffect(() => {
    scheduleUpdate(text);
    if (text !== '') return;
    scheduleUpdate.flush();
    scheduleUpdate.cancel();
  }, [scheduleUpdate, text]);
  useEffect(() => () => scheduleUpdate.cancel(), [scheduleUpdate]);

  return debouncedText;
}

export function useSearchFilters(typedText: string): SearchFilters {
  const [homeRegion = null] = useDeviceRegions();
  const text = useDebouncedText(
    replaceExitCode(typedText.trim().slice(0, MAX_QUERY_LENGTH), homeRegion),
  );
  const [{ kind, businessType }, setCategory] = useState<
    Pick<SearchRequest, 'kind' | 'businessType'>
  >({ kind: 'residential' });
  const community = useCommunityFilter('selected');
  const { communityIds } = community;

  const request = useMemo(
    () => (text || businessType ? { text, kind, businessType, communityIds } : null),
    [text, kind, businessType, communityIds],
  );

  return useMemo(
    () => ({
      kind,
      businessType,
      community,
      request,
      selectKind: (newKind) => setCategory({ kind: newKind }),
      selectBusinessType: (newType) => setCategory({ kind: 'business', businessType: newType }),
      applySuggestion({ type }) {
        if (type === 'allCommunities') community.setScope('all');
        else setCategory({ kind: type === 'allTypes' ? 'business' : type });
      },
    }),
    [kind, businessType, community, request],
  );
}
