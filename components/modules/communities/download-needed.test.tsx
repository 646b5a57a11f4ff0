import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';
import { publishMonsey } from '@/dev/testing/update-scenario';

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

test('names the selected communities that are missing', async () => {
  await renderApp({
    preferences: { communities: ['monsey', 'lakewood'] },
    prepare: ({ backend }) => backend.setFailureMode('badChecksum'),
  });

  expect(await screen.findByText('Monsey and Lakewood')).toBeOnTheScreen();
});

test('disappears once a retry has installed the community', async () => {
  const { backend } = await renderApp({
    prepare: (app) => app.backend.setFailureMode('badChecksum'),
  });
  backend.setFailureMode(null);

  await pressControl('Retry Monsey');

  await waitFor(() => expect(screen.queryByText('Monsey')).not.toBeOnTheScreen());
});

test('explains why a damaged directory has to be downloaded again', async () => {
  await renderApp({
    prepare({ phone, databaseDirectory }) {
      writeFileSync(join(databaseDirectory, 'directory.db'), 'not a database'.repeat(100));
      phone.network.setConnection('none');
    },
  });

  expect(await screen.findByText(/The saved directory was damaged/)).toBeOnTheScreen();
});

test('plays the error haptic when a retry fails', async () => {
  const { phone } = await renderApp({
    prepare: ({ backend }) => backend.setFailureMode('badChecksum'),
  });

  await pressControl('Retry Monsey');

  await waitFor(() => expect(phone.haptics.playedEffects).toEqual(['error']));
});

test('plays no haptic for a failed update that it does not show', async () => {
  const app = await renderApp();
  app.backend.setFailureMode('badChecksum');

  await act(async () => {
    publishMonsey(app, 'new');
    await app.services.updates.checkForUpdates();
  });

  expect(app.phone.haptics.playedEffects).toEqual([]);
});

test.each([
  ['Search', 'tab'],
  ['Emergency', 'button'],
])('%s offers to choose communities once', async (name, role) => {
  await renderApp({ preferences: { communities: [] } });

  await pressControl(name, role);

  await screen.findByText('No directory yet');
  expect(screen.getAllByRole('button', { name: 'Choose communities' })).toHaveLength(1);
});
