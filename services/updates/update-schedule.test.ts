import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { addHours } from 'date-fns';

import { createTestApp } from '@/dev/testing/test-app';
import {
  createInstalledApp,
  getExpectedView,
  getStatus,
  publishMonsey,
  readView,
  relaunchApp,
  readViewAfterUpdate,
} from '@/dev/testing/update-scenario';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
afterEach(() => jest.useRealTimers());

function moveClock(hourCount) {
  jest.useFakeTimers({ advanceTimers: true, now: addHours(Date.now(), hourCount) });
}

test('installs a selected community that is missing on start', async () => {
  const app = await createTestApp();

  app.services.updates.start();

  expect(await readViewAfterUpdate(app)).toMatchObject({ callerName: 'Dovid Rosenfeld' });
});

test('sends no request before a community is selected', async () => {
  const { services, backend } = await createTestApp({ isFreshInstall: true });

  await services.updates.runScheduledUpdate();

  expect(backend.store.getState().requests).toEqual([]);
});

test('sends no request within a day of the last check', async () => {
  const { services, backend } = await createInstalledApp();
  moveClock(23);

  await services.updates.runScheduledUpdate();

  expect(backend.store.getState().requests).toEqual([]);
});

test.each([
  ['a day has passed', 24],
  ['the clock was set back', -2],
])('installs a new version when %s', async (_event, hourCount) => {
  const app = await createInstalledApp();
  publishMonsey(app, 'new');
  moveClock(hourCount);

  await app.services.updates.runScheduledUpdate();

  expect(await readView(app)).toEqual(getExpectedView('new'));
});

test('two scheduled updates at once check once and download nothing that is current', async () => {
  const { services, backend } = await createInstalledApp();
  moveClock(24);

  await Promise.all([services.updates.runScheduledUpdate(), services.updates.runScheduledUpdate()]);

  expect(backend.store.getState().requests).toEqual(['/communities']);
});

test('installs different listings that a restored server published under an older version', async () => {
  const app = await createInstalledApp();
  publishMonsey(app, 'restored', 1);

  await app.services.updates.checkForUpdates();

  expect(await readView(app)).toEqual(getExpectedView('restored'));
});

test('retries a dropped connection without waiting for the daily check', async () => {
  const app = await createInstalledApp();
  publishMonsey(app, 'new');
  app.backend.setFailureMode('dropConnection');
  await app.services.updates.checkForUpdates();
  app.backend.setFailureMode(null);

  await app.services.updates.runScheduledUpdate();

  expect(getStatus(app)).toEqual({ phase: 'installed' });
});

test('does not download an unusable file again before the daily check', async () => {
  const { services, backend } = await createInstalledApp();
  backend.setFailureMode('unknownFormat');
  await services.updates.checkForUpdates();
  backend.store.setState({ requests: [] });

  await services.updates.runScheduledUpdate();

  expect(backend.store.getState().requests).toEqual([]);
});

test('checks on a return to the foreground once a day has passed', async () => {
  const app = await createInstalledApp();
  app.services.updates.start();
  await app.services.updates.runScheduledUpdate();
  app.phone.lifecycle.setForeground(false);
  publishMonsey(app, 'new');
  moveClock(24);

  app.phone.lifecycle.setForeground(true);

  expect(await readViewAfterUpdate(app)).toEqual(getExpectedView('new'));
});

test('repeats a check that failed offline when the network returns', async () => {
  const app = await createInstalledApp();
  app.services.connectivity.start();
  app.services.updates.start();
  publishMonsey(app, 'new');
  app.phone.network.setConnection('none');
  await app.services.updates.checkForUpdates();

  app.phone.network.setConnection('cellular');

  expect(await readViewAfterUpdate(app)).toEqual(getExpectedView('new'));
});

test('updates when a live message announces a new version', async () => {
  const app = await createInstalledApp();
  app.backend.subscribeToUpdates(['monsey'], {
    onOpen: jest.fn(),
    onMessage: app.services.updates.handleLiveMessage,
  });

  publishMonsey(app, 'new');

  expect(await readViewAfterUpdate(app)).toEqual(getExpectedView('new'));
});

test('downloads the directory again after its database was corrupted', async () => {
  const app = relaunchApp(await createInstalledApp());
  for (const fileName of ['directory.db', 'directory.db-wal']) {
    writeFileSync(join(app.databaseDirectory, fileName), 'not a database'.repeat(100));
  }
  await app.services.preferences.loadPreferences();

  await app.services.updates.runScheduledUpdate();

  expect(await readView(app)).toEqual(getExpectedView('old'));
});
