import { createDatabase, type Database } from '@/database/create-database';
import type { TaskRunner } from '@/database/open-database';
import type { Sqlite } from '@/types/sqlite.types';
import { reportError } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';
import { isCorruptDatabaseError } from '@/utils/storage-errors';

import { insertFavourite, selectFavourites } from './favourite.queries';
import { USER_MIGRATIONS } from './migrations';

export const USER_DATABASE_NAME = 'user.db';

export type UserDatabase = Pick<Database, 'runRead' | 'runWrite'>;

/** Favourites, notices and marks. A corrupt file is replaced, keeping any readable favourites. */
export function createUserDatabase(sqlite: Sqlite): UserDatabase {
  const database = createDatabase(sqlite, {
    name: USER_DATABASE_NAME,
    migrations: USER_MIGRATIONS,
  });
  const enqueueTask = createSerialQueue();

  async function replaceFile(): Promise<void> {
    const favourites = await database.runRead(selectFavourites).catch((error: unknown) => {
      reportError('read favourites from a corrupt database', error);
      return [];
    });
    await database.deleteFile();
    await database.runWrite(async (connection) => {
      for (const favourite of favourites) await insertFavourite(connection, favourite);
    });
  }

  function addRecovery(runTask: TaskRunner): TaskRunner {
    return (task) =>
      enqueueTask(async () => {
        try {
          return await runTask(task);
        } catch (error) {
          if (!isCorruptDatabaseError(error)) throw error;
          await replaceFile();
          return runTask(task);
        }
      });
  }

  return { runRead: addRecovery(database.runRead), runWrite: addRecovery(database.runWrite) };
}
