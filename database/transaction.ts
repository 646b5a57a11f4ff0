import type { SqliteConnection } from '@/types/sqlite.types';

export type DatabaseTask<Result> = (connection: SqliteConnection) => Promise<Result>;

/** Commits if `task` resolves and rolls back if it rejects. Requires sole use of `connection`. */
export async function runTransaction<Result>(
  connection: SqliteConnection,
  task: DatabaseTask<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN');
  try {
    const result = await task(connection);
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after some errors, such as a full disk.
    if (await connection.isInTransaction()) await connection.executeScript('ROLLBACK');
    throw error;
  }
}
