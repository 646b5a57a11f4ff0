import { setImmediate } from 'node:timers/promises';

import { createTestApp } from '@/dev/testing/test-app';
import { relaunchApp } from '@/dev/testing/update-scenario';

async function getConfigurationAfter(change) {
  const { services, phone } = await createTestApp();
  services.telecomConfiguration.start();
  await setImmediate();
  await change(services);
  await setImmediate();
  return phone.telecom.store.getState().configuration;
}

test('sends the configuration at startup', async () => {
  expect(await getConfigurationAfter(() => {})).toMatchObject({
    sourceOrder: ['contact', 'listing'],
    localeRegion: 'US',
    labels: { missedCalls: '{count} missed calls' },
  });
});

test.each([
  [{ callerIdOrder: 'listingFirst' }, { sourceOrder: ['listing', 'contact'] }],
  [{ language: 'he' }, { isRtl: true, labels: { answer: 'מענה' } }],
])('follows the preference %j', async (changes, expectedFields) => {
  const configuration = await getConfigurationAfter(({ preferences }) =>
    preferences.updatePreferences(changes),
  );

  expect(configuration).toMatchObject(expectedFields);
});

test('follows the countries of the installed communities', async () => {
  const configuration = await getConfigurationAfter(({ updates }) => updates.runScheduledUpdate());

  expect(configuration.installedCountries).toEqual(['US']);
});

test('keeps the installed countries while a new process loads the directory', async () => {
  const app = await createTestApp();
  await app.services.updates.runScheduledUpdate();

  await relaunchApp(app).services.telecomConfiguration.sendConfiguration();

  expect(app.phone.telecom.store.getState().configuration.installedCountries).toEqual(['US']);
});
