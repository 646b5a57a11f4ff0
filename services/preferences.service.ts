import { createStore, type StoreApi } from 'zustand/vanilla';

import { i18n } from '@/locales/i18n';
import { preferenceSchemas } from '@/schema/preferences.schema';
import type { DeviceLocale } from '@/types/device.types';
import type { KeyValueStorage, Preferences } from '@/types/preferences.types';
import { reportError } from '@/utils/report-error';
import { createSerialQueue } from '@/utils/serial-queue';

export const PREFERENCES_KEY = 'preferences';

const DEFAULT_PREFERENCES: Omit<Preferences, 'language'> = {
  isOnboardingComplete: false,
  communities: [],
  searchAllCommunities: false,
  wifiOnly: false,
  callerIdOrder: 'contactFirst',
  notifyEvents: true,
  notifyPromotions: true,
  holdNoticesOnShabbos: true,
  speedDial: [],
};

export interface PreferencesService {
  store: StoreApi<Preferences>;
  /** Reads the storage once. Never rejects: a value that cannot be read keeps its default. */
  loadPreferences(): Promise<void>;
  /** Applies `changes` at once. If they cannot be saved, reverts them and rejects. */
  updatePreferences(changes: Partial<Preferences>): Promise<void>;
}

interface PreferencesServiceOptions {
  keyValueStorage: KeyValueStorage;
  locale: DeviceLocale;
}

function parseValidFields(json: string): Partial<Preferences> {
  const fields: Record<string, unknown> = JSON.parse(json);
  const validEntries = Object.entries(preferenceSchemas)
    .filter(([key, schema]) => schema.isValidSync(fields[key], { strict: true }))
    .map(([key]) => [key, fields[key]]);
  return Object.fromEntries(validEntries);
}

export function createPreferencesService({
  keyValueStorage,
  locale,
}: PreferencesServiceOptions): PreferencesService {
  let savedPreferences: Preferences = { ...DEFAULT_PREFERENCES, language: locale.getLanguage() };
  const store = createStore<Preferences>(() => savedPreferences);
  const enqueueSave = createSerialQueue();
  /** One entry for each queued save, oldest first. */
  const unsavedChanges: Partial<Preferences>[] = [];
  let loadPromise: Promise<void> | undefined;

  async function applyLanguage(): Promise<void> {
    const { language } = store.getState();
    locale.setRightToLeft(i18n.dir(language) === 'rtl');
    if (i18n.language !== language) await i18n.changeLanguage(language);
  }

  async function readPreferences(): Promise<void> {
    try {
      const json = await keyValueStorage.getItem(PREFERENCES_KEY);
      savedPreferences = { ...savedPreferences, ...parseValidFields(json ?? '{}') };
      store.setState(savedPreferences);
    } catch (error) {
      reportError('load preferences', error);
    }
    await applyLanguage();
  }

  function publishPreferences(): void {
    store.setState(Object.assign({}, savedPreferences, ...unsavedChanges));
  }

  async function saveChanges(changes: Partial<Preferences>): Promise<void> {
    const preferences = { ...savedPreferences, ...changes };
    try {
      await keyValueStorage.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
      savedPreferences = preferences;
    } finally {
      unsavedChanges.shift();
      publishPreferences();
    }
  }

  async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
    unsavedChanges.push(changes);
    publishPreferences();
    await enqueueSave(() => saveChanges(changes));
    if (changes.language) await applyLanguage();
  }

  return { store, loadPreferences: () => (loadPromise ??= readPreferences()), updatePreferences };
}
