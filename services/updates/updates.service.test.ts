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
import { PREFERENCES_KEY } from '@/services/preferences.service';
import { listInstalledIds } from '@/utils/community/community-status';

let app;
let updates;

beforeEach(async () => {
  app = await createInstalledApp();
  updates = app.services.updates;
});

/** Waits for a change of the selection, and then for the batch that it starts. */
async function finishChange(change) {
  const { batchCount } = updates.store.getState();
  await change;
  await waitForState(updates.store, (state) => state.batchCount > batchCount);
}

function readInstalledIds() {
  return listInstalledIds(app.services.directory.store.getState()).sort();
}

test('adding a community selects and installs it', async () => {
  await finishChange(updates.addCommunity('lakewood'));

  expect(app.services.preferences.store.getState().communities).toEqual(['monsey', 'lakewood']);
  expect(readInstalledIds()).toEqual(['lakewood', 'monsey']);
});

test('adding two communities at once keeps both', async () => {
  await finishChange(
    Promise.all([updates.addCommunity('lakewood'), updates.addCommunity('antwerp')]),
  );

  expect(app.services.preferences.store.getState().communities).toEqual([
    'monsey',
    'lakewood',
    'antwerp',
  ]);
});

test('downloads one community at a time', async () => {
  app.backend.setFailureMode('stall');

  void updates.downloadCommunities(['lakewood', 'antwerp']);
  await waitForStall(app);

  expect(getStatus(app, 'lakewood')).toEqual({
    phase: 'downloading',
    fraction: expect.closeTo(0.5, 1),
  });
  expect(getStatus(app, 'antwerp')).toEqual({ phase: 'queued' });
  await updates.cancelDownloads(['lakewood', 'antwerp']);
});

test('a cancelled download that was still queued sends no request', async () => {
  const batch = updates.downloadCommunities(['lakewood', 'antwerp']);

  await updates.cancelDownloads(['antwerp']);
  await batch;

  expect(app.backend.store.getState().requests).toEqual(['/communities/lakewood/directory']);
});

test('cancelling a queued retry forgets the earlier failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  app.backend.setFailureMode('serverError');
  await updates.downloadCommunities(['lakewood']);

  await Promise.all([
    updates.downloadCommunities(['lakewood']),
    updates.cancelDownloads(['lakewood']),
  ]);

  expect(getStatus(app, 'lakewood')).toEqual({ phase: 'downloadNeeded' });
});

test('rebuilds the caller ID snapshot once for a batch', async () => {
  const installSnapshot = jest.spyOn(app.phone.telecom, 'installCallerIdSnapshot');

  await updates.downloadCommunities(['lakewood', 'antwerp', 'jerusalem']);

  expect(installSnapshot).toHaveBeenCalledTimes(1);
});

test('removing a community unresolves its names', async () => {
  await finishChange(updates.removeCommunity('monsey'));

  expect(await readView(app)).toEqual({ searchResults: [], favourites: [], callerName: undefined });
});

test('favourites return with a community that is added again', async () => {
  await finishChange(updates.removeCommunity('monsey'));

  await finishChange(updates.addCommunity('monsey'));

  expect(await readView(app)).toEqual(getExpectedView('old'));
});

test('a removed community forgets its failure', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  app.backend.setFailureMode('serverError');
  await finishChange(updates.addCommunity('lakewood'));

  await finishChange(updates.removeCommunity('lakewood'));

  expect(getStatus(app, 'lakewood')).toEqual({ phase: 'downloadNeeded' });
});

test('replacing the selection deletes what it leaves out', async () => {
  await finishChange(
    updates.replaceSelection({ communities: ['antwerp'], searchAllCommunities: false }),
  );

  expect(readInstalledIds()).toEqual(['antwerp']);
});

describe('with "Search all communities"', () => {
  beforeEach(() => finishChange(updates.setSearchAllCommunities(true)));

  test('every community is installed without being selected', () => {
    expect(readInstalledIds()).toEqual(['antwerp', 'jerusalem', 'lakewood', 'monsey']);
    expect(app.services.preferences.store.getState().communities).toEqual(['monsey']);
  });

  test('a newly published community is installed by the next check', async () => {
    app.backend.publishVersion('baltimore', []);

    await updates.checkForUpdates();

    expect(readInstalledIds()).toContain('baltimore');
  });

  test('a removed community keeps its listings', async () => {
    await finishChange(updates.removeCommunity('monsey'));

    expect(await readView(app)).toEqual(getExpectedView('old'));
  });

  test('turning it off deletes the unselected communities', async () => {
    await finishChange(updates.setSearchAllCommunities(false));

    expect(readInstalledIds()).toEqual(['monsey']);
  });
});

describe('after the preferences were corrupted', () => {
  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await app.services.device.keyValueStorage.setItem(PREFERENCES_KEY, '{"communities":["mon');
    app = relaunchApp(app);
    updates = app.services.updates;
    await app.services.preferences.loadPreferences();
  });

  test('the installed directory stays', async () => {
    await updates.runScheduledUpdate();

    expect(await readView(app)).toEqual(getExpectedView('old'));
  });

  test('the installed directory is still updated', async () => {
    publishMonsey(app, 'new');

    await updates.checkForUpdates();

    expect(await readView(app)).toEqual(getExpectedView('new'));
  });

  test('adding and removing another community does not delete it', async () => {
    await finishChange(updates.addCommunity('lakewood'));
    await finishChange(updates.removeCommunity('lakewood'));

    expect(readInstalledIds()).toEqual(['monsey']);
  });
});
