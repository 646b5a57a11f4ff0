import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '@/dev/testing/press-control';
import { renderApp } from '@/dev/testing/render-app';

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
