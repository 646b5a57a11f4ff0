import { wrap } from 'comlink';
import { Asset } from 'expo-asset';

import type { Sqlite, SqliteConnection } from '@/types/sqlite.types';

import { DATABASE_CACHE_NAME } from './database-cache';
import type { SqliteWorker } from './wasm-sqlite.worker';

/** Real SQLite for the browser. As on a phone, it runs on a thread of its own. */
export function createWasmSqlite(): Sqlite {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./wasm-sqlite.worker', window.location.href)),
  );
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's way to load an asset.
  const wasmUrl = Asset.fromModule(require('@sqlite.org/sqlite-wasm/sqlite3.wasm')).uri;

  return {
    async openConnection(databaseName) {
      const connection = await worker.openConnection(databaseName, wasmUrl);
      // Comlink's types drop the type parameter of selectRows.
      return connection as SqliteConnection;
    },
    async deleteDatabase(databaseName) {
      const cache = await caches.open(DATABASE_CACHE_NAME);
      await cache.delete(`/${databaseName}`);
    },
  };
}
