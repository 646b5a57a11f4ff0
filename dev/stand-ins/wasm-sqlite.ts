import { wrap } from 'comlink';
import { Asset } from 'expo-asset';

import type { Sqlite, SqliteConnection } from '@/types/sqlite.types';

import type { SqliteWorker } from './wasm-sqlite.worker';

/** The Cache Storage cache that holds the databases between page loads. */
export const DATABASE_CACHE_NAME = 'databases';

/**
 * Real SQLite for the browser. As on a phone, it runs on a thread of its own. It works in memory;
 * with `isPersistent`, each commit saves the whole database to Cache Storage.
 */
export function createWasmSqlite({ isPersistent }: { isPersistent: boolean }): Sqlite {
  const worker = wrap<SqliteWorker>(
    new Worker(new URL('./wasm-sqlite.worker', window.location.href)),
  );
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Metro's way to load an asset.
  const wasmUrl = Asset.fromModule(require('@sqlite.org/sqlite-wasm/sqlite3.wasm')).uri;
  const cacheName = isPersistent ? DATABASE_CACHE_NAME : null;

  return {
    async openConnection(databaseName) {
      const connection = await worker.openConnection({ wasmUrl, databaseName, cacheName });
      // Comlink's types drop the type parameter of selectRows.
      return connection as SqliteConnection;
    },
    async deleteDatabase(databaseName) {
      const cache = await caches.open(DATABASE_CACHE_NAME);
      await cache.delete(`/${databaseName}`);
    },
  };
}
