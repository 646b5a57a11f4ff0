import { act, screen } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';
import { publishMonsey } from '@/dev/testing/update-scenario';

async function openCommunities(options) {
  const app = await renderApp(options);
  await pressControl('Preferences');
  await pressControl(/Communities/);
  return app;
}

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('an added community is installed', async () => {
  await openCommunities();

  await pressControl('Add Lakewood');

  expect(await screen.findByRole('button', { name: 'Remove Lakewood' })).toBeOnTheScreen();
});

test('a removed community can be added again', async () => {
  await openCommunities();

  await pressControl('Remove Monsey');
  await pressControl('Remove');

  expect(await screen.findByRole('button', { name: 'Add Monsey' })).toBeOnTheScreen();
});

test('cancelling the confirmation removes nothing', async () => {
  const { services } = await openCommunities();

  await pressControl('Remove Monsey');
  await pressControl('Cancel');

  expect(services.preferences.store.getState().communities).toEqual(['monsey']);
});

test('a selected community that the server no longer publishes can be removed', async () => {
  await openCommunities({ preferences: { communities: ['monsey', 'boro-park'] } });

  await pressControl(/^Boro Park/);
  await pressControl('Remove');

  expect(await screen.findByText('Boro Park removed')).toBeOnTheScreen();
});

test('offers a version that was published since the last check', async () => {
  await openCommunities({
    async prepare(app) {
      await app.services.updates.checkForUpdates();
      publishMonsey(app, 'new');
    },
  });

  await pressControl('Update Monsey');

  expect(await screen.findByText('Installed')).toBeOnTheScreen();
});

describe('a failed update', () => {
  let app;

  beforeEach(async () => {
    app = await openCommunities();
    app.backend.setFailureMode('badChecksum');
    await act(async () => publishMonsey(app, 'new'));
    await screen.findByText('Download failed');
  });

  test('says that the saved listings still work', () => {
    expect(screen.getByText('Saved listings still work')).toBeOnTheScreen();
  });

  test('plays the error haptic once', () => {
    expect(app.phone.haptics.playedEffects).toEqual(['error']);
  });
});

test('a download that waits for Wi-Fi can use mobile data instead', async () => {
  const { phone } = await openCommunities({ preferences: { wifiOnly: true } });
  act(() => phone.network.setConnection('cellular'));
  await pressControl('Add Lakewood');

  await pressControl('Use data to download Lakewood');

  expect(await screen.findByRole('button', { name: 'Remove Lakewood' })).toBeOnTheScreen();
});

test('turning "Search all communities" off asks before it deletes listings', async () => {
  const { services } = await openCommunities({ preferences: { searchAllCommunities: true } });

  await pressControl(/Search all communities/, 'switch');

  expect(await screen.findByText('Keep only your communities?')).toBeOnTheScreen();
  expect(services.preferences.store.getState().searchAllCommunities).toBe(true);
});

test('the saved list of communities shows while offline', async () => {
  await openCommunities({
    async prepare({ services, phone }) {
      await services.updates.checkForUpdates();
      phone.network.setConnection('none');
    },
  });

  expect(await screen.findByRole('button', { name: 'Add Lakewood' })).toBeOnTheScreen();
});
