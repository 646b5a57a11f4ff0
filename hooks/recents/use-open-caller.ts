import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { ResolvedCaller } from '@/types/caller-id.types';

/** Returns a function that opens the detail screen of a contact or a listing. */
export function useOpenCaller(): (caller: ResolvedCaller) => void {
  const navigation = useNavigation();
  return useCallback(
    (caller) =>
      navigation.navigate(
        'ListingDetail',
        caller.source === 'contact'
          ? { contactId: caller.contact.id }
          : { listingId: caller.listing.id },
      ),
    [navigation],
  );
}
