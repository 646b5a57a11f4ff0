import { buildNotice } from '@/dev/testing/build-notice';
import { createTestApp } from '@/dev/testing/test-app';
import { relaunchApp } from '@/dev/testing/update-scenario';

import { runBackgroundTask } from './background-task';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-01-11T15:00Z'), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

/** Runs the task once, publishes an empty version 2 of Monsey and lets `hourCount` hours pass. */
async function createOutdatedApp(hourCount, preferences) {
  const app = await createTestApp({ preferences });
  await runBackgroundTask(app.services);
  app.backend.publishVersion('monsey', []);
  jest.setSystemTime(Date.now() + hourCount * HOUR_MS);
  return app;
}

function getInstalledVersion({ directory }) {
  return directory.store.getState().subscriptions.monsey.installedVersion;
}

test('notifies of a new notice after an hour', async () => {
  const { phone, backend, services } = await createOutdatedApp(1);
  backend.publishNotice(buildNotice('lecture'));

  await runBackgroundTask(services);

  expect(phone.notifications.store.getState().shownNotifications).toMatchObject([
    { noticeId: 'lecture' },
  ]);
});

test('a new process dismisses the notification of a withdrawn notice', async () => {
  const app = await createOutdatedApp(1);
  app.backend.publishNotice(buildNotice('lecture'));
  await runBackgroundTask(app.services);
  app.backend.withdrawNotice('lecture');

  await runBackgroundTask(relaunchApp(app).services);

  expect(app.phone.notifications.store.getState().shownNotifications).toEqual([]);
});

test.each([
  [1, 1],
  [25, 2],
])('after %i hours has installed version %i', async (hourCount, expectedVersion) => {
  const { services } = await createOutdatedApp(hourCount);

  await runBackgroundTask(services);

  expect(getInstalledVersion(services)).toBe(expectedVersion);
});

test('does not download on mobile data with Wi-Fi only on', async () => {
  const { phone, services } = await createOutdatedApp(25, { wifiOnly: true });
  phone.network.setConnection('cellular');

  await runBackgroundTask(services);

  expect(getInstalledVersion(services)).toBe(1);
});

test('downloads once when it overlaps an update in the foreground', async () => {
  const { backend, services } = await createOutdatedApp(25);
  backend.store.setState({ requests: [] });

  await Promise.all([runBackgroundTask(services), services.updates.checkForUpdates()]);

  expect(
    backend.store.getState().requests.filter((path) => path.endsWith('/directory')),
  ).toHaveLength(1);
});

test('tells the telecom module the country of a community that it installed', async () => {
  const { phone, services } = await createTestApp();

  await runBackgroundTask(services);

  expect(phone.telecom.store.getState().configuration.installedCountries).toEqual(['US']);
});
