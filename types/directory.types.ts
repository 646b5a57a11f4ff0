import type { components } from './api.generated';

type Schemas = components['schemas'];

export type Community = Schemas['Community'];
export type DirectoryHeader = Schemas['DirectoryHeader'];
export type ListingKind = Schemas['ListingKind'];
export type ListingPhone = Schemas['ListingPhone'];
export type PhoneLabel = Schemas['PhoneLabel'];

/** One line of a directory file. */
export type PublishedListing = Schemas['Listing'];

export interface Listing extends PublishedListing {
  communityId: string;
}

export type SubscriptionStatus = 'none' | 'downloading' | 'installed' | 'failed';

export interface Subscription {
  communityId: string;
  /** The state of the last download. The installed version stays searchable in every state. */
  status: SubscriptionStatus;
  /** Null unless the community has listings on the device. */
  installedVersion: number | null;
  installedSha256: string | null;
  installedListingCount: number;
  /** ISO 8601. */
  lastCheckedAt: string | null;
  /** Why the last download failed. */
  failureReason: string | null;
}

export type SubscriptionChanges = Partial<
  Pick<Subscription, 'status' | 'lastCheckedAt' | 'failureReason'>
>;

export interface SearchRequest {
  /** May be blank if `businessType` is set. */
  text: string;
  kind: ListingKind;
  businessType?: string;
  /** Defaults to every installed community. */
  communityIds?: readonly string[];
}

export interface SearchResult {
  listings: Listing[];
  /** True if more listings match than the result limit allows. */
  isLimitReached: boolean;
}

export interface SimilarSearchResult extends SearchResult {
  /** The normalized words, or parts of words, that stood in for the query. */
  matchedWords: string[];
}

export interface DialPadRequest {
  /** Characters other than digits are ignored in numbers, and turn name matching off. */
  digits: string;
  /** Defaults to every installed community. */
  communityIds?: readonly string[];
}

export interface ListingMatch {
  listing: Listing;
  phone: ListingPhone;
}

/** `phone` is the one that contains the digits, or the primary one for a name match. */
export interface DialPadListingMatch extends ListingMatch {
  matchedBy: 'number' | 'name';
}

export interface BusinessTypeCount {
  businessType: string;
  listingCount: number;
}
