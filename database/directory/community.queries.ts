import type { Community } from '@/types/directory.types';
import type { SqliteConnection } from '@/types/sqlite.types';

import { parseStoredJson } from './stored-json';

export async function selectCommunities(connection: SqliteConnection): Promise<Community[]> {
  const rows = await connection.selectRows<{ json: string }>(
    'SELECT community_json AS json FROM community ORDER BY catalog_index NULLS LAST, id',
  );
  return rows.map((row) => parseStoredJson<Community>(row.json));
}

/** Deletes the communities that are neither in the catalog nor installed. */
export async function deleteUnusedCommunities(connection: SqliteConnection): Promise<void> {
  await connection.runStatement(
    `DELETE FROM community WHERE catalog_index IS NULL
      AND id NOT IN (SELECT community_id FROM subscription WHERE installed_version IS NOT NULL)`,
  );
}

export async function replaceCatalog(
  connection: SqliteConnection,
  communities: readonly Community[],
): Promise<void> {
  await connection.runStatement('UPDATE community SET catalog_index = NULL');
  await connection.runStatement(
    `REPLACE INTO community SELECT value ->> 'id', key, value FROM json_each(?)`,
    [JSON.stringify(communities)],
  );
  await deleteUnusedCommunities(connection);
}

/** Does nothing if the community is already stored. */
export async function insertCommunity(
  connection: SqliteConnection,
  community: Community,
): Promise<void> {
  await connection.runStatement('INSERT OR IGNORE INTO community VALUES (?, NULL, ?)', [
    community.id,
    JSON.stringify(community),
  ]);
}
