import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import LibsqlDatabase from 'libsql';

import type { Sqlite, SqliteConnection, SqlValue } from '@/types/sqlite.types';

function openConnection(path: string): SqliteConnection {
  const database = new LibsqlDatabase(path);
  return {
    async executeScript(sql) {
      database.exec(sql);
    },
    async runStatement(sql, parameters = []) {
      database.prepare(sql).run(parameters);
    },
    selectRows: async <Row>(sql: string, parameters: readonly SqlValue[] = []) =>
      database.prepare(sql).all(parameters) as Row[],
    isInTransaction: async () => database.inTransaction,
    async close() {
      database.close();
    },
  };
}

/** Real SQLite for Node, on files in `databaseDirectory`, which must exist. */
export function createNodeSqlite(databaseDirectory: string): Sqlite {
  return {
    openConnection: async (databaseName) => openConnection(join(databaseDirectory, databaseName)),
    async deleteDatabase(databaseName) {
      for (const suffix of ['', '-wal', '-shm']) {
        await rm(join(databaseDirectory, databaseName + suffix), { force: true });
      }
    },
  };
}
