import { interceptStorage } from '@/dev/testing/intercept-storage';
import {
  createInstalledApp,
  getExpectedView,
  getStatus,
  publishMonsey,
  readView,
  relaunchApp,
} from '@/dev/testing/update-scenario';

/** Starts the update from `old` to `new`, and pauses it before its first `methodName` operation. */
async function pauseUpdate(methodName) {
  let onPaused;
  let resumeOperation;
  const paused = new Promise((resolve) => (onPaused = resolve));
  const resumed = new Promise((resolve) => (resumeOperation = resolve));
  const app = relaunchApp(await createInstalledApp(), (dependencies) =>
    interceptStorage(dependencies, async (operation) => {
      if (!operation.startsWith(methodName)) return;
      onPaused();
      await resumed;
    }),
  );
  await app.services.preferences.loadPreferences();
  publishMonsey(app, 'new');
  const update = app.services.updates.checkForUpdates();
  await paused;

  /** Resumes the update once `otherWork` has got as far as it can, and waits for both. */
  async function finishUpdate(otherWork) {
    await new Promise((resolve) => setImmediate(resolve));
    resumeOperation();
    await Promise.all([update, otherWork]);
    await app.services.updates.runScheduledUpdate();
  }
  return { app, updates: app.services.updates, finishUpdate };
}

function countDownloads({ backend }) {
  return backend.store.getState().requests.filter((path) => path.endsWith('/directory')).length;
}

describe.each([
  ['the download', 'appendToFile'],
  ['the installation', 'readBytes'],
])('during %s', (_step, methodName) => {
  test('a call and a search see the old version', async () => {
    const { app, finishUpdate } = await pauseUpdate(methodName);

    expect(await readView(app)).toEqual(getExpectedView('old'));
    await finishUpdate();
  });

  test('a call and a search do not disturb the update', async () => {
    const { app, finishUpdate } = await pauseUpdate(methodName);

    await finishUpdate(readView(app));

    expect(await readView(app)).toEqual(getExpectedView('new'));
    expect(countDownloads(app)).toBe(1);
  });

  test('a removal leaves nothing of the community', async () => {
    const { app, updates, finishUpdate } = await pauseUpdate(methodName);

    await finishUpdate(updates.removeCommunity('monsey'));

    expect(await readView(app)).toEqual({ searchResults: [], favourites: [] });
    expect(app.services.directory.store.getState().subscriptions).toEqual({});
  });

  test('a removal wins over a check that runs at the same time', async () => {
    const { app, updates, finishUpdate } = await pauseUpdate(methodName);

    await finishUpdate(Promise.all([updates.checkForUpdates(), updates.removeCommunity('monsey')]));

    expect(app.services.directory.store.getState().subscriptions).toEqual({});
  });

  test('removing and adding again installs the new version with its favourites', async () => {
    const { app, updates, finishUpdate } = await pauseUpdate(methodName);

    await finishUpdate(
      Promise.all([updates.removeCommunity('monsey'), updates.addCommunity('monsey')]),
    );

    expect(await readView(app)).toEqual(getExpectedView('new'));
  });

  test.each(['checkForUpdates', 'runScheduledUpdate'])(
    '%s joins the running update',
    async (functionName) => {
      const { app, updates, finishUpdate } = await pauseUpdate(methodName);

      await finishUpdate(updates[functionName]());

      expect(await readView(app)).toEqual(getExpectedView('new'));
      expect(countDownloads(app)).toBe(1);
    },
  );

  test('a second update installs a version that was published meanwhile', async () => {
    const { app, updates, finishUpdate } = await pauseUpdate(methodName);
    publishMonsey(app, 'newest');

    await finishUpdate(updates.checkForUpdates());

    expect(await readView(app)).toEqual(getExpectedView('newest'));
  });

  test('cancelling keeps the old version and offers the update again', async () => {
    const { app, updates, finishUpdate } = await pauseUpdate(methodName);

    await finishUpdate(updates.cancelDownloads(['monsey']));

    expect(await readView(app)).toEqual(getExpectedView('old'));
    expect(getStatus(app)).toEqual({ phase: 'updateAvailable' });
  });

  test('downloading again straight after cancelling installs the new version', async () => {
    const { app, updates, finishUpdate } = await pauseUpdate(methodName);

    await finishUpdate(
      Promise.all([updates.cancelDownloads(['monsey']), updates.downloadCommunities(['monsey'])]),
    );

    expect(await readView(app)).toEqual(getExpectedView('new'));
  });
});
