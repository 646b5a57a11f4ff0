import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DeviceLocale } from '@/types/device.types';
import type { Language } from '@/types/preferences.types';

interface FakeLocaleState {
  language: Language;
  region: string | null;
  isRightToLeft: boolean;
  restartCount: number;
}

export interface FakeLocale extends DeviceLocale {
  store: StoreApi<FakeLocaleState>;
}

export function createFakeLocale(language: Language = 'en'): FakeLocale {
  const store = createStore<FakeLocaleState>(() => ({
    language,
    region: 'US',
    isRightToLeft: false,
    restartCount: 0,
  }));
  return {
    store,
    getLanguage: () => store.getState().language,
    getRegion: () => store.getState().region,
    setRightToLeft: (isRightToLeft) => store.setState({ isRightToLeft }),
    restartApp: async () => store.setState((state) => ({ restartCount: state.restartCount + 1 })),
  };
}
