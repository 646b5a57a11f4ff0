import { dirname } from 'node:path';

import { copyDataDirectory } from '@/dev/testing/data-directory';
import {
  createListing,
  createListings,
  createTestDirectory,
  encodeListings,
} from '@/dev/testing/test-directory';

const OLD_IDS = ['Cohen old'];
const NEW_IDS = ['Cohen new'];
// Larger than SQLite's page cache, so uncommitted pages reach the disk.
const NEW_FILE = encodeListings(
  [...createListings('Adler', 6000), createListing({ id: 'Cohen new' })],
  { dataVersion: 2 },
);

async function installOldVersion() {
  const testDirectory = createTestDirectory();
  await testDirectory.installListings([createListing({ id: 'Cohen old' })]);
  return testDirectory;
}

function limitDatabasePages({ directory }, pageCount) {
  return directory.database.runMaintenance((connection) =>
    connection.selectRows(`PRAGMA max_page_count = ${pageCount}`),
  );
}

function restartAfterKill({ databasePath }) {
  return createTestDirectory(copyDataDirectory(dirname(databasePath)));
}

async function killDuringInstall(moment) {
  const testDirectory = await installOldVersion();
  await testDirectory.directory.updateSubscription('monsey', { status: 'downloading' });
  let restarted;
  testDirectory.setSqliteObserver(async ({ sql, runCall }) => {
    if (sql === 'COMMIT' && moment === 'before') restarted = restartAfterKill(testDirectory);
    const result = await runCall();
    if (sql === 'COMMIT' && moment === 'after') restarted = restartAfterKill(testDirectory);
    return result;
  });
  await testDirectory.installFile(NEW_FILE);
  await restarted.directory.loadDirectory();
  return restarted;
}

test.each([
  ['before', OLD_IDS, { installedVersion: 1, status: 'failed', failureReason: 'interrupted' }],
  ['after', NEW_IDS, { installedVersion: 2, status: 'installed', failureReason: null }],
])(
  'a process killed %s the commit leaves %j',
  async (moment, expectedIds, expectedSubscription) => {
    const { searchIds, directory } = await killDuringInstall(moment);

    expect(await searchIds('cohen')).toEqual(expectedIds);
    expect(directory.store.getState().subscriptions.monsey).toMatchObject(expectedSubscription);
  },
);

test('a full disk keeps the installed version', async () => {
  const testDirectory = await installOldVersion();
  await limitDatabasePages(testDirectory, 100);

  await expect(testDirectory.installFile(NEW_FILE)).rejects.toMatchObject({ code: 'diskFull' });

  expect(await testDirectory.searchIds('cohen')).toEqual(OLD_IDS);
});

test('the install succeeds once a full disk has space again', async () => {
  const testDirectory = await installOldVersion();
  await limitDatabasePages(testDirectory, 600);
  await expect(testDirectory.installFile(NEW_FILE)).rejects.toMatchObject({ code: 'diskFull' });
  await limitDatabasePages(testDirectory, 1_000_000);

  await testDirectory.installFile(NEW_FILE);

  expect(await testDirectory.searchIds('cohen')).toEqual(NEW_IDS);
});

test('a failure of any statement up to the commit keeps the installed version', async () => {
  const { installListings, searchIds, setSqliteObserver } = await installOldVersion();
  let failedSql;

  for (let failingIndex = 0; failedSql !== 'COMMIT'; failingIndex++) {
    let callIndex = 0;
    setSqliteObserver(({ sql, runCall }) => {
      if (callIndex++ !== failingIndex) return runCall();
      failedSql = sql;
      throw new Error('disk I/O error');
    });

    await expect(installListings([createListing({ id: 'Cohen new' })])).rejects.toThrow('disk I/O');

    expect(await searchIds('cohen')).toEqual(OLD_IDS);
  }
});

test.each([
  ['the first chunk', 0],
  ['the last chunk', 1],
])('cancelling after %s keeps the installed version', async (_, abortFraction) => {
  const { installFile, searchIds } = await installOldVersion();
  const controller = new AbortController();
  const onProgress = (fraction) => fraction >= abortFraction && controller.abort();

  const install = installFile(NEW_FILE, { signal: controller.signal, onProgress });

  await expect(install).rejects.toMatchObject({ code: 'cancelled' });
  expect(await searchIds('cohen')).toEqual(OLD_IDS);
});

test('a search at any step of an update sees the whole old version, then the whole new one', async () => {
  const { directory, installFile, searchIds, setSqliteObserver } = await installOldVersion();
  const results = [];
  let writer;
  setSqliteObserver(async ({ connection, runCall }) => {
    writer ??= connection;
    const result = await runCall();
    if (connection === writer) results.push((await searchIds('cohen')).join());
    return result;
  });

  await installFile(NEW_FILE);

  expect([...new Set(results)]).toEqual([...OLD_IDS, ...NEW_IDS]);
  expect(directory.store.getState().wasReset).toBe(false);
});

test('a search that spans a commit returns the old version', async () => {
  const { installFile, searchIds, setSqliteObserver } = await installOldVersion();
  let install;
  setSqliteObserver(async ({ sql, runCall }) => {
    const result = await runCall();
    if (!install && sql.includes('FROM search_')) await (install = installFile(NEW_FILE));
    return result;
  });

  expect(await searchIds('cohen')).toEqual(OLD_IDS);
  expect(await searchIds('cohen')).toEqual(NEW_IDS);
});

test('a removal during an update takes effect after it', async () => {
  const { directory, installFile, searchIds } = await installOldVersion();
  let removal;

  await installFile(NEW_FILE, {
    onProgress: () => (removal ??= directory.removeCommunity('monsey')),
  });
  await removal;

  expect(await searchIds('cohen')).toEqual([]);
  expect(directory.store.getState().subscriptions).toEqual({});
});

test('a second update during an update takes effect after it', async () => {
  const { installFile, installListings, searchIds } = await installOldVersion();
  let secondInstall;
  const onProgress = () =>
    (secondInstall ??= installListings([createListing({ id: 'Cohen newest' })]));

  await installFile(NEW_FILE, { onProgress });
  await secondInstall;

  expect(await searchIds('cohen')).toEqual(['Cohen newest']);
});
