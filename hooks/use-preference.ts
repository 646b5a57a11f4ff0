import { useStore } from 'zustand';

import type { Preferences } from '@/types/preferences.types';

import { useServices } from './use-services';

export function usePreference<Key extends keyof Preferences>(key: Key): Preferences[Key] {
  return useStore(useServices().preferences.store, (preferences) => preferences[key]);
}
