import type { Sqlite, SqliteConnection } from '@/types/sqlite.types';

export interface SqliteCall<Result> {
  sql: string;
  /** The connection that the call is for. Calls made on it are not observed. */
  connection: SqliteConnection;
  runCall(): Promise<Result>;
}

export type SqliteObserver = <Result>(call: SqliteCall<Result>) => Promise<Result>;

/** Passes every statement through `observer`, which can time it, delay it or make it fail. */
export function observeSqlite(sqlite: Sqlite, observer: SqliteObserver): Sqlite {
  async function openConnection(databaseName: string): Promise<SqliteConnection> {
    const connection = await sqlite.openConnection(databaseName);
    const observeCall = <Result>(sql: string, runCall: () => Promise<Result>): Promise<Result> =>
      observer({ sql, connection, runCall });
    return {
      ...connection,
      executeScript: (sql) => observeCall(sql, () => connection.executeScript(sql)),
      runStatement: (sql, values) => observeCall(sql, () => connection.runStatement(sql, values)),
      selectRows: (sql, values) => observeCall(sql, () => connection.selectRows(sql, values)),
    };
  }
  return { ...sqlite, openConnection };
}
