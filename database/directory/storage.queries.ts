import { BUSY_TIMEOUT_MS } from '@/database/open-database';
import { selectValue } from '@/database/select-value';
import type { SqliteConnection } from '@/types/sqlite.types';

/**
 * Returns free pages and the write-ahead log to the file system. Must run outside a transaction.
 * It does not wait for a read in progress: a later write then truncates the log.
 * The first checkpoint makes room for the pages that the vacuum moves.
 */
export async function releaseFreeSpace(connection: SqliteConnection): Promise<void> {
  await connection.executeScript(`
    PRAGMA busy_timeout = 0;
    PRAGMA wal_checkpoint(TRUNCATE);
    PRAGMA incremental_vacuum;
    PRAGMA wal_checkpoint(TRUNCATE);
    PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
}

export async function saveSnapshotSize(
  connection: SqliteConnection,
  sizeBytes: number,
): Promise<void> {
  await connection.runStatement('UPDATE caller_id_snapshot SET size_bytes = ?', [sizeBytes]);
}

export function selectStorageBytes(connection: SqliteConnection): Promise<number> {
  return selectValue(
    connection,
    `SELECT page_count * page_size + size_bytes AS value
    FROM pragma_page_count, pragma_page_size, caller_id_snapshot`,
  );
}
