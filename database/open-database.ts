import type { Sqlite, SqliteConnection } from '@/types/sqlite.types';
import { createSerialQueue } from '@/utils/serial-queue';

import { applyMigrations } from './migrate';
import type { DatabaseTask } from './transaction';

export interface DatabaseDefinition {
  name: string;
  /** SQL scripts, oldest first. A released script is never edited. */
  migrations: readonly string[];
}

/** Gives `task` sole use of a connection. A task must not wait for another task. */
export type TaskRunner = <Result>(task: DatabaseTask<Result>) => Promise<Result>;

export interface OpenDatabase {
  withWriter: TaskRunner;
  withReader: TaskRunner;
  /** For reads that must not delay those of `withReader`. */
  withBackgroundReader: TaskRunner;
  /** Waits for the queued tasks. */
  close(): Promise<void>;
}

// auto_vacuum takes effect only if it is set before the first write, which journal_mode is.
const WRITER_PRAGMAS = `
  PRAGMA auto_vacuum = INCREMENTAL;
  PRAGMA synchronous = NORMAL;
  PRAGMA journal_size_limit = 0`;

export const BUSY_TIMEOUT_MS = 5000;

/** Opens and migrates a database. If that fails, no connection stays open. */
export async function openDatabase(
  sqlite: Sqlite,
  { name, migrations }: DatabaseDefinition,
): Promise<OpenDatabase> {
  const runners: TaskRunner[] = [];

  async function openRunner(): Promise<TaskRunner> {
    const connection = await sqlite.openConnection(name);
    const enqueue = createSerialQueue();
    const runner: TaskRunner = (task) => enqueue(() => task(connection));
    runners.push(runner);
    await connection.executeScript(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
    return runner;
  }

  async function close(): Promise<void> {
    await Promise.all(runners.map((runTask) => runTask((connection) => connection.close())));
  }

  try {
    const withWriter = await openRunner();
    const isWalEnabled = await withWriter(configureWriter);
    await withWriter((connection) => applyMigrations(connection, migrations));
    // Without WAL a second connection's read would block a commit, so reads queue behind writes.
    const withReader = isWalEnabled ? await openRunner() : withWriter;
    const withBackgroundReader = isWalEnabled ? await openRunner() : withWriter;
    return { withWriter, withReader, withBackgroundReader, close };
  } catch (error) {
    await close();
    throw error;
  }
}

/** Resolves whether the file system supports write-ahead logging. */
async function configureWriter(connection: SqliteConnection): Promise<boolean> {
  await connection.executeScript(WRITER_PRAGMAS);
  const [row] = await connection.selectRows<{ journal_mode: string }>('PRAGMA journal_mode = WAL');
  return row?.journal_mode === 'wal';
}
