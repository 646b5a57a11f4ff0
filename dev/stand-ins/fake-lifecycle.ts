import { createStore } from 'zustand/vanilla';

import type { AppLifecycle } from '@/types/device.types';

export interface FakeLifecycle extends AppLifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const store = createStore<boolean>(() => true);
  return {
    isForeground: store.getState,
    addListener: store.subscribe,
    setForeground: store.setState,
  };
}
