import { interceptStorage } from '@/dev/testing/intercept-storage';
import {
  createInstalledApp,
  getExpectedView,
  getStatus,
  publishMonsey,
  readView,
  relaunchApp,
} from '@/dev/testing/update-scenario';

const OLD_VIEW = getExpectedView('old');
const NEW_VIEW = getExpectedView('new');

let installedApp;
let installedSnapshot;
/** Each SQL statement and file operation of an undisturbed update, in order. */
const operations = [];

/** Updates a copy of the installed app from `old` to `new`, and awaits `onStep` before each step. */
async function runUpdate(onStep) {
  let stepIndex = 0;
  let isUpdating = false;
  const app = relaunchApp(installedApp, (dependencies) =>
    interceptStorage(
      dependencies,
      (operation) => isUpdating && onStep(stepIndex++, app, operation),
    ),
  );
  app.phone.telecom.snapshotStore.setState(installedSnapshot);
  app.phone.network.setConnection('wifi');
  await app.services.preferences.loadPreferences();
  await app.services.directory.loadDirectory();

  isUpdating = true;
  const summary = await app.services.updates.checkForUpdates();
  isUpdating = false;
  return { app, summary };
}

/** Resolves the next launch, offline, of an app whose process stopped just before the step. */
async function killAtStep(killedIndex) {
  const app = await new Promise((resolve) => {
    void runUpdate(async (stepIndex, killedApp) => {
      if (stepIndex === killedIndex) resolve(relaunchApp(killedApp));
      if (stepIndex >= killedIndex) await new Promise(() => undefined);
    });
  });
  app.phone.network.setConnection('none');
  await app.services.preferences.loadPreferences();
  await app.services.directory.loadDirectory();
  return app;
}

function findInstallCommitIndex() {
  const firstReadIndex = operations.findIndex((operation) => operation.startsWith('readBytes'));
  return operations.indexOf('COMMIT', firstReadIndex);
}

beforeAll(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  installedApp = await createInstalledApp();
  installedSnapshot = installedApp.phone.telecom.snapshotStore.getState();
  publishMonsey(installedApp, 'new');
  await runUpdate((_stepIndex, _app, operation) => operations.push(operation));
  expect(findInstallCommitIndex()).toBeGreaterThan(0);
});

describe('when any one step fails', () => {
  const outcomes = [];

  beforeAll(async () => {
    for (const [failingIndex, operation] of operations.entries()) {
      const { app, summary } = await runUpdate((stepIndex) => {
        if (stepIndex === failingIndex) throw new Error('disk I/O error');
      });
      const view = await readView(app);
      await app.services.updates.checkForUpdates();
      outcomes.push({ operation, summary, view, viewAfterRetry: await readView(app) });
      await app.services.directory.database.close();
    }
  });

  test('search and favourites show one whole version', () => {
    for (const outcome of outcomes) {
      const isNew = outcome.view.searchResults[0] === NEW_VIEW.searchResults[0];
      const { searchResults, favourites } = isNew ? NEW_VIEW : OLD_VIEW;
      expect(outcome).toMatchObject({ view: { searchResults, favourites } });
    }
  });

  test('the caller is still named', () => {
    expect(outcomes.filter(({ view }) => !view.callerName)).toEqual([]);
  });

  test('a failure is reported, unless the update completed despite it', () => {
    for (const outcome of outcomes.filter(({ summary }) => summary.phase !== 'failed')) {
      expect(outcome).toMatchObject({ view: NEW_VIEW });
    }
  });

  test('a retry installs the new version', () => {
    for (const outcome of outcomes) expect(outcome).toMatchObject({ viewAfterRetry: NEW_VIEW });
  });
});

test('a process killed at any step relaunches with the last committed version', async () => {
  for (const [stepIndex, operation] of operations.entries()) {
    const app = await killAtStep(stepIndex);

    await app.services.updates.runScheduledUpdate();

    const expectedView = stepIndex > findInstallCommitIndex() ? NEW_VIEW : OLD_VIEW;
    expect([operation, await readView(app)]).toEqual([operation, expectedView]);
    await app.services.directory.database.close();
  }
});

test('a process killed before the commit relaunches with a failed status', async () => {
  const app = await killAtStep(findInstallCommitIndex());

  expect(getStatus(app)).toEqual({ phase: 'failed', failure: 'interrupted' });
});

test('a process killed before the commit resumes the update once online', async () => {
  const app = await killAtStep(findInstallCommitIndex());
  app.phone.network.setConnection('wifi');

  await app.services.updates.runScheduledUpdate();

  expect(await readView(app)).toEqual(NEW_VIEW);
});

test('the file that a killed process left behind is deleted', async () => {
  const app = await killAtStep(findInstallCommitIndex() + 1);

  await app.services.updates.runScheduledUpdate();

  expect(app.phone.files.listFileUris()).toEqual([]);
});
