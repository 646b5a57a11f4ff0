import type { Listing } from '@/types/directory.types';
import type { CallRequest } from '@/types/phone.types';
import { toCallerIdentity } from '@/utils/listing/caller-identity';
import { getListingDialString } from '@/utils/phone/listing-phone';
import { getSavedDialString } from '@/utils/phone/saved-number';

import type { DirectoryService } from './directory/directory.service';
import type { PreferencesService } from './preferences.service';
import type { RegionsService } from './regions.service';

export interface CallRequestsService {
  /** `number` is as it was saved, logged or listed; `listing` is the one it was chosen from. No I/O. */
  createRequest(number: string, listing?: Listing): CallRequest;
}

interface CallRequestsServiceOptions {
  directory: Pick<DirectoryService, 'store'>;
  preferences: Pick<PreferencesService, 'store'>;
  regions: Pick<RegionsService, 'store'>;
}

export function createCallRequestsService({
  directory,
  preferences,
  regions,
}: CallRequestsServiceOptions): CallRequestsService {
  function createRequest(number: string, listing?: Listing): CallRequest {
    const { deviceRegions } = regions.store.getState();
    const dialString = getSavedDialString(number, deviceRegions);
    const phone = listing?.phones.find((candidate) => getListingDialString(candidate) === number);
    if (!listing || !phone) return { dialString, callee: null };

    const community = directory.store
      .getState()
      .communities.find(({ id }) => id === listing.communityId);
    // In another country the same short code reaches someone else.
    if (phone.shortCode && community?.countryCode !== deviceRegions[0]) {
      return { dialString, callee: null };
    }
    const { language } = preferences.store.getState();
    return { dialString, callee: toCallerIdentity({ listing, phone }, community, language) };
  }

  return { createRequest };
}
