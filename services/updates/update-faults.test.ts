import { NETWORK_TIMEOUT_MS } from '@/config/network';
import {
  createInstalledApp,
  getExpectedView,
  getStatus,
  publishMonsey,
  readView,
  relaunchApp,
  waitForStall,
  waitForState,
} from '@/dev/testing/update-scenario';

let app;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  app = await createInstalledApp();
  publishMonsey(app, 'new');
  await app.services.updates.refreshCatalog();
  app.backend.store.setState({ requests: [] });
});

afterEach(() => jest.useRealTimers());

describe.each([
  ['dropConnection', 'connectionDropped'],
  ['serverError', 'serverError'],
  ['blocked', 'blocked'],
  ['badChecksum', 'checksumMismatch'],
  ['truncatedFile', 'invalidFile'],
  ['malformedFile', 'invalidFile'],
  ['otherCommunityFile', 'invalidFile'],
  ['unknownFormat', 'unsupportedFormat'],
])('with the failure mode %s', (failureMode, failure) => {
  beforeEach(async () => {
    app.backend.setFailureMode(failureMode);
    await app.services.updates.checkForUpdates();
  });

  test(`the update fails as ${failure}`, () => {
    expect(getStatus(app)).toEqual({ phase: 'failed', failure });
  });

  test('the old directory stays whole', async () => {
    expect(await readView(app)).toEqual(getExpectedView('old'));
  });

  test('no temporary file stays', () => {
    expect(app.phone.files.listFileUris()).toEqual([]);
  });

  test('a retry succeeds once the fault is gone', async () => {
    app.backend.setFailureMode(null);

    await app.services.updates.downloadCommunities(['monsey']);

    expect(await readView(app)).toEqual(getExpectedView('new'));
  });
});

describe('on a full disk', () => {
  beforeEach(async () => {
    app.phone.files.store.setState({ isDiskFull: true });
    await app.services.updates.checkForUpdates();
  });

  test('the update fails as diskFull', () => {
    expect(getStatus(app)).toEqual({ phase: 'failed', failure: 'diskFull' });
  });

  test('the old directory stays whole', async () => {
    expect(await readView(app)).toEqual(getExpectedView('old'));
  });
});

test('a stalled download fails after the idle timeout', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  app.backend.setFailureMode('stall');
  const update = app.services.updates.checkForUpdates();
  await waitForStall(app);

  await jest.advanceTimersByTimeAsync(NETWORK_TIMEOUT_MS);

  expect(getStatus(app)).toEqual({ phase: 'failed', failure: 'timeout' });
  await update;
});

test('a slow download that keeps progressing outlasts the idle timeout', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  app.backend.store.setState({ failureMode: 'delay', delayMs: NETWORK_TIMEOUT_MS - 1_000 });

  const download = app.services.updates.downloadCommunities(['monsey']);
  await waitForState(app.backend.store, ({ requests }) => requests.length > 0);
  await jest.advanceTimersByTimeAsync(4 * NETWORK_TIMEOUT_MS);
  await download;

  expect(getStatus(app)).toEqual({ phase: 'installed' });
});

test('going offline during a download fails it', async () => {
  app.backend.setFailureMode('stall');
  const update = app.services.updates.checkForUpdates();
  await waitForStall(app);

  app.phone.network.setConnection('none');

  expect(await update).toEqual({ phase: 'failed', failure: 'connectionDropped' });
});

test('a check without a network fails as offline', async () => {
  app.phone.network.setConnection('none');

  expect(await app.services.updates.checkForUpdates()).toEqual({
    phase: 'failed',
    failure: 'offline',
  });
});

test('a checksum mismatch rereads the catalog once', async () => {
  app.backend.setFailureMode('badChecksum');

  await app.services.updates.downloadCommunities(['monsey']);

  expect(app.backend.store.getState().requests).toEqual([
    '/communities/monsey/directory',
    '/communities',
  ]);
});

test.each([
  ['smaller', 'v3'],
  ['larger', 'with a name that is much longer than before '.repeat(20).trim()],
])('installs a %s version that was published after the catalog was read', async (_size, label) => {
  publishMonsey(app, label);

  await app.services.updates.downloadCommunities(['monsey']);

  expect(await readView(app)).toEqual(getExpectedView(label));
});

test('reports a response that ends early as a dropped connection', async () => {
  app.backend.downloadDirectory = (_communityId, { onChunk }) => onChunk(new Uint8Array(10));

  await app.services.updates.downloadCommunities(['monsey']);

  expect(getStatus(app)).toEqual({ phase: 'failed', failure: 'connectionDropped' });
});

test('stops a response that exceeds the announced size', async () => {
  let chunkCount = 0;
  app.backend.downloadDirectory = async (_communityId, { onChunk }) => {
    while (chunkCount < 100) {
      chunkCount += 1;
      await onChunk(new Uint8Array(64 * 1024));
    }
  };

  await app.services.updates.downloadCommunities(['monsey']);

  expect(chunkCount).toBe(1);
});

test.each([{ listingCount: 200_001 }, { sizeBytes: 1e9 }])(
  'refuses a directory with %o before downloading it',
  async (changes) => {
    const { directory, updates } = app.services;
    const { communities } = directory.store.getState();
    await directory.saveCommunities(communities.map((community) => ({ ...community, ...changes })));

    await updates.downloadCommunities(['monsey']);

    expect(getStatus(app)).toEqual({ phase: 'failed', failure: 'tooLarge' });
    expect(app.backend.store.getState().requests).toEqual([]);
  },
);

test('a failed community does not hold up the next one', async () => {
  await app.services.updates.downloadCommunities(['not-published', 'monsey']);

  expect(getStatus(app, 'not-published')).toEqual({ phase: 'failed', failure: 'unpublished' });
  expect(getStatus(app, 'monsey')).toEqual({ phase: 'installed' });
});

test('a failure is still shown after a relaunch', async () => {
  app.backend.setFailureMode('blocked');
  await app.services.updates.checkForUpdates();

  const relaunchedApp = relaunchApp(app);
  await relaunchedApp.services.directory.loadDirectory();

  expect(getStatus(relaunchedApp)).toEqual({ phase: 'failed', failure: 'blocked' });
});
