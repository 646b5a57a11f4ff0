import type { SqliteConnection } from '@/types/sqlite.types';

import { runTransaction } from './transaction';

export class UnknownSchemaError extends Error {
  override readonly name = 'UnknownSchemaError';
}

/**
 * Applies each SQL script of `migrations` that the database lacks, in its own transaction.
 * Throws UnknownSchemaError if a newer version of the app wrote the database.
 */
export async function applyMigrations(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<void> {
  const [row] = await connection.selectRows<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;
  if (appliedCount > migrations.length) {
    throw new UnknownSchemaError(
      `expected user_version of at most ${migrations.length}, received ${appliedCount}`,
    );
  }
  for (let index = appliedCount; index < migrations.length; index++) {
    await runTransaction(connection, () =>
      connection.executeScript(`${migrations[index]};\nPRAGMA user_version = ${index + 1}`),
    );
  }
}
