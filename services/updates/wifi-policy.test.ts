import {
  createInstalledApp,
  getExpectedView,
  getStatus,
  publishMonsey,
  readView,
  readViewAfterUpdate,
  waitForStall,
} from '@/dev/testing/update-scenario';

let app;
let updates;

beforeEach(async () => {
  app = await createInstalledApp({ preferences: { wifiOnly: true } });
  updates = app.services.updates;
  publishMonsey(app, 'new');
});

async function startServices() {
  app.services.connectivity.start();
  updates.start();
  await updates.runScheduledUpdate();
}

describe('on mobile data', () => {
  beforeEach(() => app.phone.network.setConnection('cellular'));

  test('an update is skipped without a request', async () => {
    expect(await updates.checkForUpdates()).toEqual({ phase: 'skipped' });
    expect(app.backend.store.getState().requests).toEqual([]);
  });

  test('an update runs if Wi-Fi only is off', async () => {
    await app.services.preferences.updatePreferences({ wifiOnly: false });

    await updates.checkForUpdates();

    expect(await readView(app)).toEqual(getExpectedView('new'));
  });

  test('a download waits for Wi-Fi', async () => {
    await updates.downloadCommunities(['lakewood']);

    expect(getStatus(app, 'lakewood')).toEqual({ phase: 'waitingForWifi' });
  });

  test('the user can exempt one waiting download', async () => {
    await updates.downloadCommunities(['lakewood', 'antwerp']);

    await updates.downloadOverMobileData(['antwerp']);

    expect(app.backend.store.getState().requests).toEqual(['/communities/antwerp/directory']);
  });

  test('a skipped update runs when Wi-Fi returns', async () => {
    await startServices();
    await updates.checkForUpdates();

    app.phone.network.setConnection('wifi');

    expect(await readViewAfterUpdate(app)).toEqual(getExpectedView('new'));
  });

  test.each([
    ['Wi-Fi returns', () => app.phone.network.setConnection('wifi')],
    [
      'Wi-Fi only is turned off',
      () => app.services.preferences.updatePreferences({ wifiOnly: false }),
    ],
  ])('a waiting download runs when %s', async (_event, causeEvent) => {
    await startServices();
    await updates.refreshCatalog();
    await updates.downloadCommunities(['monsey']);

    void causeEvent();

    expect(await readViewAfterUpdate(app)).toEqual(getExpectedView('new'));
  });
});

test('a running download stops when the phone moves to mobile data', async () => {
  await startServices();
  app.backend.setFailureMode('stall');
  const update = updates.checkForUpdates();
  await waitForStall(app);

  app.phone.network.setConnection('cellular');
  await update;

  expect(getStatus(app)).toEqual({ phase: 'waitingForWifi' });
});
