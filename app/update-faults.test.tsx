import { act, screen } from '@testing-library/react-native';

import { NETWORK_TIMEOUT_MS } from '@/config/network';
import { pressControl } from '@/dev/testing/press-control';
import { renderMainRoot } from '@/dev/testing/render-app';
import {
  createInstalledApp,
  getExpectedView,
  publishMonsey,
  readView,
  relaunchApp,
  waitForStall,
} from '@/dev/testing/update-scenario';

const OLD_VIEW = getExpectedView('old');
const DISK_FULL_MESSAGE = /out of space\. Free some/;

let app;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  app = await createInstalledApp();
  publishMonsey(app, 'new');
  await openPreferences();
});

async function openPreferences() {
  await renderMainRoot(app);
  await pressControl('Preferences');
}

function startUpdate() {
  return pressControl(/Update directory now/);
}

async function expectOutcome(message, expectedView) {
  await screen.findAllByText(message);
  expect(await act(() => readView(app))).toEqual(expectedView);
}

test.each([
  ['dropConnection', /connection dropped\. Check it/],
  ['serverError', /service has a problem\. Try again later/],
  ['badChecksum', /arrived damaged\. Try again/],
  ['truncatedFile', /directory file.* tell your community’s office/],
  ['malformedFile', /directory file.* tell your community’s office/],
  ['otherCommunityFile', /directory file.* tell your community’s office/],
  ['unknownFormat', /Update the app, then try again/],
])('%s ends with a message and the old version', async (failureMode, message) => {
  app.backend.setFailureMode(failureMode);

  await startUpdate();

  await expectOutcome(message, OLD_VIEW);
});

test('a stalled download ends with a message and the old version', async () => {
  jest.useFakeTimers({ advanceTimers: true });
  app.backend.setFailureMode('stall');
  await startUpdate();
  await act(() => waitForStall(app));

  act(() => jest.advanceTimersByTime(NETWORK_TIMEOUT_MS));
  jest.useRealTimers();

  await expectOutcome(/too slow\. Try again/, OLD_VIEW);
});

test('a killed download that cannot resume ends with a message and the old version', async () => {
  app.backend.setFailureMode('stall');
  await startUpdate();
  await act(() => waitForStall(app));

  screen.unmount();
  app = relaunchApp(app);
  app.phone.network.setConnection('none');
  await openPreferences();

  await expectOutcome(/offline\. Connect to the internet/, OLD_VIEW);
});

describe('a disk that is full', () => {
  const setDiskFull = (isDiskFull) => app.phone.files.store.setState({ isDiskFull });

  test('during the download ends with a message and the old version', async () => {
    setDiskFull(true);

    await startUpdate();

    await expectOutcome(DISK_FULL_MESSAGE, OLD_VIEW);
  });

  test('during the install ends with a message and the old version', async () => {
    // SQLite raises a lower limit to the current page count.
    await app.services.directory.database.runMaintenance((connection) =>
      connection.selectRows('PRAGMA max_page_count = 1'),
    );

    await startUpdate();

    await expectOutcome(DISK_FULL_MESSAGE, OLD_VIEW);
  });

  describe('during the snapshot export', () => {
    beforeEach(async () => {
      app.services.directory.store.subscribe((state, previousState) => {
        if (state.revision !== previousState.revision) setDiskFull(true);
      });
      await startUpdate();
    });

    test('ends with a message, the new listings and the old caller names', async () => {
      const expectedView = { ...getExpectedView('new'), callerName: OLD_VIEW.callerName };

      await expectOutcome(DISK_FULL_MESSAGE, expectedView);
    });

    test('lets the next update finish once space is free', async () => {
      await screen.findAllByText(DISK_FULL_MESSAGE);
      setDiskFull(false);

      await startUpdate();

      await expectOutcome('Your directory is up to date', getExpectedView('new'));
    });
  });
});
