import type { Community, Subscription } from '@/types/directory.types';
import type {
  CommunitySelection,
  CommunityStatus,
  UpdatesState,
  UpdateSummary,
} from '@/types/updates.types';

import { isUpdateFailure } from './update-failures';

interface DirectoryRecords {
  communities: Community[];
  subscriptions: Partial<Record<string, Subscription>>;
}

export function listInstalledIds({ subscriptions }: DirectoryRecords): string[] {
  return Object.keys(subscriptions).filter((id) => subscriptions[id]?.installedSha256);
}

/**
 * The communities that updates keep current, the selected ones first. An installed community
 * stays among them even if corrupt preferences lost its selection.
 */
export function listTrackedIds(
  selection: CommunitySelection,
  directory: DirectoryRecords,
): string[] {
  const catalogIds = selection.searchAllCommunities
    ? directory.communities.map(({ id }) => id)
    : [];
  return [...new Set([...selection.communities, ...listInstalledIds(directory), ...catalogIds])];
}

/** Compares checksums, because a restored server can reuse a version number. */
export function isCurrent(communityId: string, directory: DirectoryRecords): boolean {
  const published = directory.communities.find(({ id }) => id === communityId);
  if (!published) return false;
  return published.sha256 === directory.subscriptions[communityId]?.installedSha256;
}

export function getCommunityStatus(
  communityId: string,
  directory: DirectoryRecords,
  updates: UpdatesState,
): CommunityStatus {
  const download = updates.downloads.find((entry) => entry.communityId === communityId);
  if (download) return download.state;
  if (isCurrent(communityId, directory)) return { phase: 'installed' };

  const subscription = directory.subscriptions[communityId];
  const savedFailure = subscription?.status === 'failed' ? subscription.failureReason : null;
  const failure = updates.downloadFailures[communityId] ?? savedFailure;
  if (isUpdateFailure(failure)) return { phase: 'failed', failure };
  return { phase: subscription?.installedSha256 ? 'updateAvailable' : 'downloadNeeded' };
}

export function getUpdateSummary(
  selection: CommunitySelection,
  directory: DirectoryRecords,
  updates: UpdatesState,
): UpdateSummary {
  if (updates.downloads.some(({ state }) => state.phase !== 'waitingForWifi')) {
    return { phase: 'downloading' };
  }
  if (updates.runningCheckCount > 0) return { phase: 'checking' };
  if (updates.isCheckSkipped || updates.downloads.length > 0) return { phase: 'skipped' };

  const statuses = listTrackedIds(selection, directory).map((id) =>
    getCommunityStatus(id, directory, updates),
  );
  const downloadFailure = statuses.find((status) => status.phase === 'failed')?.failure;
  const failure = updates.checkFailure ?? downloadFailure ?? updates.snapshotFailure;
  if (failure) return { phase: 'failed', failure };
  return { phase: statuses.every(({ phase }) => phase === 'installed') ? 'current' : 'pending' };
}
