import { existsSync, statSync } from 'node:fs';

import { createDataDirectory } from '@/dev/testing/data-directory';
import {
  createCommunity,
  createListing,
  createListings,
  createTestDirectory,
  encodeListings,
} from '@/dev/testing/test-directory';

const getCommunityIds = (directory) => directory.store.getState().communities.map(({ id }) => id);

test('opens no database until it is used', () => {
  const { databasePath } = createTestDirectory();

  expect(existsSync(databasePath)).toBe(false);
});

test('restores the catalog and the subscriptions after a restart', async () => {
  const dataDirectory = createDataDirectory();
  const { directory, installListings } = createTestDirectory(dataDirectory);
  await directory.saveCommunities([createCommunity(), createCommunity({ id: 'lakewood' })]);
  await directory.updateSubscription('lakewood', { status: 'failed', failureReason: 'timeout' });
  await directory.updateSubscription('monsey', { lastCheckedAt: '2026-03-01T10:00:00.000Z' });
  await installListings([createListing({ id: 'Adler' })]);
  const { communities, subscriptions } = directory.store.getState();

  const restarted = createTestDirectory(dataDirectory).directory;
  await restarted.loadDirectory();

  expect(restarted.store.getState()).toMatchObject({ isLoaded: true, communities, subscriptions });
});

describe('an installed community that the catalog no longer lists', () => {
  async function unpublishMonsey() {
    const { directory, installListings } = createTestDirectory();
    await directory.saveCommunities([createCommunity(), createCommunity({ id: 'antwerp' })]);
    await installListings([createListing({ id: 'Adler' })]);
    await directory.saveCommunities([createCommunity({ id: 'zurich' })]);
    return directory;
  }

  test('stays after the listed ones', async () => {
    const directory = await unpublishMonsey();

    expect(getCommunityIds(directory)).toEqual(['zurich', 'monsey']);
  });

  test('leaves the list when it is removed', async () => {
    const directory = await unpublishMonsey();

    await directory.removeCommunity('monsey');

    expect(getCommunityIds(directory)).toEqual(['zurich']);
  });
});

describe('installCommunity', () => {
  test('marks the subscription installed and clears its failure', async () => {
    const { directory, installListings } = createTestDirectory();
    await directory.updateSubscription('monsey', { status: 'failed', failureReason: 'timeout' });

    await installListings(createListings('Adler', 2), { dataVersion: 4 });

    expect(directory.store.getState().subscriptions.monsey).toMatchObject({
      status: 'installed',
      installedVersion: 4,
      installedSha256: expect.stringMatching(/^[0-9a-f]{64}$/),
      installedListingCount: 2,
      failureReason: null,
    });
  });

  test('changes the revision', async () => {
    const { directory, installListings } = createTestDirectory();
    const { revision } = directory.store.getState();

    await installListings([createListing({ id: 'Adler' })]);

    expect(directory.store.getState().revision).not.toBe(revision);
  });

  test('leaves no trace of the replaced version', async () => {
    const { installListings, searchIds, findSimilarIds, listings } = createTestDirectory();
    await installListings([createListing({ id: 'Kohn', numbers: ['+18455550177'] })]);

    await installListings([createListing({ id: 'Weiss' })]);

    expect(await searchIds('kohn')).toEqual([]);
    expect(await findSimilarIds('cohen')).toEqual([]);
    expect(await listings.findListingsByNumbers(['+18455550177'])).toEqual(new Map());
  });

  test('reads Hebrew across chunk boundaries', async () => {
    const { installListings, listings } = createTestDirectory();
    const published = createListings('אברהם ושרה טייטלבוים', 1500);

    await installListings(published);

    const installed = await listings.getListingsByIds(published.map(({ id }) => id));
    expect(installed.map(({ displayName }) => displayName)).toEqual(published.map(({ id }) => id));
  });

  test('reports progress up to 1', async () => {
    const onProgress = jest.fn();

    await createTestDirectory().installFile(encodeListings(createListings('Adler', 500)), {
      onProgress,
    });

    expect(onProgress.mock.calls[0][0]).toBeLessThan(1);
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });
});

describe('removeCommunity', () => {
  test('deletes its listings and subscription, and keeps those of other communities', async () => {
    const { directory, installListings, findSimilarIds } = createTestDirectory();
    await installListings([createListing({ id: 'Kohn of Monsey' })]);
    await installListings([createListing({ id: 'Kohn of Lakewood' })], { id: 'lakewood' });

    await directory.removeCommunity('monsey');

    expect(await findSimilarIds('cohen')).toEqual(['Kohn of Lakewood']);
    expect(Object.keys(directory.store.getState().subscriptions)).toEqual(['lakewood']);
  });

  test('returns the space to the file system', async () => {
    const { directory, installListings, databasePath } = createTestDirectory();
    const getFileBytes = () => statSync(databasePath).size + statSync(`${databasePath}-wal`).size;
    await installListings(createListings('Adler', 3000));
    const installedBytes = getFileBytes();

    await directory.removeCommunity('monsey');

    expect(getFileBytes()).toBeLessThan(installedBytes / 10);
  });
});
