import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { USER_DATABASE_NAME } from '@/database/user/user-database';
import { createTestApp } from '@/dev/testing/test-app';

test('keeps favourites in the order added, also after a restart', async () => {
  const { services } = await createTestApp();
  await services.favourites.setFavourite('second', true);
  await services.favourites.setFavourite('first', true);

  const restartedApp = await createTestApp({ dependencies: { sqlite: services.device.sqlite } });
  await restartedApp.services.favourites.loadFavourites();

  expect(restartedApp.services.favourites.store.getState().listingIds).toEqual(['second', 'first']);
});

test('removes a favourite', async () => {
  const { favourites } = (await createTestApp()).services;
  await favourites.setFavourite('bakery', true);

  await favourites.setFavourite('bakery', false);

  expect(favourites.store.getState().listingIds).toEqual([]);
});

test('saves a favourite although the database file was corrupt', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services, databaseDirectory } = await createTestApp();
  writeFileSync(join(databaseDirectory, USER_DATABASE_NAME), 'x'.repeat(8192));

  await services.favourites.setFavourite('bakery', true);

  expect(services.favourites.store.getState().listingIds).toEqual(['bakery']);
});
