import { selectValue } from '@/database/select-value';
import type { Subscription } from '@/types/directory.types';
import type { SqliteConnection } from '@/types/sqlite.types';

export interface InstalledCommunity {
  communityId: string;
  communityIndex: number;
}

export function selectSubscriptions(connection: SqliteConnection): Promise<Subscription[]> {
  return connection.selectRows(
    `SELECT community_id AS communityId, status, installed_version AS installedVersion,
      installed_sha256 AS installedSha256, installed_listing_count AS installedListingCount,
      last_checked_at AS lastCheckedAt, failure_reason AS failureReason
    FROM subscription`,
  );
}

/** Returns those of `communityIds` that are installed, or all that are if it is undefined. */
export async function selectInstalledCommunities(
  connection: SqliteConnection,
  communityIds: readonly string[] | undefined,
): Promise<InstalledCommunity[]> {
  const communities = await connection.selectRows<InstalledCommunity>(
    `SELECT community_id AS communityId, community_index AS communityIndex
    FROM subscription WHERE installed_version IS NOT NULL ORDER BY community_id`,
  );
  return communities.filter(({ communityId }) => communityIds?.includes(communityId) ?? true);
}

export async function selectCommunityIndexes(
  connection: SqliteConnection,
  communityIds: readonly string[] | undefined,
): Promise<number[]> {
  const communities = await selectInstalledCommunities(connection, communityIds);
  return communities.map((community) => community.communityIndex);
}

/** Resolves the community's index, which stays the same until the subscription is deleted. */
export function saveSubscription(
  connection: SqliteConnection,
  subscription: Subscription,
): Promise<number> {
  return selectValue(
    connection,
    `REPLACE INTO subscription VALUES (
      (SELECT community_index FROM subscription WHERE community_id = ?1), ?1, ?2, ?3, ?4, ?5, ?6, ?7
    ) RETURNING community_index AS value`,
    [
      subscription.communityId,
      subscription.status,
      subscription.installedVersion,
      subscription.installedSha256,
      subscription.installedListingCount,
      subscription.lastCheckedAt,
      subscription.failureReason,
    ],
  );
}

export async function deleteSubscription(
  connection: SqliteConnection,
  communityId: string,
): Promise<void> {
  await connection.runStatement('DELETE FROM subscription WHERE community_id = ?', [communityId]);
}
