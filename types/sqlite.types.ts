export type SqlValue = string | number | null;

/** A failed call rejects with an error whose message contains SQLite's own. */
export interface SqliteConnection {
  /** Runs one or more statements that have no parameters. */
  executeScript(sql: string): Promise<void>;
  /** Runs one statement that returns no rows. Parameters are positional: `?` or `?1`. */
  runStatement(sql: string, parameters?: readonly SqlValue[]): Promise<void>;
  selectRows<Row>(sql: string, parameters?: readonly SqlValue[]): Promise<Row[]>;
  isInTransaction(): Promise<boolean>;
  close(): Promise<void>;
}

export interface Sqlite {
  /** Opens a new connection, and creates the database if it is missing. */
  openConnection(databaseName: string): Promise<SqliteConnection>;
  /** Requires every connection to be closed. Does nothing if the database is missing. */
  deleteDatabase(databaseName: string): Promise<void>;
}
