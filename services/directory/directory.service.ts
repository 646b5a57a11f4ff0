import type { StoreApi } from 'zustand/vanilla';

import type { Community, Subscription, SubscriptionChanges } from '@/types/directory.types';

export interface DirectoryState {
  isLoaded: boolean;
  /** The last saved catalog, then any installed community that it no longer lists. */
  communities: Community[];
  /** By community id. A community that was never downloaded, or was removed, has no entry. */
  subscriptions: Partial<Record<string, Subscription>>;
  /** Changes whenever the listings do. */
  revision: number;
  /** True from the replacement of a corrupt database until the next install. */
  wasReset: boolean;
}

export interface InstallOptions {
  signal?: AbortSignal;
  /** Receives the share of the listings read so far, from 0 to 1. */
  onProgress?(fraction: number): void;
}

export interface DirectoryService {
  store: StoreApi<DirectoryState>;
  /** Fills `store`. Does nothing once it has succeeded. */
  loadDirectory(): Promise<void>;
  saveCommunities(communities: readonly Community[]): Promise<void>;
  updateSubscription(communityId: string, changes: SubscriptionChanges): Promise<void>;
  /**
   * Replaces the community's listings with those of the file, whose checksum the caller has
   * verified, and marks it installed. On a DirectoryError the installed version stays.
   */
  installCommunity(community: Community, fileUri: string, options?: InstallOptions): Promise<void>;
  /** Deletes the listings and the subscription, and returns their space to the system. */
  removeCommunity(communityId: string): Promise<void>;
}
