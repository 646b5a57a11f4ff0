import { createNodeSqlite } from '@/dev/stand-ins/node-sqlite';
import { createDataDirectory } from '@/dev/testing/data-directory';

import { createDatabase } from './create-database';

const CREATE_TABLE = "CREATE TABLE note (text TEXT); INSERT INTO note VALUES ('first')";
const ADD_ROW = "INSERT INTO note VALUES ('second')";

function createOpener() {
  const sqlite = createNodeSqlite(createDataDirectory());
  return (...migrations) => createDatabase(sqlite, { name: 'test.db', migrations });
}

async function readNotes(database) {
  const rows = await database.runRead((connection) =>
    connection.selectRows('SELECT text FROM note'),
  );
  return rows.map((row) => row.text);
}

test('applies only the migrations that the database lacks', async () => {
  const openDatabase = createOpener();
  await readNotes(openDatabase(CREATE_TABLE));

  expect(await readNotes(openDatabase(CREATE_TABLE, ADD_ROW))).toEqual(['first', 'second']);
});

test('a failed migration changes nothing', async () => {
  const openDatabase = createOpener();
  await expect(readNotes(openDatabase(CREATE_TABLE, `${ADD_ROW}; NOT SQL`))).rejects.toThrow(
    'syntax',
  );

  expect(await readNotes(openDatabase(CREATE_TABLE))).toEqual(['first']);
});

test('refuses a database that has unknown migrations', async () => {
  const openDatabase = createOpener();
  await readNotes(openDatabase(CREATE_TABLE, ADD_ROW));

  await expect(readNotes(openDatabase(CREATE_TABLE))).rejects.toMatchObject({
    name: 'UnknownSchemaError',
  });
});

test('a read does not wait for a background read', async () => {
  const database = createOpener()(CREATE_TABLE);

  database.runBackgroundRead(() => new Promise(() => {}));

  expect(await readNotes(database)).toEqual(['first']);
});

test('closing waits for a queued write, and the next task opens the database again', async () => {
  const database = createOpener()(CREATE_TABLE);

  database.runWrite((connection) => connection.runStatement(ADD_ROW));
  await database.close();

  expect(await readNotes(database)).toEqual(['first', 'second']);
});
