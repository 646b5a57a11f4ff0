import type { Sqlite } from '@/types/sqlite.types';
import { createSerialQueue } from '@/utils/serial-queue';

import {
  openDatabase,
  type DatabaseDefinition,
  type OpenDatabase,
  type TaskRunner,
} from './open-database';
import { runTransaction } from './transaction';

/** A task must not start another task and wait for it. */
export interface Database {
  /** Every statement of the task sees the same committed data. */
  runRead: TaskRunner;
  /** Like `runRead`, for work that must not delay it. */
  runBackgroundRead: TaskRunner;
  /** Runs the task in one transaction, after the earlier writes. */
  runWrite: TaskRunner;
  /** Like `runWrite` without a transaction, for statements such as a checkpoint. */
  runMaintenance: TaskRunner;
  /** Waits for the queued tasks. The next task opens the database again. */
  close(): Promise<void>;
  /** Closes and deletes the database. The next task creates an empty one. */
  deleteFile(): Promise<void>;
}

/** Does no I/O: the first task opens and migrates the database, and so does one after a failure. */
export function createDatabase(sqlite: Sqlite, definition: DatabaseDefinition): Database {
  const enqueueTransition = createSerialQueue();
  let database: OpenDatabase | null = null;

  function createRunner(runnerName: Exclude<keyof OpenDatabase, 'close'>): TaskRunner {
    return async (task) => {
      // The wrapper object lets the transition end once the task is queued, not once it has run.
      const { result } = await enqueueTransition(async () => {
        database ??= await openDatabase(sqlite, definition);
        return { result: database[runnerName](task) };
      });
      return result;
    };
  }

  async function closeConnections(): Promise<void> {
    const closingDatabase = database;
    database = null;
    await closingDatabase?.close();
  }

  return {
    runRead: addTransaction(createRunner('withReader')),
    runBackgroundRead: addTransaction(createRunner('withBackgroundReader')),
    runWrite: addTransaction(createRunner('withWriter')),
    runMaintenance: createRunner('withWriter'),
    close: () => enqueueTransition(closeConnections),
    deleteFile: () =>
      enqueueTransition(async () => {
        await closeConnections();
        await sqlite.deleteDatabase(definition.name);
      }),
  };
}

function addTransaction(runTask: TaskRunner): TaskRunner {
  return (task) => runTask((connection) => runTransaction(connection, task));
}
