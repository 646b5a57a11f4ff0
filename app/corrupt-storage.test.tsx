import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { render, waitFor } from '@testing-library/react-native';

import { runAndSettle } from '@/dev/testing/calls';
import { typeKeys } from '@/dev/testing/dial-pad';
import { pressControl } from '@/dev/testing/press-control';
import { renderMainRoot } from '@/dev/testing/render-app';
import {
  createInstalledApp,
  getExpectedView,
  readView,
  relaunchApp,
} from '@/dev/testing/update-scenario';
import { PREFERENCES_KEY } from '@/services/preferences.service';

import { CallRoot } from './call/call-root';

const CORRUPT_CONTENT = 'corrupt '.repeat(1000);
const INSTALLED_VIEW = getExpectedView('old');

function corruptDatabase({ databaseDirectory }, name) {
  for (const fileName of [name, `${name}-wal`]) {
    writeFileSync(join(databaseDirectory, fileName), CORRUPT_CONTENT);
  }
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

describe.each([
  ['directory database', (app) => corruptDatabase(app, 'directory.db'), INSTALLED_VIEW],
  // This file is the only copy of the favourites.
  [
    'user database',
    (app) => corruptDatabase(app, 'user.db'),
    { ...INSTALLED_VIEW, favourites: [] },
  ],
  [
    'snapshot',
    ({ phone }) => phone.telecom.snapshotStore.setState({ text: CORRUPT_CONTENT }),
    INSTALLED_VIEW,
  ],
  [
    'preferences value',
    ({ services }) => services.device.keyValueStorage.setItem(PREFERENCES_KEY, CORRUPT_CONTENT),
    INSTALLED_VIEW,
  ],
])('with a corrupt %s', (_storeName, corruptStore, expectedView) => {
  let app;

  beforeEach(async () => {
    app = relaunchApp(await createInstalledApp());
    await corruptStore(app);
  });

  test('an incoming call can be answered', async () => {
    app.phone.telecom.ring('+18455550142');
    render(<CallRoot dependencies={app.services.device} />);

    await pressControl('Answer');

    expect(app.phone.telecom.store.getState().calls).toMatchObject([{ state: 'active' }]);
  });

  test('a number can be dialled', async () => {
    await renderMainRoot(app);
    await runAndSettle(() => app.phone.telecom.launch({ screen: 'dialPad', dialString: '' }));

    await typeKeys('411');
    await pressControl('Call');

    expect(app.phone.telecom.listRequests('call')).toEqual(['411']);
  });

  test('search and caller ID work after the next launch', async () => {
    await renderMainRoot(app);

    await waitFor(async () => expect(await readView(app)).toEqual(expectedView));
  });
});
