import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite, SqliteConnection } from '@/types/sqlite.types';

async function openConnection(databaseName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(databaseName, {
    useNewConnection: true,
    // The default also finalizes the statements that FTS5 owns, which aborts the process on close.
    finalizeUnusedStatementsBeforeClosing: false,
  });
  return {
    executeScript: (sql) => database.execAsync(sql),
    async runStatement(sql, parameters = []) {
      await database.runAsync(sql, [...parameters]);
    },
    selectRows: (sql, parameters = []) => database.getAllAsync(sql, [...parameters]),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}

export function createSqlite(): Sqlite {
  return {
    openConnection,
    // deleteDatabaseAsync rejects for a missing file, and leaves the write-ahead log behind.
    async deleteDatabase(databaseName) {
      for (const suffix of ['', '-wal', '-shm']) {
        const file = new File(`file://${defaultDatabaseDirectory}`, databaseName + suffix);
        if (file.exists) file.delete();
      }
    },
  };
}
