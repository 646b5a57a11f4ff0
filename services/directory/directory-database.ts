import { createDatabase, type Database } from '@/database/create-database';
import { DIRECTORY_DATABASE } from '@/database/directory/definition';
import { CorruptValueError } from '@/database/directory/stored-json';
import { UnknownSchemaError } from '@/database/migrate';
import type { TaskRunner } from '@/database/open-database';
import type { Sqlite } from '@/types/sqlite.types';
import { reportError } from '@/utils/report-error';
import {
  isCorruptDatabaseError,
  isDiskFullError,
  isUniqueConstraintError,
} from '@/utils/storage-errors';

import { DirectoryError } from './directory-error';

export type DirectoryDatabase = Omit<Database, 'deleteFile'>;

function isUnreadableDatabaseError(error: unknown): boolean {
  if (error instanceof DirectoryError) return false;
  return (
    error instanceof CorruptValueError ||
    error instanceof UnknownSchemaError ||
    isCorruptDatabaseError(error) ||
    // A file's own duplicates are a DirectoryError, so this is an entry left in a damaged index.
    isUniqueConstraintError(error)
  );
}

/**
 * directory.db, which holds nothing that cannot be downloaded again. A task that finds it
 * unreadable deletes it, calls `onReset`, and runs once more on the empty database.
 */
export function createDirectoryDatabase(sqlite: Sqlite, onReset: () => void): DirectoryDatabase {
  const database = createDatabase(sqlite, DIRECTORY_DATABASE);
  let lastReset = Promise.resolve();

  async function resetDatabase(cause: unknown): Promise<void> {
    reportError('read directory database', cause);
    await database.deleteFile();
    onReset();
  }

  function addRecovery(runTask: TaskRunner): TaskRunner {
    return async (task) => {
      const resetBeforeTask = lastReset;
      try {
        return await runTask(task);
      } catch (cause) {
        if (isDiskFullError(cause)) {
          throw new DirectoryError('diskFull', 'no space is left for the directory', { cause });
        }
        if (!isUnreadableDatabaseError(cause)) throw cause;
        // Tasks that failed on the same file share one reset.
        if (lastReset === resetBeforeTask) lastReset = resetDatabase(cause);
        await lastReset;
        return runTask(task);
      }
    };
  }

  return {
    runRead: addRecovery(database.runRead),
    runBackgroundRead: addRecovery(database.runBackgroundRead),
    runWrite: addRecovery(database.runWrite),
    runMaintenance: addRecovery(database.runMaintenance),
    close: database.close,
  };
}
