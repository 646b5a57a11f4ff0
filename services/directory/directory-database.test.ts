import { cpSync, readFileSync, writeFileSync } from 'node:fs';

import { selectListedNumberPage } from '@/database/directory/number.queries';
import { createListing, createListings, createTestDirectory } from '@/dev/testing/test-directory';

const PAGE_BYTES = 4096;

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => {}));
afterEach(() => jest.restoreAllMocks());

/** Starts the app on an installed directory whose file `damageBytes` has changed. */
async function startWithDamage(damageBytes) {
  const original = createTestDirectory();
  await original.installListings(createListings('Cohen', 1000));
  const damaged = createTestDirectory();
  cpSync(original.databasePath, damaged.databasePath);
  writeFileSync(damaged.databasePath, damageBytes(readFileSync(damaged.databasePath)));
  return damaged;
}

const findRecordOffset = (bytes) => bytes.indexOf('"Cohen 0105"');

function overwriteListingPage(bytes) {
  const pageOffset = findRecordOffset(bytes) - (findRecordOffset(bytes) % PAGE_BYTES);
  return bytes.fill(0xff, pageOffset, pageOffset + PAGE_BYTES);
}

describe.each([
  ['another kind of file', (bytes) => bytes.fill('text')],
  ['a truncated file', (bytes) => bytes.subarray(0, 3 * PAGE_BYTES)],
  ['an overwritten page', overwriteListingPage],
  [
    'a damaged value',
    (bytes) => bytes.fill('}', findRecordOffset(bytes), findRecordOffset(bytes) + 1),
  ],
  ["a newer app's user_version", (bytes) => bytes.fill(99, 63, 64)],
])('with %s', (_, damageBytes) => {
  test('a search finds nothing, and the store reports the reset', async () => {
    const { directory, searchIds } = await startWithDamage(damageBytes);
    await directory.loadDirectory();

    expect(await searchIds('cohen')).toEqual([]);
    expect(directory.store.getState().wasReset).toBe(true);
    expect(directory.store.getState().subscriptions).toEqual({});
  });

  test('the directory can be installed again', async () => {
    const { installListings, searchIds } = await startWithDamage(damageBytes);

    await installListings([createListing({ id: 'Cohen new' })]);

    expect(await searchIds('cohen')).toEqual(['Cohen new']);
  });
});

test('reads that find the same damage share one reset', async () => {
  const { directory, searchIds, listings } = await startWithDamage(overwriteListingPage);

  await Promise.all([
    searchIds('cohen'),
    searchIds('c'),
    listings.getListingsByIds(['Cohen 0105']),
  ]);

  expect(directory.store.getState().revision).toBe(1);
});

test('an index entry without a row does not block the next install', async () => {
  const { installListings, searchIds } = await startWithDamage((bytes) => {
    const idOffset = bytes.indexOf('Cohen 0105[');
    return bytes.fill('X', idOffset, idOffset + 1);
  });

  await installListings([createListing({ id: 'Cohen 0105' })]);

  expect(await searchIds('cohen')).toEqual(['Cohen 0105']);
});

test('numbers that are out of order reset the database when they are paged', async () => {
  const { directory } = await startWithDamage((bytes) => {
    const keyOffset = bytes.indexOf('8455550305+1');
    return bytes.fill('0', keyOffset, keyOffset + 1);
  });

  await directory.database.runRead((connection) => selectListedNumberPage(connection, '', 500));

  expect(directory.store.getState().wasReset).toBe(true);
});

test('an error that is not corruption keeps the listings', async () => {
  const { installListings, searchIds, setSqliteObserver } = createTestDirectory();
  await installListings([createListing({ id: 'Cohen' })]);
  setSqliteObserver(() => Promise.reject(new Error('database is locked')));
  await expect(searchIds('cohen')).rejects.toThrow('database is locked');

  setSqliteObserver(({ runCall }) => runCall());

  expect(await searchIds('cohen')).toEqual(['Cohen']);
});
