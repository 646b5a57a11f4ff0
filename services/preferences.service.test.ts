import { createFakeLocale } from '@/dev/stand-ins/fake-locale';
import { createMemoryStorage } from '@/dev/stand-ins/memory-storage';
import { i18n } from '@/locales/i18n';

import { createPreferencesService, PREFERENCES_KEY } from './preferences.service';

async function loadService({ keyValueStorage = createMemoryStorage(), phoneLanguage = 'en' } = {}) {
  const locale = createFakeLocale(phoneLanguage);
  const preferences = createPreferencesService({ keyValueStorage, locale });
  await preferences.loadPreferences();
  return { preferences, keyValueStorage, locale };
}

test("follows the phone's language on the first launch", async () => {
  await loadService({ phoneLanguage: 'he' });

  expect(i18n.language).toBe('he');
});

test('keeps a change for the next launch', async () => {
  const { preferences, keyValueStorage } = await loadService();

  await preferences.updatePreferences({ wifiOnly: true });

  const nextLaunch = await loadService({ keyValueStorage });
  expect(nextLaunch.preferences.store.getState().wifiOnly).toBe(true);
});

test('makes native views right-to-left when Hebrew is chosen', async () => {
  const { preferences, locale } = await loadService();

  await preferences.updatePreferences({ language: 'he' });

  expect(locale.store.getState().isRightToLeft).toBe(true);
});

test('resets only the stored field that is invalid', async () => {
  const storedJson = JSON.stringify({ communities: ['monsey'], callerIdOrder: 7 });

  const { preferences } = await loadService({
    keyValueStorage: createMemoryStorage({ [PREFERENCES_KEY]: storedJson }),
  });

  expect(preferences.store.getState()).toMatchObject({
    communities: ['monsey'],
    callerIdOrder: 'contactFirst',
  });
});

test.each(['{"communities":["mon', 'null'])('uses the defaults if %s is stored', async (json) => {
  jest.spyOn(console, 'warn').mockImplementation();

  const { preferences } = await loadService({
    keyValueStorage: createMemoryStorage({ [PREFERENCES_KEY]: json }),
  });

  expect(preferences.store.getState().communities).toEqual([]);
});

test('restores the saved value when saving fails', async () => {
  const { preferences, keyValueStorage } = await loadService();
  keyValueStorage.setItem = () => Promise.reject(new Error('disk is full'));

  await expect(preferences.updatePreferences({ wifiOnly: true })).rejects.toThrow('disk is full');

  expect(preferences.store.getState().wifiOnly).toBe(false);
});

test('keeps a change that was queued behind one that fails', async () => {
  const { preferences, keyValueStorage } = await loadService();
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));

  await Promise.allSettled([
    preferences.updatePreferences({ wifiOnly: true }),
    preferences.updatePreferences({ notifyEvents: false }),
  ]);

  expect(preferences.store.getState()).toMatchObject({ wifiOnly: false, notifyEvents: false });
});
