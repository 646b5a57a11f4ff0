import { selectCommunities } from '@/database/directory/community.queries';
import { selectSubscriptions } from '@/database/directory/subscription.queries';
import type { Community, Subscription } from '@/types/directory.types';
import type { SqliteConnection } from '@/types/sqlite.types';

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

export const INITIAL_DIRECTORY_STATE: DirectoryState = {
  isLoaded: false,
  communities: [],
  subscriptions: {},
  revision: 0,
  wasReset: false,
};

export function getSubscription(state: DirectoryState, communityId: string): Subscription {
  return {
    communityId,
    status: 'none',
    installedVersion: null,
    installedSha256: null,
    installedListingCount: 0,
    lastCheckedAt: null,
    failureReason: null,
    ...state.subscriptions[communityId],
  };
}

/** No download runs before the state is read, so a stored `downloading` is a killed process's. */
function failInterruptedDownload(subscription: Subscription): Subscription {
  return subscription.status === 'downloading'
    ? { ...subscription, status: 'failed', failureReason: 'interrupted' }
    : subscription;
}

export async function readStoredState(
  connection: SqliteConnection,
): Promise<Pick<DirectoryState, 'communities' | 'subscriptions'>> {
  const subscriptions = (await selectSubscriptions(connection)).map(failInterruptedDownload);
  return {
    communities: await selectCommunities(connection),
    subscriptions: Object.fromEntries(subscriptions.map((entry) => [entry.communityId, entry])),
  };
}
