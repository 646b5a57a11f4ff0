import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { expose, proxy, type ProxyMarked } from 'comlink';

import type { SqliteConnection, SqlValue } from '@/types/sqlite.types';

// SQLite's classic script, which defines sqlite3InitModule. Metro cannot bundle the ES module build.
import '../../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js';
import { DATABASE_CACHE_NAME } from './database-cache';

/** The package's types omit this function of the C API. */
type Sqlite3 = Sqlite3Static & { capi: { sqlite3_get_autocommit(database: Database): number } };

declare const sqlite3InitModule: (options: { wasmBinary: ArrayBuffer }) => Promise<Sqlite3>;

export interface SqliteWorker {
  /** The connection works in memory, and saves each commit to Cache Storage. */
  openConnection(databaseName: string, wasmUrl: string): Promise<SqliteConnection & ProxyMarked>;
}

let sqlite3Promise: Promise<Sqlite3> | undefined;
let fileCount = 0;

async function loadSqlite3(wasmUrl: string): Promise<Sqlite3> {
  const response = await fetch(wasmUrl);
  return sqlite3InitModule({ wasmBinary: await response.arrayBuffer() });
}

/** sqlite-wasm refuses an empty list for a statement that has no parameters. */
function toBinding(parameters: readonly SqlValue[] = []): SqlValue[] | undefined {
  return parameters.length > 0 ? [...parameters] : undefined;
}

function createConnection(
  sqlite3: Sqlite3,
  database: Database,
  saveDatabase: () => Promise<void>,
): SqliteConnection {
  const isInTransaction = (): boolean => sqlite3.capi.sqlite3_get_autocommit(database) === 0;
  let savedChangeCount = 0;

  async function saveCommittedChanges(): Promise<void> {
    const changeCount = database.changes(true);
    if (isInTransaction() || changeCount === savedChangeCount) return;
    savedChangeCount = changeCount;
    await saveDatabase();
  }

  return {
    async executeScript(sql) {
      // Database.exec steps each statement once, and PRAGMA incremental_vacuum frees a page a step.
      database.checkRc(sqlite3.capi.sqlite3_exec(database, sql, 0, 0, 0));
      await saveCommittedChanges();
    },
    async runStatement(sql, parameters) {
      database.exec({ sql, bind: toBinding(parameters) });
      await saveCommittedChanges();
    },
    selectRows: async <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      database.selectObjects(sql, toBinding(parameters)) as Row[],
    isInTransaction: async () => isInTransaction(),
    close: async () => database.close(),
  };
}

const worker: SqliteWorker = {
  async openConnection(databaseName, wasmUrl) {
    const sqlite3 = await (sqlite3Promise ??= loadSqlite3(wasmUrl));
    const cache = await caches.open(DATABASE_CACHE_NAME);
    const response = await cache.match(`/${databaseName}`);
    // A new file name for each connection keeps a deleted database from being opened again.
    const fileName = `/${fileCount++}-${databaseName}`;
    if (response) {
      sqlite3.capi.sqlite3_js_posix_create_file(fileName, await response.arrayBuffer());
    }
    const database = new sqlite3.oo1.DB(fileName);

    async function saveDatabase(): Promise<void> {
      const bytes = sqlite3.capi.sqlite3_js_db_export(database) as Uint8Array<ArrayBuffer>;
      await cache.put(`/${databaseName}`, new Response(bytes));
    }

    return proxy(createConnection(sqlite3, database, saveDatabase));
  },
};

expose(worker);
