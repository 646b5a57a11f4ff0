import { AppState } from 'react-native';

import type { AppLifecycle } from '@/types/device.types';

export function createLifecycle(): AppLifecycle {
  return {
    isForeground: () => AppState.currentState === 'active',
    addListener(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      );
      return () => subscription.remove();
    },
  };
}
