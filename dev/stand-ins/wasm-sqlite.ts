import type { Database, Sqlite3Static } from '@sqlite.org/sqlite-wasm';
import { Asset } from 'expo-asset';

import type { Sqlite, SqliteConnection, SqlValue } from '@/types/sqlite.types';

// SQLite's classic script, which defines sqlite3InitModule. Metro cannot bundle the ES module build.
import '../../node_modules/@sqlite.org/sqlite-wasm/sqlite-wasm/jswasm/sqlite3.js';

/** The package's types omit this function of the C API. */
type Sqlite3 = Sqlite3Static & { capi: { sqlite3_get_autocommit(database: Database): number } };

declare const sqlite3InitModule: (options: { wasmBinary: ArrayBuffer }) => Promise<Sqlite3>;

/** The Cache Storage cache that holds the databases between page loads. */
export const DATABASE_CACHE_NAME = 'databases';

async function loadSqlite3(): Promise<Sqlite3> {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's way to load an asset.
  const asset = Asset.fromModule(require('@sqlite.org/sqlite-wasm/sqlite3.wasm'));
  const response = await fetch(asset.uri);
  return sqlite3InitModule({ wasmBinary: await response.arrayBuffer() });
}

/** sqlite-wasm refuses an empty list for a statement that has no parameters. */
function toBinding(parameters: readonly SqlValue[] = []): SqlValue[] | undefined {
  return parameters.length > 0 ? [...parameters] : undefined;
}

function createConnection(
  sqlite3: Sqlite3,
  database: Database,
  saveBytes: (bytes: Uint8Array) => Promise<void>,
): SqliteConnection {
  const isInTransaction = (): boolean => sqlite3.capi.sqlite3_get_autocommit(database) === 0;
  let savedChangeCount = 0;

  async function saveCommittedChanges(): Promise<void> {
    const changeCount = database.changes(true);
    if (isInTransaction() || changeCount === savedChangeCount) return;
    savedChangeCount = changeCount;
    await saveBytes(sqlite3.capi.sqlite3_js_db_export(database));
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

/** Real SQLite for the browser. It works in memory and saves each commit to Cache Storage. */
export function createWasmSqlite(): Sqlite {
  let sqlite3Promise: Promise<Sqlite3> | undefined;
  let fileCount = 0;
  return {
    async openConnection(databaseName) {
      const sqlite3 = await (sqlite3Promise ??= loadSqlite3());
      const cache = await caches.open(DATABASE_CACHE_NAME);
      const response = await cache.match(`/${databaseName}`);
      // A new file name for each connection keeps a deleted database from being opened again.
      const fileName = `/${fileCount++}-${databaseName}`;
      if (response) {
        sqlite3.capi.sqlite3_js_posix_create_file(fileName, await response.arrayBuffer());
      }
      return createConnection(sqlite3, new sqlite3.oo1.DB(fileName), (bytes) =>
        cache.put(`/${databaseName}`, new Response(bytes as Uint8Array<ArrayBuffer>)),
      );
    },
    async deleteDatabase(databaseName) {
      const cache = await caches.open(DATABASE_CACHE_NAME);
      await cache.delete(`/${databaseName}`);
    },
  };
}
