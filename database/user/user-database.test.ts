import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { selectValue } from '@/database/select-value';
import { createNodeSqlite } from '@/dev/stand-ins/node-sqlite';
import { createDataDirectory } from '@/dev/testing/data-directory';

import { insertFavourite, selectFavourites } from './favourite.queries';
import { createUserDatabase, USER_DATABASE_NAME } from './user-database';

const PAGE_BYTES = 4096;
const FAVOURITE = { listingId: 'bakery', addedAt: '2026-03-01T10:00:00.000Z' };

/** Returns the bytes of a database that has `FAVOURITE`, and an overwritten notice table. */
async function createCorruptFile() {
  const dataDirectory = createDataDirectory();
  const sqlite = createNodeSqlite(dataDirectory);
  await createUserDatabase(sqlite).runWrite((writer) => insertFavourite(writer, FAVOURITE));
  const connection = await sqlite.openConnection(USER_DATABASE_NAME);
  await connection.executeScript('PRAGMA wal_checkpoint');
  const pageNumber = await selectValue(
    connection,
    "SELECT rootpage AS value FROM sqlite_schema WHERE name = 'notice'",
  );
  const bytes = readFileSync(join(dataDirectory, USER_DATABASE_NAME));
  return bytes.fill(0xff, (pageNumber - 1) * PAGE_BYTES, pageNumber * PAGE_BYTES);
}

test('keeps the favourites when it replaces a file with a corrupt notice table', async () => {
  const dataDirectory = createDataDirectory();
  writeFileSync(join(dataDirectory, USER_DATABASE_NAME), await createCorruptFile());
  const database = createUserDatabase(createNodeSqlite(dataDirectory));

  await database.runRead((connection) => connection.selectRows('SELECT * FROM notice'));

  expect(await database.runRead(selectFavourites)).toEqual([FAVOURITE]);
});
